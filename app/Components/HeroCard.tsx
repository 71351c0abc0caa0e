import { RADIUS, SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type ViewProps } from 'react-native';

import { CornerCircles } from './CornerCircles';

export function HeroGradient(props: ViewProps) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      {...props}
    />
  );
}

/** A card on the theme's gradient. Its content uses `colors.onHero`. */
export function HeroCard({ style, children, ...viewProps }: ViewProps) {
  const { colors } = useTheme();
  return (
    <HeroGradient style={[styles.card, style]} {...viewProps}>
      <CornerCircles color={colors.heroDecoration} />
      {children}
    </HeroGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADIUS.largeCard, overflow: 'hidden' },
});
