import { RADIUS, SPACING } from '@Constants/theme';
import { createStyleHook, useTheme } from '@Contexts/ThemeProvider';
import { useDateLabels } from '@Hooks/useDateLabels';
import { useFormatter } from '@Hooks/useFormatter';

import { useDateTimePicker } from './DateTimePicker';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerFieldProps {
  /** Names the field for screen readers, and titles the picker. */
  label: string;
  mode: 'date' | 'time';
  value: string;
  /** Muted text at the right edge. */
  detail?: string;
  onChange: (value: string) => void;
}

/** A date or a time inside a `ListGroup`. Pressing it opens the platform's picker. */
export function PickerField({ label, mode, value, detail, onChange }: PickerFieldProps) {
  const { colors } = useTheme();
  const { formatTime, formatList } = useFormatter();
  const { getDateLabel } = useDateLabels();
  const { openPicker, pickerSheet } = useDateTimePicker();
  const styles = useStyles();
  const valueLabel = mode === 'date' ? getDateLabel(value) : formatTime(value);
  return (
    <>
      <Touchable
        aria-label={label}
        accessibilityValue={{ text: formatList(detail ? [valueLabel, detail] : [valueLabel]) }}
        style={styles.field}
        onPress={() => openPicker({ title: label, mode, value, onPick: onChange })}
      >
        <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} color={colors.accent} />
        <Row flex={1} justify="space-between" isWrapping style={styles.labels}>
          <Text variant={mode === 'date' ? 'row' : 'section'}>{valueLabel}</Text>
          {detail !== undefined && (
            <Text variant="caption" isMuted>
              {detail}
            </Text>
          )}
        </Row>
      </Touchable>
      {pickerSheet}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 48,
    marginBottom: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surfaceMuted,
  },
  labels: { columnGap: SPACING.md },
}));
