import express, { Router } from 'express';
import { runTransaction } from '../database/connection.js';
import type { Dependencies } from '../dependencies.js';
import { ProblemError } from '../http/problem.js';
import { parseBody } from '../http/validation.js';
import { MAX_AUTH_BODY_BYTES } from '../limits.js';
import {
  deleteRefreshToken,
  extendRefreshToken,
  insertRefreshToken,
  upsertUser,
} from './queries.js';
import {
  googleCallbackSchema,
  refreshTokenRequestSchema,
  signInRequestSchema,
  type RefreshResponse,
  type SignInResponse,
} from './schemas.js';
import { generateRefreshToken, hashSecret, parseRefreshToken, signAccessToken } from './tokens.js';

const APP_RETURN_URL = 'taproot://auth';

export function createAuthRouter(dependencies: Dependencies): Router {
  const { config, database, idTokenVerifier, clock } = dependencies;
  const parseJson = express.json({ limit: MAX_AUTH_BODY_BYTES });
  const parseForm = express.urlencoded({ limit: MAX_AUTH_BODY_BYTES });
  const router = Router();

  router.post('/google', parseJson, async (request, response) => {
    const { idToken, nonceSecret } = parseBody(signInRequestSchema, request);
    const identity = await idTokenVerifier.verifyIdToken(idToken, hashSecret(nonceSecret));
    if (!identity) throw new ProblemError('invalid_id_token', 'idToken failed verification');

    const session = await runTransaction(database, async (transaction) => {
      const user = await upsertUser(transaction, identity);
      const refreshToken = generateRefreshToken(user.id);
      const key = { userId: user.id, tokenHash: hashSecret(refreshToken) };
      await insertRefreshToken(transaction, key, clock.now());
      return { user, refreshToken };
    });
    const accessToken = await signAccessToken(session.user.id, config.jwtSecret, clock.now());
    response.json({ accessToken, ...session } satisfies SignInResponse);
  });

  router.post('/google/callback', parseForm, (request, response) => {
    const fields = parseBody(googleCallbackSchema, request, 'application/x-www-form-urlencoded');
    const query = new URLSearchParams(fields).toString();
    response.redirect(303, `${APP_RETURN_URL}?${query}`);
  });

  router.post('/refresh', parseJson, async (request, response) => {
    const key = parseRefreshToken(parseBody(refreshTokenRequestSchema, request).refreshToken);
    if (!key || !(await extendRefreshToken(database, key, clock.now()))) {
      throw new ProblemError('invalid_refresh_token', 'refreshToken is revoked or expired');
    }
    const accessToken = await signAccessToken(key.userId, config.jwtSecret, clock.now());
    response.json({ accessToken } satisfies RefreshResponse);
  });

  router.post('/logout', parseJson, async (request, response) => {
    const key = parseRefreshToken(parseBody(refreshTokenRequestSchema, request).refreshToken);
    if (key) await deleteRefreshToken(database, key);
    response.status(204).end();
  });

  return router;
}
