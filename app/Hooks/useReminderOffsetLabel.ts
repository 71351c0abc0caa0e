import { EVENT_REMINDER_OFFSETS } from '@Constants/limits';
import { MINUTES_PER_DAY } from '@Constants/time';
import { UNTIMED_EVENT_REMINDER_TIME } from '@Domain/reminders';
import type { CalendarEvent } from '@Types/entities';
import { useTranslation } from 'react-i18next';

import { useFormatter } from './useFormatter';

/** Returns a function that describes when an event reminds, such as "1 hour before". */
export function useReminderOffsetLabel() {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();

  return ({ time, reminderOffsetMin }: Pick<CalendarEvent, 'time' | 'reminderOffsetMin'>) => {
    if (reminderOffsetMin === null) return t('events.noReminder');
    if (time === null) {
      const key = reminderOffsetMin >= MINUTES_PER_DAY ? 'events.dayBeforeAt' : 'events.sameDayAt';
      return t(key, { time: formatTime(UNTIMED_EVENT_REMINDER_TIME) });
    }
    const knownOffset = EVENT_REMINDER_OFFSETS.find((offset) => offset === reminderOffsetMin);
    return knownOffset === undefined
      ? t('events.minutesBefore', { minutes: reminderOffsetMin })
      : t(`events.offset.${knownOffset}`);
  };
}
