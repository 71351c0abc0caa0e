import { Card } from '@Components/Card';
import { IconButton } from '@Components/IconButton';
import { Column, Row } from '@Components/Layout';
import { QueryFallback } from '@Components/QueryFallback';
import { Text } from '@Components/Text';
import { TrendBadge } from '@Components/TrendBadge';
import { SPACING } from '@Constants/theme';
import { getHeatmapRange } from '@Domain/calendarGrid';
import type { Trend } from '@Domain/trend';
import { useToday } from '@Hooks/useClock';
import { useDatabaseQuery } from '@Hooks/useDatabaseQuery';
import { useTrendLabels } from '@Hooks/useTrendLabels';
import { heatmapQuery } from '@Store/routineHistoryQueries';
import type { CategorizedRoutine } from '@Store/routineQueries';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HeatmapGrid, HeatmapLegend } from './HeatmapGrid';

const WEEK_COUNT = 20;

export function HistoryCard({ routine, trend }: { routine: CategorizedRoutine; trend: Trend }) {
  const { t } = useTranslation();
  const { getRangeLabel } = useTrendLabels();
  const [pageIndex, setPageIndex] = useState(0);
  const range = getHeatmapRange(useToday(), WEEK_COUNT, pageIndex);
  const query = useDatabaseQuery(heatmapQuery, { routineId: routine.id, range });
  const hasEarlierPage = routine.createdAt < range.start;
  const hasLaterPage = pageIndex > 0;

  return (
    <Card isLarge style={styles.card}>
      <Row gap="sm" justify="space-between" isWrapping>
        <Text role="heading" variant="section">
          {t('routineDetail.history')}
        </Text>
        <TrendBadge label={trend.label} />
      </Row>
      {query.isSuccess ? (
        <HeatmapGrid heatmap={query.data} tint={routine.tint} />
      ) : (
        <QueryFallback query={query} />
      )}
      <HeatmapLegend tint={routine.tint} />
      {(hasEarlierPage || hasLaterPage) && (
        <Row style={styles.pager}>
          <IconButton
            icon="chevron-back"
            label={t('routineDetail.earlier')}
            isPlain
            disabled={!hasEarlierPage}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
          <Column flex={1}>
            <Text accessibilityLiveRegion="polite" variant="caption" isMuted isCentered>
              {getRangeLabel(range)}
            </Text>
          </Column>
          <IconButton
            icon="chevron-forward"
            label={t('routineDetail.later')}
            isPlain
            disabled={!hasLaterPage}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  pager: { marginHorizontal: -SPACING.md, marginTop: -SPACING.sm, marginBottom: -SPACING.md },
});
