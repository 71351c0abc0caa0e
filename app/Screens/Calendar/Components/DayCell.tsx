import { DayRing } from '@Components/DayRing';
import { Icon } from '@Components/Icon';
import { Row } from '@Components/Layout';
import { Touchable } from '@Components/Touchable';
import { RADIUS } from '@Constants/theme';
import { createStyleHook, useTheme } from '@Contexts/ThemeProvider';
import { getCompletionTotal } from '@Domain/completion';
import { useToday } from '@Hooks/useClock';
import { useDateLabels } from '@Hooks/useDateLabels';
import type { DaySummary } from '@Store/calendarQueries';
import type { DateString } from '@Types/entities';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

const MAX_DOT_COUNT = 4;
const MARKER_SIZE = 10;
const NARROW_WINDOW_WIDTH = 350;

interface DayCellProps {
  date: DateString;
  summary?: DaySummary;
  isSelected: boolean;
  onSelect: (date: DateString) => void;
}

function useDayLabel(date: DateString, summary?: DaySummary): string {
  const { t } = useTranslation();
  const dateLabel = useDateLabels().getDateLabel(date);
  const isToday = useToday() === date;
  if (!summary) return dateLabel;
  const { completion, eventCount, pendingMakeupCount } = summary;
  const total = getCompletionTotal(completion);
  return [
    total > 0
      ? t('common.dayProgress', { date: dateLabel, done: completion.doneCount, total })
      : dateLabel,
    total === 0 && completion.restedCount > 0 && t('common.status.rested'),
    eventCount > 0 && t('calendar.eventCount', { count: eventCount }),
    pendingMakeupCount > 0 && t('calendar.makeupCount', { count: pendingMakeupCount }),
    isToday && t('common.today'),
  ]
    .filter(Boolean)
    .join(', ');
}

export const DayCell = memo(function DayCell(props: DayCellProps) {
  const { date, summary, isSelected, onSelect } = props;
  const { colors, tints } = useTheme();
  const styles = useStyles();
  const isToday = useToday() === date;
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const { eventCount = 0, pendingMakeupCount = 0 } = summary ?? {};
  const hasOverflow = eventCount > MAX_DOT_COUNT;
  return (
    <Touchable
      role="radio"
      aria-label={useDayLabel(date, summary)}
      aria-checked={isSelected}
      style={styles.cell}
      onPress={() => onSelect(date)}
    >
      <View style={isToday && !isSelected && styles.today}>
        <DayRing
          date={date}
          completionRate={summary?.completion.completionRate ?? null}
          isHighlighted={isSelected}
          size={isNarrow ? 34 : 38}
        />
      </View>
      <Row style={styles.markers}>
        {pendingMakeupCount > 0 && (
          <Icon name="arrow-redo" size={MARKER_SIZE} color={colors.accent} />
        )}
        {Array.from({ length: hasOverflow ? MAX_DOT_COUNT - 1 : eventCount }, (_, index) => (
          <View key={index} style={styles.dot} />
        ))}
        {hasOverflow && <Icon name="add" size={MARKER_SIZE} color={tints.blue.solid} />}
      </Row>
    </Touchable>
  );
});

const useStyles = createStyleHook(({ colors, tints }) => ({
  cell: { alignItems: 'center', paddingBottom: 3 },
  today: { borderRadius: RADIUS.pill, backgroundColor: colors.accentSoft },
  markers: { height: MARKER_SIZE, gap: 2 },
  dot: { width: 5, height: 5, borderRadius: RADIUS.pill, backgroundColor: tints.blue.solid },
}));
