import type { IconName } from '@Constants/icons';
import { useDateLabels } from '@Hooks/useDateLabels';
import { useFormatter } from '@Hooks/useFormatter';
import type { RoutineItem } from '@Store/todayQuery';
import { useTranslation } from 'react-i18next';

interface RowDetail {
  icon?: IconName;
  text: string;
  maxLineCount?: number;
}

/** The lines under a routine's name: makeup label, status and note, else its reminder or schedule. */
export function useRowDetails({ occurrence, routine, records }: RoutineItem): RowDetail[] {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const { getScheduleLabel } = useDateLabels();
  const { status, originalDate } = occurrence;
  const note = records.find((record) => record.note !== null)?.note?.replace(/\s+/g, ' ');
  const hasPhoto = records.some((record) => record.photoRemoteKey !== null);
  const details: RowDetail[] = [];

  if (originalDate !== null) {
    const date = formatDate(originalDate, 'weekdayShort');
    details.push({ icon: 'return-down-forward', text: t('today.row.makeup', { date }) });
  }
  if (status === 'rested') details.push({ icon: 'moon', text: t('today.row.rested') });
  if (status === 'missed' || status === 'moved')
    details.push({ text: t(`common.status.${status}`) });
  if (note !== undefined || hasPhoto) {
    const icon = hasPhoto ? 'image-outline' : 'document-text-outline';
    details.push({ icon, text: note ?? t('today.row.photo'), maxLineCount: 1 });
  }
  if (details.length > 0) return details;

  return status === 'unsettled' && routine.reminderTime !== null
    ? [{ icon: 'notifications-outline', text: formatTime(routine.reminderTime) }]
    : [{ text: getScheduleLabel(routine) }];
}
