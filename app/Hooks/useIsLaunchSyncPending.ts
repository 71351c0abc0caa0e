import { useRuntime } from '@Contexts/RuntimeProvider';
import { useStore } from 'zustand';

/** True while a signed-in, online device has not finished its first sync since launch or resume. */
export function useIsLaunchSyncPending(): boolean {
  return useStore(
    useRuntime().account.store,
    ({ isLaunchSyncPending, isOnline }) => isLaunchSyncPending && isOnline,
  );
}
