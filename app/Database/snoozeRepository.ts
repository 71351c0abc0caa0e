import type { ScheduledNotification } from '@Types/reminders';

import type { Reader, Transaction } from './database';
import { snoozes } from './schema';
import { isOneOf } from './storedRows';

export async function listSnoozes({ orm }: Reader): Promise<ScheduledNotification[]> {
  return orm.select().from(snoozes);
}

export async function saveSnooze(
  { orm, change }: Transaction,
  snooze: ScheduledNotification,
): Promise<void> {
  await orm
    .insert(snoozes)
    .values(snooze)
    .onConflictDoUpdate({ target: snoozes.id, set: { fireAt: snooze.fireAt } });
  change.topics.add('snoozes');
}

/** Deletes every snooze when `ids` is omitted. */
export async function deleteSnoozes(
  { orm, change }: Transaction,
  ids?: readonly string[],
): Promise<void> {
  await orm.delete(snoozes).where(ids && isOneOf(snoozes.id, ids));
  change.topics.add('snoozes');
}
