import { SPACING } from '@Constants/theme';
import { getDayOfMonth, getWeekday, listDates } from '@Domain/dates';
import { getMoveRange } from '@Domain/missedDays';
import { useToday } from '@Hooks/useClock';
import { useDateLabels } from '@Hooks/useDateLabels';
import { useFormatter } from '@Hooks/useFormatter';
import { capitalize } from '@Locales/formatter';
import type { DateString } from '@Types/entities';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCardStyles } from '../Card';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface MakeupDateGridProps {
  isDisabled: boolean;
  onSelect: (date: DateString) => void;
}

export function MakeupDateGrid({ isDisabled, onSelect }: MakeupDateGridProps) {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();
  const { getRelativeDateLabel } = useDateLabels();
  const cardStyles = useCardStyles();
  const today = useToday();
  return (
    <Row gap="sm" align="stretch" isWrapping>
      {listDates(getMoveRange(today)).map((date) => (
        <Touchable
          key={date}
          aria-label={getRelativeDateLabel(date)}
          disabled={isDisabled}
          style={[cardStyles.card, styles.tile]}
          onPress={() => onSelect(date)}
        >
          <Text variant="caption" isMuted isCentered maxFontSizeMultiplier={1.5}>
            {date === today
              ? t('common.today')
              : capitalize(formatWeekday(getWeekday(date), 'short'))}
          </Text>
          <Text variant="heading" isCentered>
            {getDayOfMonth(date)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '21%', flexGrow: 1, paddingHorizontal: SPACING.xs },
});
