import type { TintName } from '@Constants/theme';
import { useToday } from '@Hooks/useClock';
import { useCompletionTimeLabel } from '@Hooks/useCompletionTimeLabel';
import { useFormatter } from '@Hooks/useFormatter';
import type { AgendaItem } from '@Store/calendarQueries';
import type { OccurrenceStatus } from '@Types/entities';
import { useTranslation } from 'react-i18next';

export const STATUS_TINTS: Record<OccurrenceStatus, TintName> = {
  done: 'success',
  rested: 'blue',
  moved: 'violet',
  missed: 'warning',
  unsettled: 'neutral',
};

export function useOccurrenceLabels({ occurrence, records }: AgendaItem) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const getCompletionTimeLabel = useCompletionTimeLabel();
  const today = useToday();
  const { date, status, originalDate, storedRow } = occurrence;

  function getStatusLabel(labeledStatus: OccurrenceStatus): string {
    if (labeledStatus !== 'unsettled' || date < today) return t(`common.status.${labeledStatus}`);
    return t(date === today ? 'day.pending' : 'day.planned');
  }

  function getMoveLabel(): string | undefined {
    if (originalDate !== null) {
      return t('day.makeupFor', { date: formatDate(originalDate, 'monthDay') });
    }
    return storedRow?.movedToDate
      ? t('day.movedTo', { date: formatDate(storedRow.movedToDate, 'monthDay') })
      : undefined;
  }

  const completedAt = status === 'done' ? records[0]?.completedAt : undefined;
  return {
    getStatusLabel,
    /** "Makeup for Mar 9" or "Moved to Mar 12" */
    moveLabel: getMoveLabel(),
    timeLabel: completedAt && getCompletionTimeLabel(date, completedAt),
  };
}
