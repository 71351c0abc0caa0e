import { FieldError } from '@Components/FieldError';
import { FormSection } from '@Components/FormSection';
import { Row } from '@Components/Layout';
import { SegmentedControl } from '@Components/SegmentedControl';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@Constants/theme';
import { createStyleHook, useTheme } from '@Contexts/ThemeProvider';
import { WEEKDAYS_FROM_MONDAY } from '@Domain/dates';
import type { RoutineInput } from '@Domain/inputSchemas';
import { toggleWeekday } from '@Domain/schedule';
import { useFormatter } from '@Hooks/useFormatter';
import { REPEAT_TYPES } from '@Types/entities';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface RepeatFieldProps {
  control: Control<RoutineInput>;
  hasHistory: boolean;
}

export function RepeatField({ control, hasHistory }: RepeatFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatWeekday } = useFormatter();
  const styles = useStyles();
  const { field: repeatType } = useController({ control, name: 'repeatType' });
  const { field: weekdays, fieldState } = useController({ control, name: 'weekdays' });

  function renderWeekday(weekday: number) {
    const isSelected = weekdays.value.includes(weekday);
    return (
      <Touchable
        key={weekday}
        role="checkbox"
        aria-label={formatWeekday(weekday, 'long')}
        aria-checked={isSelected}
        style={styles.weekday}
        onPress={() => weekdays.onChange(toggleWeekday(weekdays.value, weekday))}
      >
        <View style={[styles.circle, isSelected && styles.selected]}>
          <Text
            variant="row"
            weight={isSelected ? '700' : '500'}
            color={isSelected ? colors.onAccent : colors.text}
            maxFontSizeMultiplier={1.4}
          >
            {formatWeekday(weekday, 'narrow')}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <FormSection title={t('routineEditor.repeat')}>
      <SegmentedControl
        label={t('routineEditor.repeat')}
        options={REPEAT_TYPES.map((value) => ({ value, label: t(`routineEditor.${value}`) }))}
        value={repeatType.value}
        onChange={repeatType.onChange}
      />
      {repeatType.value === 'weekdays' && (
        <>
          <Row style={styles.weekdays}>{WEEKDAYS_FROM_MONDAY.map(renderWeekday)}</Row>
          <FieldError message={fieldState.error?.message} />
        </>
      )}
      {hasHistory && (
        <Text variant="caption" isMuted>
          {t('routineEditor.scheduleHint')}
        </Text>
      )}
    </FormSection>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // The row extends into the screen margin, so that the outer circles align with the other fields.
  weekdays: {
    alignSelf: 'center',
    width: '102%',
    minWidth: WEEKDAYS_FROM_MONDAY.length * MIN_TOUCH_SIZE,
    paddingTop: SPACING.xs,
  },
  weekday: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  circle: {
    width: '85%',
    maxWidth: MIN_TOUCH_SIZE,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.accent },
}));
