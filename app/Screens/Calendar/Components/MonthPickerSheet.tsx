import { Button } from '@Components/Button';
import { IconButton } from '@Components/IconButton';
import { Column, Row } from '@Components/Layout';
import { Sheet } from '@Components/Sheet';
import { Text } from '@Components/Text';
import { splitIntoChunks } from '@Domain/arrays';
import { getPeriodRange, isInRange } from '@Domain/dates';
import { useToday } from '@Hooks/useClock';
import { useFormatter } from '@Hooks/useFormatter';
import { capitalize } from '@Locales/formatter';
import type { DateRange } from '@Types/entities';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

const MONTHS_PER_YEAR = 12;
const COLUMN_COUNT = 3;

interface MonthPickerSheetProps {
  selectedMonth: DateRange;
  onSelect: (month: DateRange) => void;
  onClose: () => void;
}

export function MonthPickerSheet({ selectedMonth, onSelect, onClose }: MonthPickerSheetProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const [year, setYear] = useState(Number(selectedMonth.start.slice(0, 4)));
  const yearStart = `${year}-01-01`;
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    getPeriodRange('month', yearStart, index),
  );

  function renderMonth(month: DateRange) {
    const isSelected = month.start === selectedMonth.start;
    const unselectedVariant = isInRange(today, month) ? 'soft' : 'secondary';
    return (
      <Column key={month.start} flex={1}>
        <Button
          role="radio"
          aria-checked={isSelected}
          aria-label={capitalize(formatDate(month.start, 'monthYear'))}
          label={capitalize(formatDate(month.start, 'month'))}
          variant={isSelected ? 'primary' : unselectedVariant}
          style={{ paddingHorizontal: 0 }}
          onPress={() => {
            onClose();
            onSelect(month);
          }}
        />
      </Column>
    );
  }

  return (
    <Sheet title={t('calendar.chooseMonth')} isTitleHidden onRequestClose={onClose}>
      <Row justify="space-between">
        <IconButton
          icon="chevron-back"
          label={t('calendar.previousYear')}
          onPress={() => setYear(year - 1)}
        />
        <Text role="heading" accessibilityLiveRegion="polite" variant="heading">
          {formatDate(yearStart, 'year')}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('calendar.nextYear')}
          onPress={() => setYear(year + 1)}
        />
      </Row>
      <Column gap="sm">
        {splitIntoChunks(months, COLUMN_COUNT).map((row, rowIndex) => (
          <Row key={rowIndex} gap="sm">
            {row.map(renderMonth)}
          </Row>
        ))}
      </Column>
    </Sheet>
  );
}
