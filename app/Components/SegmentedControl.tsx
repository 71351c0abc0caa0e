import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@Constants/theme';
import { createStyleHook, useTheme } from '@Contexts/ThemeProvider';
import { BREAKPOINTS, useScaledWidth } from '@Hooks/useScaledWidth';

import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { label, options, value, onChange } = props;
  const { colors } = useTheme();
  const styles = useStyles();
  // Equal widths would break a long label in the middle of a word.
  const flexBasis = useScaledWidth() < BREAKPOINTS.veryNarrow ? 'auto' : 0;
  return (
    <Row role="radiogroup" aria-label={label} align="stretch" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { flexBasis }, isSelected && styles.selected]}
          >
            <Text
              variant="label"
              weight={isSelected ? '600' : '500'}
              color={isSelected ? colors.onAccent : colors.textMuted}
              maxFontSizeMultiplier={1.5}
              isCentered
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: { borderRadius: RADIUS.field + 2, backgroundColor: colors.surfaceMuted },
  // The border insets the highlight without shrinking the touch target.
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.xs,
    borderWidth: 3,
    borderRadius: RADIUS.field + 2,
    borderColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.accent },
}));
