import { Column, Row } from '@Components/Layout';
import { Text } from '@Components/Text';
import { SPACING, type TintName } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import { groupBy } from '@Domain/arrays';
import { type HeatmapStatus, listWeeks } from '@Domain/calendarGrid';
import { useFormatter } from '@Hooks/useFormatter';
import { useTrendLabels } from '@Hooks/useTrendLabels';
import { capitalize } from '@Locales/formatter';
import type { Heatmap } from '@Store/routineHistoryQueries';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

const CELL_GAP = 3;
/** A month with fewer columns has no room for its name. */
const MIN_LABELED_WEEK_COUNT = 3;
const LEGEND_KEYS = {
  done: 'common.status.done',
  rested: 'common.status.rested',
  notDone: 'routineDetail.notDone',
  notDue: 'routineDetail.notDue',
} as const;

type CellStatus = HeatmapStatus | 'notDue';

function useCellStyles(tint: TintName): Record<CellStatus, ViewStyle> {
  const { colors, tints } = useTheme();
  return {
    done: { backgroundColor: tints[tint].solid },
    rested: { borderWidth: 2, borderColor: tints[tint].solid },
    notDone: { backgroundColor: colors.border },
    notDue: { backgroundColor: colors.tabInactive, transform: [{ scale: 0.22 }] },
  };
}

/** One column per week. Screen readers get the totals; the calendar gives them each day. */
export function HeatmapGrid({ heatmap, tint }: { heatmap: Heatmap; tint: TintName }) {
  const { range, statuses } = heatmap;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { getRangeLabel } = useTrendLabels();
  const cellStyles = useCellStyles(tint);
  const weeks = listWeeks(range);
  const weeksByMonth = groupBy(weeks, ([monday]) => (monday ?? range.start).slice(0, 7));
  const countDays = (status: HeatmapStatus) =>
    Object.values(statuses).filter((value) => value === status).length;
  const label = t('routineDetail.heatmapLabel', {
    range: getRangeLabel(range),
    done: countDays('done'),
    rested: countDays('rested'),
    notDone: countDays('notDone'),
  });

  return (
    <Column accessible role="img" aria-label={label} gap="xs">
      <Row>
        {[...weeksByMonth].map(([month, monthWeeks]) => (
          <Column key={month} flex={monthWeeks.length}>
            {monthWeeks.length >= MIN_LABELED_WEEK_COUNT && (
              <Text variant="caption" maxFontSizeMultiplier={1.2} numberOfLines={1} isMuted>
                {capitalize(formatDate(`${month}-01`, 'month'))}
              </Text>
            )}
          </Column>
        ))}
      </Row>
      <Row align="flex-start" style={styles.cells}>
        {weeks.map((week, weekIndex) => (
          <Column key={weekIndex} flex={1} style={styles.cells}>
            {week.map((date, dayIndex) => (
              <View
                key={dayIndex}
                style={[styles.cell, date !== null && cellStyles[statuses[date] ?? 'notDue']]}
              />
            ))}
          </Column>
        ))}
      </Row>
    </Column>
  );
}

export function HeatmapLegend({ tint }: { tint: TintName }) {
  const { t } = useTranslation();
  const cellStyles = useCellStyles(tint);
  return (
    <Row aria-hidden isWrapping style={styles.legend}>
      {Object.entries(LEGEND_KEYS).map(([status, key]) => (
        <Row key={status} gap="xs">
          <View style={[styles.cell, styles.legendCell, cellStyles[status as CellStatus]]} />
          <Text variant="caption" isMuted>
            {t(key)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  cells: { gap: CELL_GAP },
  cell: { aspectRatio: 1, borderRadius: 3 },
  legend: { columnGap: SPACING.md, rowGap: SPACING.xs },
  legendCell: { width: 12 },
});
