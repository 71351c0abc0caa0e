import { and, eq, gt, lte } from 'drizzle-orm';
import type { QueryExecutor } from '../database/connection.js';
import { refreshTokens, users } from '../database/tables.js';
import type { Identity } from './idTokenVerifier.js';
import type { User } from './schemas.js';
import { REFRESH_TOKEN_IDLE_LIFETIME_MS, type RefreshTokenKey } from './tokens.js';

function matchRefreshToken({ userId, tokenHash }: RefreshTokenKey) {
  return and(eq(refreshTokens.userId, userId), eq(refreshTokens.tokenHash, tokenHash));
}

function calculateExpiry(nowMs: number): Date {
  return new Date(nowMs + REFRESH_TOKEN_IDLE_LIFETIME_MS);
}

export async function upsertUser(executor: QueryExecutor, identity: Identity): Promise<User> {
  const [user] = await executor
    .insert(users)
    .values(identity)
    .onConflictDoUpdate({ target: [users.provider, users.subject], set: { email: identity.email } })
    .returning({ id: users.id, email: users.email });
  if (!user) throw new Error('The upsert into users returned no row');
  return user;
}

export async function insertRefreshToken(
  executor: QueryExecutor,
  key: RefreshTokenKey,
  nowMs: number,
): Promise<void> {
  await executor.insert(refreshTokens).values({ ...key, expiresAt: calculateExpiry(nowMs) });
}

/** Restarts the token's idle lifetime. Returns false when it is unknown, revoked or expired. */
export async function extendRefreshToken(
  executor: QueryExecutor,
  key: RefreshTokenKey,
  nowMs: number,
): Promise<boolean> {
  const { rowCount } = await executor
    .update(refreshTokens)
    .set({ expiresAt: calculateExpiry(nowMs) })
    .where(and(matchRefreshToken(key), gt(refreshTokens.expiresAt, new Date(nowMs))));
  return rowCount === 1;
}

export async function deleteRefreshToken(
  executor: QueryExecutor,
  key: RefreshTokenKey,
): Promise<void> {
  await executor.delete(refreshTokens).where(matchRefreshToken(key));
}

export async function deleteExpiredRefreshTokens(
  executor: QueryExecutor,
  nowMs: number,
): Promise<void> {
  await executor.delete(refreshTokens).where(lte(refreshTokens.expiresAt, new Date(nowMs)));
}
