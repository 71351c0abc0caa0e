import type { PropsWithChildren } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 14;
const SWIPE_DISTANCE = 56;
/** The velocity counts as the distance that it covers in this time. */
const PROJECTION_SECONDS = 0.1;
/** The content has faded out at this distance, and new content enters from it. */
const FADE_DISTANCE = 220;

interface SwipeAreaProps {
  /** `offset` is 1 for a swipe to the left and -1 for a swipe to the right. */
  onSwipe: (offset: number) => void;
}

/** Follows a horizontal drag, and leaves a vertical one to the scroll view. */
export function SwipeArea({ onSwipe, children }: PropsWithChildren<SwipeAreaProps>) {
  const translateX = useSharedValue(0);

  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      translateX.set(translationX);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      if (isCompleted && Math.abs(distance) >= SWIPE_DISTANCE) {
        const offset = -Math.sign(distance);
        translateX.set(offset * FADE_DISTANCE);
        scheduleOnRN(onSwipe, offset);
      }
      translateX.set(withTiming(0));
    });

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(translateX.get()) / FADE_DISTANCE),
    transform: [{ translateX: translateX.get() }],
  }));

  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
