import { Badge } from '@Components/Badge';
import { Column, Row } from '@Components/Layout';
import { RoutineIcon } from '@Components/RoutineIcon';
import { StatTile } from '@Components/StatTile';
import { Text } from '@Components/Text';
import { useDateLabels } from '@Hooks/useDateLabels';
import { useFormatter } from '@Hooks/useFormatter';
import { useTrendLabels } from '@Hooks/useTrendLabels';
import type { RoutineHistory } from '@Store/routineHistoryQueries';
import type { Period } from '@Types/insights';
import { useTranslation } from 'react-i18next';

/** A longer name is set in a smaller size. */
const MAX_TITLE_LENGTH = 24;

export function RoutineSummary({ history, period }: { history: RoutineHistory; period: Period }) {
  const { routine, streak } = history;
  const { completionRate, pendingCount } = history.completion;
  const { t } = useTranslation();
  const { formatNumber, formatRate, formatTime } = useFormatter();
  const { getScheduleLabel } = useDateLabels();
  const { getPeriodLabel } = useTrendLabels();
  const details = [
    routine.category?.name,
    getScheduleLabel(routine),
    routine.reminderTime && formatTime(routine.reminderTime),
  ];
  return (
    <>
      <Row gap="md">
        <RoutineIcon routine={routine} size={60} isSolid />
        <Column flex={1} align="flex-start">
          <Text
            role="heading"
            variant={routine.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          >
            {routine.name}
          </Text>
          <Text isMuted>{details.filter(Boolean).join(' · ')}</Text>
          {!routine.active && (
            <Badge icon="pause" tint="neutral" label={t('routineDetail.turnedOff')} />
          )}
        </Column>
      </Row>
      <Row gap="sm" align="stretch" isWrapping>
        <StatTile value={formatNumber(streak.currentStreak)} label={t('routineDetail.streak')} />
        <StatTile value={formatNumber(streak.bestStreak)} label={t('routineDetail.bestStreak')} />
        <StatTile
          value={formatRate(completionRate)}
          label={
            period.offset === 0 ? t(`routineDetail.current.${period.kind}`) : getPeriodLabel(period)
          }
          detail={
            pendingCount > 0 ? t('insights.counts.pending', { count: pendingCount }) : undefined
          }
        />
      </Row>
    </>
  );
}
