import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { ProblemError } from '../http/problem.js';
import type { Identity, IdTokenVerifier } from './idTokenVerifier.js';

const GOOGLE_JWKS_URL = new URL('https://www.googleapis.com/oauth2/v3/certs');
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

const claimsSchema = z.object({ sub: z.string().min(1), email: z.string(), nonce: z.string() });

/** A failure to fetch the key set says nothing about the token, so it is a 503 and not a 401. */
function createKeyResolver(jwksUrl: URL): JWTVerifyGetKey {
  const resolveKey = createRemoteJWKSet(jwksUrl);
  return (header, token) =>
    resolveKey(header, token).catch((cause: unknown) => {
      const isTokenError =
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys;
      if (isTokenError) throw cause;
      throw new ProblemError('service_unavailable', "Cannot fetch Google's keys", { cause });
    });
}

export class GoogleIdTokenVerifier implements IdTokenVerifier {
  private readonly resolveKey: JWTVerifyGetKey;

  constructor(
    private readonly clientId: string,
    jwksUrl = GOOGLE_JWKS_URL,
  ) {
    this.resolveKey = createKeyResolver(jwksUrl);
  }

  async verifyIdToken(idToken: string, expectedNonce: string): Promise<Identity | null> {
    try {
      const { payload } = await jwtVerify(idToken, this.resolveKey, {
        algorithms: ['RS256'],
        issuer: GOOGLE_ISSUERS,
        audience: this.clientId,
        requiredClaims: ['exp'],
      });
      const claims = claimsSchema.safeParse(payload).data;
      if (claims?.nonce !== expectedNonce) return null;
      return { provider: 'google', subject: claims.sub, email: claims.email };
    } catch (error) {
      if (error instanceof errors.JOSEError) return null;
      throw error;
    }
  }
}
