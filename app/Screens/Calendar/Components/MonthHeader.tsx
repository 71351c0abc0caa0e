import { Icon } from '@Components/Icon';
import { IconButton } from '@Components/IconButton';
import { Row } from '@Components/Layout';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@Constants/theme';
import { useFormatter } from '@Hooks/useFormatter';
import { capitalize } from '@Locales/formatter';
import type { DateRange } from '@Types/entities';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

interface MonthHeaderProps {
  month: DateRange;
  onOpenPicker: () => void;
  onShift: (offset: number) => void;
}

export function MonthHeader({ month, onOpenPicker, onShift }: MonthHeaderProps) {
  const { t } = useTranslation();
  const title = capitalize(useFormatter().formatDate(month.start, 'monthYear'));
  return (
    <Row gap="sm" style={styles.header}>
      <Touchable
        aria-label={title}
        accessibilityHint={t('calendar.chooseMonth')}
        style={styles.title}
        onPress={onOpenPicker}
      >
        <Text accessibilityLiveRegion="polite" variant="section" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      <IconButton
        icon="chevron-back"
        label={t('calendar.previousMonth')}
        onPress={() => onShift(-1)}
      />
      <IconButton
        icon="chevron-forward"
        label={t('calendar.nextMonth')}
        onPress={() => onShift(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { padding: SPACING.xs, paddingLeft: SPACING.sm },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
  },
});
