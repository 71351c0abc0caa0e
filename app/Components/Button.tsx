import type { IconName } from '@Constants/icons';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, type Theme } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

function getVariantColors({ colors, tints }: Theme) {
  return {
    primary: { background: colors.accent, foreground: colors.onAccent },
    secondary: { background: colors.surfaceMuted, foreground: colors.text },
    soft: { background: colors.accentSoft, foreground: colors.accent },
    plain: { background: undefined, foreground: colors.accent },
    onHero: { background: colors.onHero, foreground: colors.heroEnd },
    danger: { background: tints.danger.solid, foreground: colors.surface },
    plainDanger: { background: undefined, foreground: tints.danger.solid },
  };
}

interface ButtonProps extends TouchableProps {
  label: string;
  variant?: keyof ReturnType<typeof getVariantColors>;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
}

export function Button(props: ButtonProps) {
  const { label, variant = 'primary', icon, isCompact, isBusy, style, ...touchableProps } = props;
  const { background, foreground } = getVariantColors(useTheme())[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: background }, style]}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={foreground} />
      ) : (
        icon && <Icon name={icon} size={18} color={foreground} />
      )}
      <Text variant={isCompact ? 'label' : 'row'} weight="600" color={foreground} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md, borderRadius: RADIUS.field },
});
