import { Icon } from '@Components/Icon';
import { IconButton } from '@Components/IconButton';
import { Row } from '@Components/Layout';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import { useFormatter } from '@Hooks/useFormatter';
import { capitalize } from '@Locales/formatter';
import type { DateRange } from '@Types/entities';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

interface MonthHeaderProps {
  month: DateRange;
  onOpenPicker: () => void;
  onShift: (offset: number) => void;
  /** Undefined while today is selected. */
  onSelectToday?: () => void;
}

export function MonthHeader({ month, onOpenPicker, onShift, onSelectToday }: MonthHeaderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const title = capitalize(useFormatter().formatDate(month.start, 'monthYear'));
  return (
    <Row gap="xs" style={styles.header}>
      <Touchable
        aria-label={title}
        accessibilityHint={t('calendar.chooseMonth')}
        style={styles.title}
        onPress={onOpenPicker}
      >
        <Text aria-live="polite" variant="section" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {onSelectToday && (
        <IconButton
          icon="today-outline"
          label={t('calendar.backToToday')}
          color={colors.accent}
          style={{ backgroundColor: colors.accentSoft }}
          onPress={onSelectToday}
        />
      )}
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
