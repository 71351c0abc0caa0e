import type { ReminderPermission } from '@Types/reminders';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { canScheduleExactAlarms } from 'react-native-permissions';

import { CATEGORY_ACTIONS, type ReminderLabels } from './reminderServices';

export const CHANNEL_ID = 'reminders';

/** iOS starts no task for a button of a local notification, so the button must open the app. */
export const DO_ACTIONS_OPEN_APP = Platform.OS === 'ios';

/** Without a handler, a notification that fires while the app is open is not shown. */
export function enableForegroundNotifications(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

export async function registerChannelAndCategories(labels: ReminderLabels): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: labels.channel,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  for (const [category, actions] of Object.entries(CATEGORY_ACTIONS)) {
    await Notifications.setNotificationCategoryAsync(
      category,
      actions.map((action) => ({
        identifier: action,
        buttonTitle: labels[action],
        options: { opensAppToForeground: DO_ACTIONS_OPEN_APP },
      })),
    );
  }
}

export async function isDeliveryExact(): Promise<boolean> {
  return Platform.OS !== 'android' || canScheduleExactAlarms();
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

export async function getNotificationPermission(): Promise<ReminderPermission> {
  const { granted, status, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android 13+ reports the status `denied` before the first prompt too.
  if (!granted) return canAskAgain ? 'undetermined' : 'denied';
  // Android reports `granted` with the status `denied` when the app's notifications are disabled.
  if (status === Notifications.PermissionStatus.DENIED || (await isChannelBlocked())) {
    return 'denied';
  }
  return (await isDeliveryExact()) ? 'granted' : 'inexact';
}

export async function requestNotificationPermission(): Promise<void> {
  await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
}
