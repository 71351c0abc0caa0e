import { Column, Row } from '@Components/Layout';
import { Text } from '@Components/Text';
import { SPACING } from '@Constants/theme';
import { listWeeks } from '@Domain/calendarGrid';
import { WEEKDAYS_FROM_MONDAY } from '@Domain/dates';
import { useFormatter } from '@Hooks/useFormatter';
import type { DaySummary } from '@Store/calendarQueries';
import type { DateRange, DateString } from '@Types/entities';
import { StyleSheet } from 'react-native';

import { DayCell } from './DayCell';

interface MonthGridProps {
  month: DateRange;
  /** Lacks the month's dates until they load; the grid itself renders at once. */
  summaries?: Record<DateString, DaySummary>;
  selectedDate: DateString;
  onSelectDate: (date: DateString) => void;
}

export function MonthGrid({ month, summaries, selectedDate, onSelectDate }: MonthGridProps) {
  const { formatWeekday } = useFormatter();
  return (
    <Column>
      <Row aria-hidden style={styles.weekdays}>
        {WEEKDAYS_FROM_MONDAY.map((weekday) => (
          <Column key={weekday} flex={1}>
            <Text variant="caption" maxFontSizeMultiplier={1.3} isMuted isCentered>
              {formatWeekday(weekday, 'narrow')}
            </Text>
          </Column>
        ))}
      </Row>
      {listWeeks(month).map((week, weekIndex) => (
        <Row key={weekIndex}>
          {week.map((date, dayIndex) => (
            <Column key={date ?? dayIndex} flex={1}>
              {date !== null && (
                <DayCell
                  date={date}
                  summary={summaries?.[date]}
                  isSelected={date === selectedDate}
                  onSelect={onSelectDate}
                />
              )}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  weekdays: { paddingBottom: SPACING.xs },
});
