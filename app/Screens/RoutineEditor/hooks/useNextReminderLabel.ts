import { addDays } from '@Domain/dates';
import type { RoutineInput } from '@Domain/inputSchemas';
import { findNextReminderDate, getReminderRange } from '@Domain/reminders';
import { useClock, useToday } from '@Hooks/useClock';
import { useDatabaseQuery } from '@Hooks/useDatabaseQuery';
import { useFormatter } from '@Hooks/useFormatter';
import { routineOccurrencesQuery } from '@Store/editorQueries';
import type { Routine } from '@Types/entities';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** When the next reminder would fire if the form were saved now, such as "Next: tomorrow". */
export function useNextReminderLabel(
  control: Control<RoutineInput>,
  routineId: string | undefined,
): string | undefined {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const now = useClock('now');
  const today = useToday();
  const input = useWatch({ control, compute: (values: RoutineInput) => values });
  const range = getReminderRange(now);
  const occurrences = useDatabaseQuery(routineOccurrencesQuery, { routineId, range }).data;
  if (!input.active) return t('routineEditor.reminderPaused');

  const draft: Routine = {
    ...input,
    id: routineId ?? '',
    createdAt: today,
    previousSchedules: [],
    sortIndex: 0,
    updatedAt: now.toISOString(),
    deleted: false,
  };
  const date = occurrences && findNextReminderDate(draft, occurrences, now);
  if (!date) return undefined;
  if (date === today) return t('routineEditor.nextToday');
  if (date === addDays(today, 1)) return t('routineEditor.nextTomorrow');
  return t('routineEditor.nextOnDate', { date: formatDate(date, 'weekdayShort') });
}
