import { findEvent } from '@Database/eventRepository';
import { listOccurrences } from '@Database/occurrenceRepository';
import { findRoutine } from '@Database/routineRepository';
import { saveSnooze } from '@Database/snoozeRepository';
import { getDayRange } from '@Domain/dates';
import { createSnooze, listPendingOccurrences, SNOOZE_MINUTES } from '@Domain/reminders';
import type { ReminderAction } from '@Services/Reminders/reminderServices';
import type { ReminderSource } from '@Types/reminders';

import type { CoreRuntime } from '../coreRuntime';
import { completeOccurrence } from '../occurrenceActions';
import type { ReminderDestination } from './reminderStore';

/** Completes the first pending occurrence of the reminder's date, whatever today's date is. */
async function completeSource(core: CoreRuntime, { sourceId, date }: ReminderSource) {
  const range = getDayRange(date);
  const { routine, occurrences } = await core.database.read(async (reader) => ({
    routine: await findRoutine(reader, sourceId),
    occurrences: await listOccurrences(reader, range, [sourceId]),
  }));
  if (!routine) return null;
  const [pending] = listPendingOccurrences([routine], occurrences, range);
  if (!pending) return null;

  await completeOccurrence(core, pending);
  return core.i18n.t('reminders.markedDone', { name: routine.name });
}

async function snoozeSource({ database, i18n }: CoreRuntime, source: ReminderSource) {
  await database.write((transaction) =>
    saveSnooze(transaction, createSnooze(source, transaction.now)),
  );
  return i18n.t('reminders.snoozed', { minutes: SNOOZE_MINUTES });
}

/** Resolves to the translated confirmation, or to null when there was nothing to change. */
export function applyReminderAction(
  core: CoreRuntime,
  action: ReminderAction,
  source: ReminderSource,
): Promise<string | null> {
  return action === 'done' ? completeSource(core, source) : snoozeSource(core, source);
}

/** An event opens in its editor. A routine, or an event that was deleted since, opens its day. */
export async function getReminderDestination(
  { database }: CoreRuntime,
  { sourceType, sourceId, date }: ReminderSource,
): Promise<ReminderDestination> {
  const event =
    sourceType === 'event' ? await database.read((reader) => findEvent(reader, sourceId)) : null;
  return event
    ? { name: 'EventEditor', params: { eventId: event.id } }
    : { name: 'DayDetail', params: { date } };
}
