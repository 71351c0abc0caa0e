import { Card } from '@Components/Card';
import { IconButton } from '@Components/IconButton';
import { Column, Row } from '@Components/Layout';
import { Text } from '@Components/Text';
import { SPACING } from '@Constants/theme';
import type { PeriodSummary } from '@Domain/periodSummary';
import { useFormatter } from '@Hooks/useFormatter';
import { useTrendLabels } from '@Hooks/useTrendLabels';
import type { Period } from '@Types/insights';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useChartLabels } from '../hooks/useChartLabels';
import { BarChart } from './BarChart';

interface PeriodCardProps {
  summary: PeriodSummary;
  hasEarlierPeriod: boolean;
  onChange: (period: Period) => void;
}

/** The figures of the period, or of the selected bar, above the chart. */
export function PeriodCard({ summary, hasEarlierPeriod, onChange }: PeriodCardProps) {
  const { period, bars } = summary;
  const { t } = useTranslation();
  const { formatRate } = useFormatter();
  const { getPeriodLabel } = useTrendLabels();
  const { getBarTitle, getCountsLabel } = useChartLabels(period.kind);
  const periodLabel = getPeriodLabel(period);

  const [selection, setSelection] = useState<{ periodLabel: string; index: number } | null>(null);
  if (selection && selection.periodLabel !== periodLabel) setSelection(null);
  const selectedBar = selection && bars[selection.index];
  const { completion } = selectedBar ?? summary;
  const rate = completion.completionRate;
  // A bar's counts can take fewer lines than the period's, and the chart must not move under a drag.
  const [countsHeight, setCountsHeight] = useState(0);

  return (
    <Card isLarge>
      <Row gap="sm" align="flex-start">
        <Column flex={1}>
          <Text variant="caption" isMuted>
            {selectedBar ? getBarTitle(selectedBar, 'short') : periodLabel}
          </Text>
          <View accessible role="img" aria-label={t('insights.rate', { rate: formatRate(rate) })}>
            {/* At a larger scale, "100 %" would not fit beside the buttons. */}
            <Text variant="display" maxFontSizeMultiplier={1.1} style={{ letterSpacing: -1.5 }}>
              {formatRate(rate)}
            </Text>
          </View>
        </Column>
        <IconButton
          icon="chevron-back"
          label={t(`insights.previous.${period.kind}`)}
          disabled={!hasEarlierPeriod}
          onPress={() => onChange({ ...period, offset: period.offset - 1 })}
        />
        <IconButton
          icon="chevron-forward"
          label={t(`insights.next.${period.kind}`)}
          disabled={period.offset === 0}
          onPress={() => onChange({ ...period, offset: period.offset + 1 })}
        />
      </Row>
      <Text
        variant="caption"
        isMuted
        onLayout={({ nativeEvent }) => {
          if (!selectedBar) setCountsHeight(nativeEvent.layout.height);
        }}
        style={{ minHeight: selectedBar ? countsHeight : 0, marginBottom: SPACING.md }}
      >
        {getCountsLabel(completion)}
      </Text>
      <BarChart
        kind={period.kind}
        bars={bars}
        selectedIndex={selection?.index ?? null}
        onSelect={(index) => setSelection(index === null ? null : { periodLabel, index })}
      />
    </Card>
  );
}
