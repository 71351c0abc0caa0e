import { useRuntime } from '@Contexts/RuntimeProvider';
import { useIsLaunchSyncPending } from '@Hooks/useIsLaunchSyncPending';
import { useIsQuoteDue } from '@Hooks/useIsQuoteDue';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

function useIsInForeground(): boolean {
  const { lifecycle } = useRuntime().services;
  // iOS mounts the interface when it launches the app for a background task.
  const [isInForeground, setIsInForeground] = useState(AppState.currentState !== 'background');
  useEffect(
    () => lifecycle.subscribe((event) => setIsInForeground(event === 'foreground')),
    [lifecycle],
  );
  return isInForeground;
}

/** False while the user cannot see the card, or another device's answer may be about to arrive. */
export function useIsPromptAllowed(): boolean {
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isQuoteDue = useIsQuoteDue();
  const isLaunchSyncPending = useIsLaunchSyncPending();
  return isFocused && isInForeground && !isQuoteDue && !isLaunchSyncPending;
}
