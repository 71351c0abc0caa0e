import { Column } from '@Components/Layout';
import { QueryFallback } from '@Components/QueryFallback';
import { Screen, ScreenScrollView } from '@Components/Screen';
import { ScreenTitle } from '@Components/ScreenTitle';
import { SegmentedControl } from '@Components/SegmentedControl';
import { useToday } from '@Hooks/useClock';
import { useDatabaseQuery } from '@Hooks/useDatabaseQuery';
import { insightsOverviewQuery, periodInsightsQuery } from '@Store/insightQueries';
import { type Period, PERIOD_KINDS } from '@Types/insights';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';

import { ActiveLoadSection } from './Components/ActiveLoadSection';
import { InsightsEmptyState } from './Components/InsightsEmptyState';
import { PeriodCard } from './Components/PeriodCard';
import { StreakTiles } from './Components/StreakTiles';
import { SuggestionCard } from './Components/SuggestionCard';
import { TrendSection } from './Components/TrendSection';

function InsightsContent() {
  const { t } = useTranslation();
  const today = useToday();
  const [period, setPeriod] = useState<Period>({ kind: 'week', offset: 0 });
  const overviewQuery = useDatabaseQuery(insightsOverviewQuery, today);
  const periodQuery = useDatabaseQuery(periodInsightsQuery, { period, today });

  if (!overviewQuery.isSuccess) return <QueryFallback query={overviewQuery} />;
  if (!periodQuery.isSuccess) return <QueryFallback query={periodQuery} />;
  const overview = overviewQuery.data;
  const { summary, trends, hasEarlierPeriod, precedesHistory } = periodQuery.data;
  // The selection outlives the deletion of the routines that made its period reachable.
  if (precedesHistory && period.offset < 0 && !periodQuery.isPlaceholderData) {
    setPeriod({ ...period, offset: 0 });
  }
  if (!overview.hasSettledOccurrence) {
    return <InsightsEmptyState hasRoutines={overview.hasRoutines} />;
  }

  return (
    <Animated.View entering={FadeIn}>
      <Column gap="md">
        <SegmentedControl
          label={t('insights.period')}
          options={PERIOD_KINDS.map((kind) => ({ value: kind, label: t(`insights.kind.${kind}`) }))}
          value={period.kind}
          onChange={(kind) => setPeriod({ kind, offset: 0 })}
        />
        <PeriodCard summary={summary} hasEarlierPeriod={hasEarlierPeriod} onChange={setPeriod} />
        <StreakTiles current={overview.currentStreak} best={overview.bestStreak} />
        <SuggestionCard state={overview.suggestionState} />
        <TrendSection period={summary.period} trends={trends} />
        <ActiveLoadSection load={overview.activeLoad} />
      </Column>
    </Animated.View>
  );
}

export function InsightsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenScrollView>
        <ScreenTitle title={t('tabs.insights')} />
        <InsightsContent />
      </ScreenScrollView>
    </Screen>
  );
}
