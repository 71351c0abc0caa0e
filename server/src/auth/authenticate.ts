import type { RequestHandler, Response } from 'express';
import type { Dependencies } from '../dependencies.js';
import { ProblemError } from '../http/problem.js';
import { verifyAccessToken } from './tokens.js';

/**
 * Verifies the bearer token. Whether its account still exists is checked by each route's
 * `requireAccount`, in the same transaction as its writes.
 */
export function createAuthenticator({ config, clock }: Dependencies): RequestHandler {
  return async (request, response, next) => {
    const accessToken = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
    const userId =
      accessToken && (await verifyAccessToken(accessToken, config.jwtSecret, clock.now()));
    if (!userId) {
      throw new ProblemError('invalid_access_token', 'The access token is invalid or expired');
    }
    response.locals.userId = userId;
    next();
  };
}

export function getUserId(response: Response): string {
  const userId: unknown = response.locals.userId;
  if (typeof userId !== 'string') throw new Error('getUserId requires an authenticated route');
  return userId;
}
