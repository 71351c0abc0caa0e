import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  type NotificationResponse,
} from 'expo-notifications';

import { DO_ACTIONS_OPEN_APP } from './nativeNotificationSetup';
import type { ReminderResponse } from './reminderServices';

/** Reads no `content.data`: Android passes it to a background task as an unparsed string. */
export function toReminderResponse(response: NotificationResponse): ReminderResponse {
  const { actionIdentifier, notification } = response;
  const notificationId = notification.request.identifier;
  const action =
    actionIdentifier === 'done' || actionIdentifier === 'snooze' ? actionIdentifier : 'open';
  return {
    responseId: `${notificationId}/${notification.date}/${action}`,
    notificationId,
    action,
    opensApp: action === 'open' || DO_ACTIONS_OPEN_APP,
  };
}

export function subscribeToResponses(listener: (response: ReminderResponse) => void): () => void {
  function forwardResponse(response: NotificationResponse) {
    clearLastNotificationResponse();
    listener(toReminderResponse(response));
  }
  const subscription = addNotificationResponseReceivedListener(forwardResponse);
  const launchResponse = getLastNotificationResponse();
  if (launchResponse) forwardResponse(launchResponse);
  return () => subscription.remove();
}
