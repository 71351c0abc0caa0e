import { useTheme } from '@Contexts/ThemeProvider';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Circle } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { Column } from './Layout';

interface ProgressRingProps {
  /** 0 to 1. */
  progress: number;
  size: number;
  thickness?: number;
  color?: string;
  trackColor?: string;
  isAnimated?: boolean;
}

/** Decorative: the parent gives screen readers the figures. */
export function ProgressRing(props: PropsWithChildren<ProgressRingProps>) {
  const { progress, size, thickness = 3, color, trackColor, isAnimated = false, children } = props;
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  return (
    <Column align="center" justify="center" style={{ width: size, height: size }}>
      <Column aria-hidden style={StyleSheet.absoluteFill}>
        <Circle
          progress={progress}
          size={size}
          thickness={thickness}
          borderWidth={0}
          strokeCap={progress > 0 ? 'round' : 'butt'}
          color={color ?? colors.accent}
          unfilledColor={trackColor ?? colors.border}
          animated={isAnimated && !isMotionReduced}
        />
      </Column>
      {children}
    </Column>
  );
}
