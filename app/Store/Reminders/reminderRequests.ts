import { compareStrings, indexById } from '@Domain/arrays';
import {
  findFirstUnplannedReminder,
  planReminders,
  type ReminderPlanInput,
} from '@Domain/reminders';
import { capitalize, createFormatter } from '@Locales/formatter';
import type { ReminderRequest } from '@Services/Reminders/reminderServices';
import type { CalendarEvent } from '@Types/entities';

import type { CoreRuntime } from '../coreRuntime';

/** The notification that asks the user to open the app, which extends the plan. */
export const RENEWAL_NOTIFICATION_ID = 'renewal';

/** The plan in the app's language, plus the renewal notification, sorted by `fireAt`. */
export function createReminderRequests(
  { i18n, settingsStore, services }: CoreRuntime,
  input: ReminderPlanInput,
): ReminderRequest[] {
  const { activeLanguage } = settingsStore.getState();
  const t = i18n.getFixedT(activeLanguage);
  const formatter = createFormatter(activeLanguage, services.clock.uses24HourClock());
  const routinesById = indexById(input.routines);
  const eventsById = indexById(input.events);
  const routineBody = t('reminders.notification.routineBody');

  // A notification can stay on the lock screen for days, so it does not say "today" or "tomorrow".
  function formatEventBody({ date, time }: CalendarEvent): string {
    const dateLabel = capitalize(formatter.formatDate(date, 'weekdayLong'));
    if (time === null) return dateLabel;
    return t('reminders.notification.eventBody', {
      date: dateLabel,
      time: formatter.formatTime(time),
    });
  }

  const plan = planReminders(input);
  const requests = plan.flatMap(({ id, fireAt, sourceType, sourceId }): ReminderRequest[] => {
    const request = { id, fireAt, category: sourceType };
    if (sourceType === 'routine') {
      const routine = routinesById.get(sourceId);
      return routine ? [{ ...request, title: routine.name, body: routineBody }] : [];
    }
    const event = eventsById.get(sourceId);
    return event ? [{ ...request, title: event.title, body: formatEventBody(event) }] : [];
  });

  const firstUnplanned = findFirstUnplannedReminder(input, plan);
  if (!firstUnplanned) return requests;
  const renewalRequest = {
    id: RENEWAL_NOTIFICATION_ID,
    fireAt: firstUnplanned.fireAt,
    category: null,
    title: t('reminders.notification.renewalTitle'),
    body: t('reminders.notification.renewalBody'),
  };
  return [...requests, renewalRequest].sort((first, second) =>
    compareStrings(first.fireAt, second.fireAt),
  );
}
