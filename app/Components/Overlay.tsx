import { TopOverlayIdContext, useOverlayApi } from '@Contexts/OverlayContext';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, use, useEffect, useId } from 'react';
import { BackHandler, Keyboard, StyleSheet } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

interface OverlayProps {
  /** Names the dialog for screen readers. */
  label: string;
  /** Called for Android Back while this overlay is on top. */
  onRequestClose: () => void;
}

/** A modal layer over the screen and the tab bar, visible while it is mounted. */
export function Overlay({ label, onRequestClose, children }: PropsWithChildren<OverlayProps>) {
  const overlayId = useId();
  const overlayApi = useOverlayApi();
  const isOnTop = use(TopOverlayIdContext) === overlayId;
  const isFocused = useIsFocused();

  useEffect(() => overlayApi.register(overlayId), [overlayApi, overlayId]);

  // An open keyboard would cover the overlay and keep typing into the field behind it.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  useEffect(() => {
    if (!isOnTop || !isFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onRequestClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOnTop, isFocused, onRequestClose]);

  return (
    <Portal>
      <Animated.View
        key={overlayId}
        role="dialog"
        aria-label={label}
        aria-hidden={!isOnTop}
        onAccessibilityEscape={onRequestClose}
        exiting={FadeOut.duration(150)}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Animated.View>
    </Portal>
  );
}
