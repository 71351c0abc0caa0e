import type { Reader } from '@Database/database';
import { listEventsWithReminder } from '@Database/eventRepository';
import { listOccurrencesOnDates } from '@Database/occurrenceRepository';
import { listRoutines } from '@Database/routineRepository';
import { deleteSnoozes, listSnoozes } from '@Database/snoozeRepository';
import { listDates } from '@Domain/dates';
import { parseReminderId } from '@Domain/reminderId';
import { getReminderRange, hasReminder, isSourcePending } from '@Domain/reminders';
import type { ReminderPermission, ReminderSource } from '@Types/reminders';

import type { CoreRuntime } from '../coreRuntime';
import { createReminderRequests, RENEWAL_NOTIFICATION_ID } from './reminderRequests';
import type { ReminderStore } from './reminderStore';

/** The rows of the planned range, and the earlier rows that a snooze or `dueSources` refers to. */
async function loadReminderRows(reader: Reader, now: Date, dueSources: readonly ReminderSource[]) {
  const range = getReminderRange(now);
  const snoozes = await listSnoozes(reader);
  const sources = [...snoozes, ...dueSources];
  const routines = (await listRoutines(reader)).filter(hasReminder);
  const routineIds = routines.map(({ id }) => id);
  const dates = [...listDates(range), ...sources.map(({ date }) => date)];
  const sourceIds = sources.map(({ sourceId }) => sourceId);
  return {
    snoozes,
    routines,
    occurrences: await listOccurrencesOnDates(reader, routineIds, dates),
    events: await listEventsWithReminder(reader, range.start, sourceIds),
  };
}

function isDeliveryAllowed(permission: ReminderPermission | null): boolean {
  return permission === 'granted' || permission === 'inexact';
}

/** Makes the device's pending and delivered notifications match the database. */
export async function applyReminderPlan(core: CoreRuntime, store: ReminderStore): Promise<void> {
  const { database, services } = core;
  const scheduler = services.reminderScheduler;
  const dueIds = await scheduler.listDueIds();
  const dueSources = dueIds.flatMap((id) => parseReminderId(id) ?? []);
  const now = services.clock.getNow();
  const rows = await database.read((reader) => loadReminderRows(reader, now, dueSources));

  const { maxNotificationCount } = scheduler;
  const requests = createReminderRequests(core, { ...rows, now, maxNotificationCount });
  store.setState({ hasReminders: requests.length > 0 });

  const obsoleteDueIds = dueIds.filter((id) => {
    const source = parseReminderId(id);
    return source ? !isSourcePending(source, rows) : id === RENEWAL_NOTIFICATION_ID;
  });
  const allowedRequests = isDeliveryAllowed(store.getState().permission) ? requests : [];
  await scheduler.dismiss(obsoleteDueIds).catch(services.reportError);
  await scheduler.schedule(allowedRequests).catch(services.reportError);

  // Deleted rather than skipped, so that undoing a completion does not restore its snooze.
  const obsoleteSnoozeIds = rows.snoozes
    .filter((snooze) => snooze.fireAt <= now.toISOString() || !isSourcePending(snooze, rows))
    .map(({ id }) => id);
  if (obsoleteSnoozeIds.length > 0) {
    await database.write((transaction) => deleteSnoozes(transaction, obsoleteSnoozeIds));
  }
}
