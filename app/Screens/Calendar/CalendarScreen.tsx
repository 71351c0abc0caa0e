import { Button } from '@Components/Button';
import { IconButton } from '@Components/IconButton';
import { Column, Row } from '@Components/Layout';
import { Screen } from '@Components/Screen';
import { ScreenTitle } from '@Components/ScreenTitle';
import { SegmentedControl } from '@Components/SegmentedControl';
import { SPACING } from '@Constants/theme';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { DateString } from '@Types/entities';
import type { JournalFilter } from '@Types/journal';
import type { TabParamList } from '@Types/navigation';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { JournalSearchBar } from './Components/JournalSearchBar';
import { JournalView } from './Components/JournalView';
import { MonthView } from './Components/MonthView';

type CalendarMode = 'month' | 'journal' | 'search';

export function CalendarScreen({ route }: BottomTabScreenProps<TabParamList, 'Calendar'>) {
  const { t } = useTranslation();
  const [mode, setMode] = useState<CalendarMode>('month');
  const [selectedDate, setSelectedDate] = useState<DateString | null>(null);
  const [filter, setFilter] = useState<JournalFilter>({});
  const [appliedParams, setAppliedParams] = useState<typeof route.params>();

  // Each navigation passes a new object, so the same routine can be requested again.
  if (route.params !== appliedParams) {
    setAppliedParams(route.params);
    if (route.params?.journalRoutineId !== undefined) {
      setMode('journal');
      setFilter({ routineId: route.params.journalRoutineId });
    }
  }

  const setSearchQuery = useCallback(
    (searchQuery?: string) =>
      setFilter((current) =>
        current.searchQuery === searchQuery ? current : { ...current, searchQuery },
      ),
    [],
  );

  function showView(view: 'month' | 'journal') {
    setMode(view);
    setSearchQuery(undefined);
  }

  return (
    <Screen>
      <Column gap="md" style={styles.header}>
        {mode === 'search' ? (
          <JournalSearchBar onSearch={setSearchQuery} onClose={() => showView('journal')} />
        ) : (
          <>
            <ScreenTitle
              title={t('calendar.title')}
              action={
                <Row gap="sm">
                  {mode === 'month' && selectedDate !== null && (
                    <Button
                      label={t('common.today')}
                      aria-label={t('calendar.backToToday')}
                      variant="soft"
                      isCompact
                      onPress={() => setSelectedDate(null)}
                    />
                  )}
                  <IconButton
                    icon="search"
                    label={t('journal.search')}
                    onPress={() => setMode('search')}
                  />
                </Row>
              }
            />
            <SegmentedControl
              label={t('calendar.view')}
              options={[
                { value: 'month', label: t('calendar.month') },
                { value: 'journal', label: t('journal.title') },
              ]}
              value={mode}
              onChange={showView}
            />
          </>
        )}
      </Column>
      {mode === 'month' ? (
        <MonthView selectedDate={selectedDate} onSelectDate={setSelectedDate} />
      ) : (
        <JournalView filter={filter} onChangeFilter={setFilter} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs, paddingHorizontal: SPACING.lg },
});
