import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { useFormatter } from '@Hooks/useFormatter';
import { useNavigation } from '@react-navigation/native';
import type { TodayData } from '@Store/todayQuery';
import { useTranslation } from 'react-i18next';

export function NothingDueState({ data: { next, activeRoutineCount } }: { data: TodayData }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const message = next
    ? t('today.nothingDue.next', {
        name: next.routine.name,
        date: formatDate(next.occurrence.date, 'weekdayLong'),
      })
    : t(activeRoutineCount === 0 ? 'today.nothingDue.allOff' : 'today.nothingDue.free');
  return (
    <EmptyState icon="cafe" title={t('today.nothingDue.title')} message={message}>
      <Button
        label={t('today.nothingDue.seeAll')}
        variant="soft"
        onPress={() => navigation.navigate('RoutinesAndEvents')}
      />
    </EmptyState>
  );
}
