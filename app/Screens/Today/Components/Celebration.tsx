import { Icon } from '@Components/Icon';
import { useTheme } from '@Contexts/ThemeProvider';
import { CATEGORY_COLORS } from '@Types/entities';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 1600;
const PARTICLE_COUNT = 24;
const FALL_DISTANCE = 160;
/** Successive multiples of this angle spread evenly around a circle. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

const PARTICLES = Array.from({ length: PARTICLE_COUNT }, (_, index) => {
  const distance = 50 + 150 * Math.sqrt(index / PARTICLE_COUNT);
  return {
    x: Math.cos(index * GOLDEN_ANGLE) * distance,
    y: Math.sin(index * GOLDEN_ANGLE) * distance,
    size: 16 + (index % 4) * 4,
    tint: CATEGORY_COLORS[index % CATEGORY_COLORS.length] ?? 'green',
  };
});

interface ParticleProps {
  particle: (typeof PARTICLES)[number];
  progress: SharedValue<number>;
}

function Particle({ particle: { x, y, size, tint }, progress }: ParticleProps) {
  const { tints } = useTheme();
  const animatedStyle = useAnimatedStyle(() => {
    const elapsed = progress.get();
    const spread = 1 - (1 - elapsed) ** 4;
    return {
      opacity: interpolate(elapsed, [0, 0.05, 0.65, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: x * spread },
        { translateY: y * spread + FALL_DISTANCE * elapsed ** 2 },
        { rotate: `${y + x * 2 * elapsed}deg` },
      ],
    };
  });
  return (
    <Animated.View style={[styles.particle, animatedStyle]}>
      <Icon name="leaf" size={size} color={tints[tint].solid} />
    </Animated.View>
  );
}

/** A burst of leaves over the screen. With reduced motion it is only announced. */
export function Celebration({ onFinish }: { onFinish: () => void }) {
  const { t } = useTranslation();
  const progress = useSharedValue(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(t('today.progress.allDone'));
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
    const timer = setTimeout(onFinish, DURATION_MS);
    return () => clearTimeout(timer);
  }, [progress, onFinish, t]);

  if (isMotionReduced) return null;
  return (
    <View testID="celebration" style={[StyleSheet.absoluteFill, styles.layer]}>
      {PARTICLES.map((particle, index) => (
        <Particle key={index} particle={particle} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: 'hidden', pointerEvents: 'none' },
  particle: { position: 'absolute', top: '32%', left: '48%' },
});
