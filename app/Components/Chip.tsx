import type { IconName } from '@Constants/icons';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, type TintName } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  icon?: IconName;
  /** Without it the chip is neutral, and takes the accent color when selected. */
  tint?: TintName;
  /** Pass it with `role="radio"` or `role="checkbox"`. */
  isSelected?: boolean;
}

export function Chip({ label, icon, tint, isSelected, style, ...props }: ChipProps) {
  const { colors, tints } = useTheme();
  const { solid, soft } = tint ? tints[tint] : { solid: colors.text, soft: colors.surfaceMuted };
  const selectedBackground = tint ? solid : colors.accent;
  const foreground = isSelected ? colors.surface : solid;
  const visibleIcon = isSelected ? 'checkmark' : icon;
  return (
    <Touchable
      aria-checked={isSelected}
      style={[styles.chip, { backgroundColor: isSelected ? selectedBackground : soft }, style]}
      {...props}
    >
      {visibleIcon && <Icon name={visibleIcon} size={16} color={foreground} />}
      <Text variant="label" weight="600" color={foreground} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
  },
});
