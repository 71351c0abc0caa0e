import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getMaxOffset, getZoomedOffset, type Point, type Size } from '../zoomGeometry';

const MAX_SCALE = 5;
/** Below this the photo looks unzoomed, and the gestures treat it so. */
const MIN_ZOOMED_SCALE = 1.1;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 12;
const CLOSE_DISTANCE = 120;
const CLOSE_VELOCITY = 900;
const FADE_DISTANCE = 400;

interface ZoomOptions {
  viewport: Size;
  /** The photo's size at scale 1. */
  fitted: Size;
  onTap: () => void;
  onClose: () => void;
}

/** Pinch and double tap zoom. A drag pans a zoomed photo, and otherwise closes the viewer. */
export function useZoomGestures({ viewport, fitted, onTap, onClose }: ZoomOptions) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const closeOffset = useSharedValue(0);
  /** A drag that was part of a pinch must not close the viewer. */
  const isClosingDrag = useSharedValue(false);

  function setTransform({ x, y }: Point, targetScale: number, isAnimated: boolean) {
    'worklet';
    const max = getMaxOffset(fitted, viewport, targetScale);
    const applyTransition = (value: number) => (isAnimated ? withTiming(value) : value);
    scale.set(applyTransition(targetScale));
    offsetX.set(applyTransition(clamp(x, -max.x, max.x)));
    offsetY.set(applyTransition(clamp(y, -max.y, max.y)));
  }

  function zoomAtPoint({ x, y }: Point, targetScale: number, isAnimated: boolean) {
    'worklet';
    const focus = { x: x - viewport.width / 2, y: y - viewport.height / 2 };
    const offset = { x: offsetX.get(), y: offsetY.get() };
    setTransform(
      getZoomedOffset(offset, focus, targetScale / scale.get()),
      targetScale,
      isAnimated,
    );
  }

  const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) => {
    isClosingDrag.set(false);
    zoomAtPoint({ x: focalX, y: focalY }, clamp(scale.get() * scaleChange, 1, MAX_SCALE), false);
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(({ numberOfPointers }) => {
      isClosingDrag.set(numberOfPointers === 1 && scale.get() < MIN_ZOOMED_SCALE);
    })
    .onChange(({ changeX, changeY, translationY }) => {
      closeOffset.set(isClosingDrag.get() ? translationY : 0);
      setTransform({ x: offsetX.get() + changeX, y: offsetY.get() + changeY }, scale.get(), false);
    })
    .onEnd(({ translationY, velocityX, velocityY }, isCompleted) => {
      const isFarOrFast =
        Math.abs(translationY) > CLOSE_DISTANCE || Math.abs(velocityY) > CLOSE_VELOCITY;
      if (isCompleted && isClosingDrag.get() && isFarOrFast) {
        scheduleOnRN(onClose);
        return;
      }
      const max = getMaxOffset(fitted, viewport, scale.get());
      closeOffset.set(withTiming(0));
      if (max.x > 0) offsetX.set(withDecay({ velocity: velocityX, clamp: [-max.x, max.x] }));
      if (max.y > 0) offsetY.set(withDecay({ velocity: velocityY, clamp: [-max.y, max.y] }));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      zoomAtPoint({ x, y }, scale.get() < MIN_ZOOMED_SCALE ? DOUBLE_TAP_SCALE : 1, true);
    });

  const singleTap = Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(() => {
      scheduleOnRN(onTap);
    });

  const photoStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() + closeOffset.get() },
      { scale: scale.get() },
    ],
  }));
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(closeOffset.get()) / FADE_DISTANCE),
  }));

  const gesture = Gesture.Race(
    Gesture.Simultaneous(pinch, pan),
    Gesture.Exclusive(doubleTap, singleTap),
  );
  return { gesture, photoStyle, fadeStyle };
}
