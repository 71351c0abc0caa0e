import { IconButton } from '@Components/IconButton';
import { NavigationHeader } from '@Components/NavigationHeader';
import { QueryFallback } from '@Components/QueryFallback';
import { Screen, ScreenScrollView } from '@Components/Screen';
import { useToday } from '@Hooks/useClock';
import { useDatabaseQuery } from '@Hooks/useDatabaseQuery';
import { useIsFocused } from '@react-navigation/native';
import { routineHistoryQuery } from '@Store/routineHistoryQueries';
import type { Period } from '@Types/insights';
import type { RootScreenProps } from '@Types/navigation';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryCard } from './Components/HistoryCard';
import { RecentNotes } from './Components/RecentNotes';
import { RoutineSummary } from './Components/RoutineSummary';

const CURRENT_MONTH: Period = { kind: 'month', offset: 0 };

export function RoutineDetailScreen({ route, navigation }: RootScreenProps<'RoutineDetail'>) {
  const { routineId, trendPeriod: period = CURRENT_MONTH } = route.params;
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const query = useDatabaseQuery(routineHistoryQuery, { routineId, period, today: useToday() });
  const history = query.isSuccess ? query.data : undefined;
  const isDeleted = history === null && !query.isFetching;

  useEffect(() => {
    if (isDeleted && isFocused) navigation.goBack();
  }, [isDeleted, isFocused, navigation]);

  return (
    <Screen>
      <NavigationHeader
        action={
          history && (
            <IconButton
              icon="create-outline"
              label={t('routineDetail.edit')}
              onPress={() => navigation.navigate('RoutineEditor', { routineId })}
            />
          )
        }
      />
      {history ? (
        <ScreenScrollView key={history.routine.id}>
          <RoutineSummary history={history} period={period} />
          <HistoryCard routine={history.routine} trend={history.trend} />
          <RecentNotes history={history} />
        </ScreenScrollView>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
