import { z } from 'zod';
import type { Identity, IdTokenVerifier } from '../src/auth/idTokenVerifier.js';

const TOKEN_PREFIX = 'dev:';
const emailSchema = z.email({ pattern: z.regexes.html5Email }).max(254);

/** Accepts `dev:<email>` with any nonce. Other tokens go to `fallbackVerifier`, if there is one. */
export class StubIdTokenVerifier implements IdTokenVerifier {
  constructor(private readonly fallbackVerifier?: IdTokenVerifier) {}

  async verifyIdToken(idToken: string, expectedNonce: string): Promise<Identity | null> {
    if (!idToken.startsWith(TOKEN_PREFIX)) {
      return (await this.fallbackVerifier?.verifyIdToken(idToken, expectedNonce)) ?? null;
    }
    const email = emailSchema.safeParse(idToken.slice(TOKEN_PREFIX.length)).data;
    return email ? { provider: 'dev', subject: email, email } : null;
  }
}
