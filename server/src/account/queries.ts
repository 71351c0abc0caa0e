import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../database/connection.js';
import { users } from '../database/tables.js';
import { ProblemError } from '../http/problem.js';

export type Account = Pick<
  typeof users.$inferSelect,
  'id' | 'serverUpdatedAtMs' | 'rowBytes' | 'photoBytes'
>;

function selectAccount(executor: QueryExecutor, userId: string) {
  const { id, serverUpdatedAtMs, rowBytes, photoBytes } = users;
  return executor
    .select({ id, serverUpdatedAtMs, rowBytes, photoBytes })
    .from(users)
    .where(eq(users.id, userId));
}

export async function findAccount(
  executor: QueryExecutor,
  userId: string,
): Promise<Account | undefined> {
  const [account] = await selectAccount(executor, userId);
  return account;
}

/** Holds the user's row lock until `transaction` ends. Every write to rows or photos takes it. */
export async function lockAccount(
  transaction: QueryExecutor,
  userId: string,
): Promise<Account | undefined> {
  const [account] = await selectAccount(transaction, userId).for('update');
  return account;
}

/** An access token stays verifiable after its account is deleted, so each route calls this. */
export function requireAccount(account: Account | undefined): Account {
  if (!account) throw new ProblemError('invalid_access_token', 'The account is deleted');
  return account;
}

export async function updateAccount(
  transaction: QueryExecutor,
  userId: string,
  values: Partial<Omit<Account, 'id'>>,
): Promise<void> {
  await transaction.update(users).set(values).where(eq(users.id, userId));
}

/** Foreign keys cascade to the user's tokens, rows and photos in the same statement. */
export async function deleteAccount(executor: QueryExecutor, userId: string): Promise<void> {
  await executor.delete(users).where(eq(users.id, userId));
}

/** Strictly increases, even when clocks differ between replicas or move backward. */
export function calculateNextServerUpdatedAtMs(account: Account, nowMs: number): number {
  return Math.max(nowMs, account.serverUpdatedAtMs + 1);
}
