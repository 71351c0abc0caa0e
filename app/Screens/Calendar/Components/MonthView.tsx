import { Card } from '@Components/Card';
import { DayAgenda } from '@Components/DayAgenda/DayAgenda';
import { QueryFallback } from '@Components/QueryFallback';
import { ScreenScrollView } from '@Components/Screen';
import { SPACING } from '@Constants/theme';
import { getPeriodRange, isInRange } from '@Domain/dates';
import { useToday } from '@Hooks/useClock';
import { useDatabaseQuery } from '@Hooks/useDatabaseQuery';
import { monthQuery } from '@Store/calendarQueries';
import type { DateRange, DateString } from '@Types/entities';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { MonthGrid } from './MonthGrid';
import { MonthHeader } from './MonthHeader';
import { MonthPickerSheet } from './MonthPickerSheet';
import { SwipeArea } from './SwipeArea';

interface MonthViewProps {
  /** Null selects today, and so follows it past midnight. */
  selectedDate: DateString | null;
  onSelectDate: (date: DateString | null) => void;
}

export function MonthView({ selectedDate, onSelectDate }: MonthViewProps) {
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = selectedDate ?? today;
  const month = getPeriodRange('month', date);
  const query = useDatabaseQuery(monthQuery, { month, today });

  const selectDate = useCallback(
    (nextDate: DateString) => onSelectDate(nextDate === today ? null : nextDate),
    [onSelectDate, today],
  );
  const showMonth = (range: DateRange) => selectDate(isInRange(today, range) ? today : range.start);
  const shiftMonth = (offset: number) => showMonth(getPeriodRange('month', date, offset));

  return (
    <ScreenScrollView>
      {query.isError ? (
        <QueryFallback query={query} />
      ) : (
        <>
          <Card isLarge style={styles.card}>
            <MonthHeader
              month={month}
              onOpenPicker={() => setIsPickerOpen(true)}
              onShift={shiftMonth}
            />
            <SwipeArea onSwipe={shiftMonth}>
              <MonthGrid
                month={month}
                summaries={query.data}
                selectedDate={date}
                onSelectDate={selectDate}
              />
            </SwipeArea>
          </Card>
          <DayAgenda date={date} />
        </>
      )}
      {isPickerOpen && (
        <MonthPickerSheet
          selectedMonth={month}
          onSelect={showMonth}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.sm, overflow: 'hidden' },
});
