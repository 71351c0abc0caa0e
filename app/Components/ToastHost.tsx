import type { IconName } from '@Constants/icons';
import { RADIUS, SPACING } from '@Constants/theme';
import { useRuntime } from '@Contexts/RuntimeProvider';
import { createStyleHook, useTheme } from '@Contexts/ThemeProvider';
import type { Toast } from '@Store/interfaceStore';
import { useCallback, useEffect, useRef } from 'react';
import { AccessibilityInfo, Pressable } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Icon } from './Icon';
import { Text } from './Text';

const DURATION_MS: Record<Toast['kind'], number> = { success: 2500, info: 5000, error: 5000 };

const ICONS: Record<Toast['kind'], IconName> = {
  success: 'checkmark-circle',
  info: 'information-circle',
  error: 'alert-circle',
};

/** Handles its own press: the library passes its touch handlers only as undeclared props. */
function ToastCard({ message }: MessageComponentProps) {
  const { interfaceStore } = useRuntime();
  const { colors } = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Pressable
      accessible={false}
      focusable={false}
      style={[styles.card, { marginTop: top + SPACING.sm }]}
      onPress={() => interfaceStore.setState({ toast: null })}
    >
      <Icon name={ICONS[message.type as Toast['kind']]} color={colors.background} />
      <Text role="alert" variant="label" color={colors.background}>
        {message.message}
      </Text>
    </Pressable>
  );
}

/** Mounted on the focused screen only, so a toast moves to the next screen when a modal closes. */
export function ToastHost() {
  const { interfaceStore } = useRuntime();
  const toast = useStore(interfaceStore, (state) => state.toast);
  const flashMessageRef = useRef<FlashMessage>(null);
  const isMotionReduced = useReducedMotion();

  const showCurrentToast = useCallback(() => {
    const current = interfaceStore.getState().toast;
    if (!current) return;
    // The library only passes `type` on to `ToastCard`, but its types lack the kind `error`.
    flashMessageRef.current?.showMessage({
      message: current.message,
      type: current.kind as 'info',
    });
  }, [interfaceStore]);

  useEffect(() => {
    if (!toast) {
      flashMessageRef.current?.hideMessage();
      return;
    }
    showCurrentToast();
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => interfaceStore.setState({ toast: null }),
      DURATION_MS[toast.kind],
    );
    return () => clearTimeout(timer);
  }, [toast, interfaceStore, showCurrentToast]);

  return (
    <FlashMessage
      ref={flashMessageRef}
      position="top"
      animated={!isMotionReduced}
      autoHide={false}
      canRegisterAsDefault={false}
      // The library clears its message when a hide animation ends, even one that a toast interrupts.
      onHide={showCurrentToast}
      MessageComponent={ToastCard}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    padding: 14,
    borderRadius: RADIUS.card,
    backgroundColor: colors.text,
  },
}));
