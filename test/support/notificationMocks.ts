import { PermissionStatus } from 'expo';
import type * as Notifications from 'expo-notifications';

/**
 * The package root needs native modules that jest-expo lacks, so only its enums are loaded.
 *
 * @public Tests load it with `jest.requireActual`, which knip does not follow.
 */
export function createNotificationsMock() {
  const mockResolved = (value?: unknown) => jest.fn(() => Promise.resolve(value));
  return {
    ...jest.requireActual<object>('expo-notifications/build/Notifications.types'),
    ...jest.requireActual<object>('expo-notifications/build/NotificationChannelManager.types'),
    __esModule: true,
    PermissionStatus,
    DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
    cancelAllScheduledNotificationsAsync: mockResolved(),
    cancelScheduledNotificationAsync: mockResolved(),
    clearLastNotificationResponse: jest.fn(),
    dismissAllNotificationsAsync: mockResolved(),
    dismissNotificationAsync: mockResolved(),
    getAllScheduledNotificationsAsync: mockResolved([]),
    getLastNotificationResponse: jest.fn(() => null),
    getNotificationChannelAsync: mockResolved(null),
    getPermissionsAsync: mockResolved(),
    getPresentedNotificationsAsync: mockResolved([]),
    registerTaskAsync: mockResolved(null),
    requestPermissionsAsync: mockResolved(),
    scheduleNotificationAsync: mockResolved(),
    setNotificationCategoryAsync: mockResolved(),
    setNotificationChannelAsync: mockResolved(),
    setNotificationHandler: jest.fn(),
  };
}

export function createNativeRequest(
  identifier: string,
  data: Record<string, unknown> = {},
): Notifications.NotificationRequest {
  const text = { title: null, subtitle: null, body: null };
  return {
    identifier,
    content: { ...text, data, categoryIdentifier: null, sound: null },
    trigger: null,
  };
}

export function createNativeResponse(
  identifier: string,
  actionIdentifier: string,
): Notifications.NotificationResponse {
  return { actionIdentifier, notification: { date: 1, request: createNativeRequest(identifier) } };
}
