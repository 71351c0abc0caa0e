import { createHash, randomBytes } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import { idSchema } from '../sync/fieldSchemas.js';
import { DAY_MS, HOUR_MS } from '../time.js';

const ACCESS_TOKEN_ALGORITHM = 'HS256';
const ACCESS_TOKEN_AUDIENCE = 'taproot-api';
const ACCESS_TOKEN_LIFETIME_MS = HOUR_MS;
export const REFRESH_TOKEN_IDLE_LIFETIME_MS = 180 * DAY_MS;

export interface RefreshTokenKey {
  userId: string;
  tokenHash: string;
}

export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}

export function signAccessToken(userId: string, jwtSecret: string, nowMs: number): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: ACCESS_TOKEN_ALGORITHM })
    .setSubject(userId)
    .setAudience(ACCESS_TOKEN_AUDIENCE)
    .setIssuedAt(new Date(nowMs))
    .setExpirationTime(new Date(nowMs + ACCESS_TOKEN_LIFETIME_MS))
    .sign(Buffer.from(jwtSecret));
}

/** Returns the token's user ID, or null when the token is invalid or expired. */
export async function verifyAccessToken(
  accessToken: string,
  jwtSecret: string,
  nowMs: number,
): Promise<string | null> {
  try {
    const { payload } = await jwtVerify(accessToken, Buffer.from(jwtSecret), {
      algorithms: [ACCESS_TOKEN_ALGORITHM],
      audience: ACCESS_TOKEN_AUDIENCE,
      currentDate: new Date(nowMs),
    });
    return payload.sub ?? null;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}

/** The token starts with the user ID, so that its lookup is keyed by user like every other. */
export function generateRefreshToken(userId: string): string {
  return `${userId}.${randomBytes(32).toString('base64url')}`;
}

/** Returns the primary key of the token's row, or null when the token is malformed. */
export function parseRefreshToken(refreshToken: string): RefreshTokenKey | null {
  const userId = idSchema.safeParse(refreshToken.split('.')[0]).data;
  return userId ? { userId, tokenHash: hashSecret(refreshToken) } : null;
}
