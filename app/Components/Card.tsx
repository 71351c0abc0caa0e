import { RADIUS, SPACING } from '@Constants/theme';
import { createStyleHook } from '@Contexts/ThemeProvider';
import { View, type ViewProps } from 'react-native';

/** The card surface, for a component that needs it on something other than a `View`. */
export const useCardStyles = createStyleHook(({ colors }) => ({
  card: {
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  large: { padding: SPACING.lg, borderRadius: RADIUS.largeCard },
}));

export function Card({ isLarge, style, ...viewProps }: ViewProps & { isLarge?: boolean }) {
  const styles = useCardStyles();
  return <View style={[styles.card, isLarge && styles.large, style]} {...viewProps} />;
}
