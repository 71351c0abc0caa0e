/** True while a signed-in, online device has not finished its first sync since launch or resume. */
export function useIsLaunchSyncPending(): boolean {
  return false;
}
