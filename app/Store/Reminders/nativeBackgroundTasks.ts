import { toReminderResponse } from '@Services/Reminders/nativeResponses';
import type { Services } from '@Services/services';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { getRuntime } from '../runtime';

// The system stores the task names across app updates.
const REPLAN_TASK_NAME = 'replan-reminders';
const RESPONSE_TASK_NAME = 'handle-reminder-response';
const REPLAN_INTERVAL_MINUTES = 6 * 60;

function defineReplanTask(services: Services): void {
  defineTask(REPLAN_TASK_NAME, async () => {
    try {
      await (await getRuntime(services)).reminders.refresh();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      services.reportError(error);
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });
  BackgroundTask.registerTaskAsync(REPLAN_TASK_NAME, {
    minimumInterval: REPLAN_INTERVAL_MINUTES,
  }).catch(services.reportError);
}

function defineResponseTask(services: Services): void {
  defineTask<Notifications.NotificationTaskPayload>(RESPONSE_TASK_NAME, async ({ data }) => {
    if (!('actionIdentifier' in data)) return;
    await (await getRuntime(services)).reminders.handleResponse(toReminderResponse(data));
  });
  Notifications.registerTaskAsync(RESPONSE_TASK_NAME).catch(services.reportError);
}

/** Call it at module scope of the entry point: the system can start the app without an interface. */
export function defineBackgroundTasks(services: Services): void {
  defineReplanTask(services);
  if (Platform.OS === 'android') defineResponseTask(services);
}
