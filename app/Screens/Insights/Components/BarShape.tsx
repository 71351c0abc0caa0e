import { useTheme } from '@Contexts/ThemeProvider';
import { useEffect } from 'react';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { G, Rect } from 'react-native-svg';

export const BAR_HEIGHT = 104;
const MAX_RADIUS = 8;

const AnimatedRect = Animated.createAnimatedComponent(Rect);

interface BarShapeProps {
  x: number;
  width: number;
  /** Null, for a zero denominator, gives a fainter track than 0 does. */
  rate: number | null;
  isDimmed: boolean;
}

export function BarShape({ x, width, rate, isDimmed }: BarShapeProps) {
  const { colors } = useTheme();
  const height = useSharedValue(0);
  useEffect(() => {
    height.set(withTiming((rate ?? 0) * BAR_HEIGHT, { duration: 400 }));
  }, [height, rate]);
  const fillProps = useAnimatedProps(() => ({
    y: BAR_HEIGHT - height.get(),
    height: height.get(),
  }));

  const shape = { x, width, rx: Math.min(MAX_RADIUS, width / 2.5) };
  return (
    <G opacity={isDimmed ? 0.35 : 1}>
      <Rect
        {...shape}
        height={BAR_HEIGHT}
        fill={colors.surfaceMuted}
        fillOpacity={rate === null ? 0.45 : 1}
      />
      <AnimatedRect {...shape} animatedProps={fillProps} fill={colors.accent} />
    </G>
  );
}
