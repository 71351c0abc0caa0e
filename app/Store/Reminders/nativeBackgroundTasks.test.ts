import { createFakeServices } from '@Test/fakes/fakeServices';
import { createRoutine } from '@Test/support/factories';
import { silenceErrorReports } from '@Test/support/faults';
import type * as NotificationMocks from '@Test/support/notificationMocks';
import { createNativeResponse } from '@Test/support/notificationMocks';
import { createTestRuntime, readRows } from '@Test/support/testRuntime';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { defineBackgroundTasks } from './nativeBackgroundTasks';

jest.mock('expo-notifications', () =>
  jest
    .requireActual<typeof NotificationMocks>('@Test/support/notificationMocks')
    .createNotificationsMock(),
);
jest.mock('expo-background-task', () => ({
  ...jest.requireActual<object>('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: jest.fn(() => Promise.resolve()),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-permissions', () => ({}));

const routine = createRoutine({ reminderTime: '09:00' });

/** Runs the task that was last passed to `registerTask`, as the system does. */
function runTask(registerTask: (taskName: string) => Promise<unknown>, data: unknown = null) {
  const [taskName = ''] = jest.mocked(registerTask).mock.lastCall ?? [];
  const executor = new Map(jest.mocked(defineTask).mock.calls).get(taskName);
  if (!executor) throw new Error(`taskName "${taskName}" is not defined`);
  return executor({ data, error: null, executionInfo: { eventId: '1', taskName } });
}

/** Starts a process without an interface on a device that has `routine`. */
async function startHeadlessProcess() {
  const runtime = await createTestRuntime({ routines: [routine] });
  defineBackgroundTasks({ ...runtime.services });
  return runtime;
}

it('replans without an interface', async () => {
  const { services } = await startHeadlessProcess();

  const result: unknown = await runTask(BackgroundTask.registerTaskAsync);

  expect(result).toBe(BackgroundTask.BackgroundTaskResult.Success);
  expect(services.reminderScheduler.pendingRequests).toHaveLength(15);
});

it('fails the replan task when the database cannot be opened', async () => {
  const services = createFakeServices();
  silenceErrorReports(services);
  services.openSqlite.mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
  defineBackgroundTasks(services);

  const result: unknown = await runTask(BackgroundTask.registerTaskAsync);

  expect(result).toBe(BackgroundTask.BackgroundTaskResult.Failed);
});

if (Platform.OS === 'android') {
  it('applies Done and replans before the response task ends', async () => {
    const runtime = await startHeadlessProcess();
    const response = createNativeResponse(`routine:${routine.id}:2027-03-01`, 'done');

    await runTask(Notifications.registerTaskAsync, response);

    expect(runtime.services.reminderScheduler.pendingRequests).toHaveLength(14);
    expect(await readRows(runtime, 'occurrences')).toMatchObject([{ status: 'done' }]);
  });
} else {
  it('registers no response task', async () => {
    await startHeadlessProcess();

    expect(Notifications.registerTaskAsync).not.toHaveBeenCalled();
  });
}
