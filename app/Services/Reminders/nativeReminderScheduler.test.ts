import { FixedClock } from '@Test/fakes/fakeDeviceServices';
import type * as NotificationMocks from '@Test/support/notificationMocks';
import { createNativeRequest, createNativeResponse } from '@Test/support/notificationMocks';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { canScheduleExactAlarms } from 'react-native-permissions';

import { createNativeReminderScheduler } from './nativeReminderScheduler';
import type { ReminderRequest } from './reminderServices';

jest.mock('expo-notifications', () =>
  jest
    .requireActual<typeof NotificationMocks>('@Test/support/notificationMocks')
    .createNotificationsMock(),
);
jest.mock('react-native-permissions', () => ({
  canScheduleExactAlarms: jest.fn(() => Promise.resolve(true)),
  openSettings: jest.fn(),
}));

const api = jest.mocked(Notifications);
const isAndroid = Platform.OS === 'android';
const { DENIED, GRANTED } = Notifications.PermissionStatus;

function createRequest(id: string, time: string): ReminderRequest {
  const fireAt = `2027-03-01T${time}:00.000Z`;
  return { id, fireAt, title: 'Stretch', body: 'Body', category: 'routine' };
}

const first = createRequest('first', '08:00');
const second = createRequest('second', '09:00');
const third = createRequest('third', '10:00');

const listScheduledIds = () =>
  api.scheduleNotificationAsync.mock.calls.map(([{ identifier }]) => identifier);
const listCanceledIds = () => api.cancelScheduledNotificationAsync.mock.calls.flat();

/** A scheduler at 07:00 that has scheduled `requests`, with the recorded calls cleared. */
async function createScheduler(requests?: ReminderRequest[]) {
  const clock = new FixedClock('2027-03-01T07:00');
  const scheduler = createNativeReminderScheduler(clock);
  if (requests) await scheduler.schedule(requests);
  jest.clearAllMocks();
  return { clock, scheduler };
}

describe('schedule', () => {
  it('has the limit of the platform', async () => {
    const { scheduler } = await createScheduler();

    expect(scheduler.maxNotificationCount).toBe(isAndroid ? 400 : 60);
  });

  it('passes the identifier, a sound and a date trigger on the channel', async () => {
    const { scheduler } = await createScheduler();
    const fireAtMs = Date.parse(first.fireAt);

    await scheduler.schedule([first]);

    expect(api.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'first',
      content: {
        title: 'Stretch',
        body: 'Body',
        sound: true,
        categoryIdentifier: 'routine',
        data: { fireAtMs },
      },
      trigger: { type: 'date', date: fireAtMs, channelId: 'reminders' },
    });
  });

  it('schedules listed requests again on a cold start, and cancels obsolete ones', async () => {
    const { scheduler } = await createScheduler();
    api.getAllScheduledNotificationsAsync.mockResolvedValueOnce(
      [first, third].map(({ id, fireAt }) =>
        createNativeRequest(id, { fireAtMs: Date.parse(fireAt) }),
      ),
    );

    await scheduler.schedule([first, second]);

    expect(listScheduledIds()).toEqual(['first', 'second']);
    expect(listCanceledIds()).toEqual(['third']);
  });

  it('applies only the difference to the previous plan', async () => {
    const { scheduler } = await createScheduler([first, second, third]);

    await scheduler.schedule([second, { ...third, title: 'Renamed' }]);

    expect(listCanceledIds()).toEqual(['first']);
    expect(listScheduledIds()).toEqual(['third']);
    expect(api.getAllScheduledNotificationsAsync).not.toHaveBeenCalled();
  });

  it('schedules the rest when one request is rejected, and retries that one', async () => {
    const { scheduler } = await createScheduler();
    const cause = new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
    api.scheduleNotificationAsync.mockRejectedValueOnce(cause);

    await expect(scheduler.schedule([first, second, third])).rejects.toMatchObject({ cause });
    await scheduler.schedule([first, second, third]);

    expect(listScheduledIds()).toEqual(['first', 'second', 'third', 'first']);
  });

  it('skips a new request that is seconds away', async () => {
    const { clock, scheduler } = await createScheduler();
    clock.setNow('2027-03-01T07:59:58');

    await scheduler.schedule([first, second]);

    expect(listScheduledIds()).toEqual(['second']);
  });

  it('keeps a scheduled request that is seconds away', async () => {
    const { clock, scheduler } = await createScheduler([first]);
    clock.setNow('2027-03-01T07:59:58');

    await scheduler.schedule([{ ...first, title: 'Renamed' }]);

    expect([...listScheduledIds(), ...listCanceledIds()]).toEqual([]);
  });

  it('cancels the earlier time of a request that moves to seconds away', async () => {
    const { clock, scheduler } = await createScheduler([second]);
    clock.setNow('2027-03-01T07:59:58');

    await scheduler.schedule([{ ...second, fireAt: first.fireAt }]);

    expect(listCanceledIds()).toEqual(['second']);
  });

  it.each([
    ['08:30', []],
    ['09:01', ['first']],
  ])('at %s cancels %j of a request due at 08:00', async (time, expectedIds) => {
    const { clock, scheduler } = await createScheduler([first]);
    clock.setNow(`2027-03-01T${time}`);

    await scheduler.schedule([]);

    expect(listCanceledIds()).toEqual(expectedIds);
  });

  it('schedules everything again after cancelAll, which also dismisses', async () => {
    const { scheduler } = await createScheduler([first]);

    await scheduler.cancelAll();
    await scheduler.schedule([first]);

    expect(api.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
    expect(api.dismissAllNotificationsAsync).toHaveBeenCalled();
    expect(listScheduledIds()).toEqual(['first']);
  });
});

describe('due notifications', () => {
  it('lists those that are shown and those that are delayed', async () => {
    const { clock, scheduler } = await createScheduler([first, second]);
    clock.setNow('2027-03-01T08:30');
    api.getPresentedNotificationsAsync.mockResolvedValueOnce([
      { date: 1, request: createNativeRequest('shown') },
    ]);

    expect(await scheduler.listDueIds()).toEqual(['shown', 'first']);
  });

  it('both cancels and dismisses one', async () => {
    const { scheduler } = await createScheduler([first]);

    await scheduler.dismiss(['first']);

    expect(listCanceledIds()).toEqual(['first']);
    expect(api.dismissNotificationAsync).toHaveBeenCalledWith('first');
  });

  it('shows one that fires while the app is open', async () => {
    createNativeReminderScheduler(new FixedClock('2027-03-01T07:00'));
    const handler = api.setNotificationHandler.mock.lastCall?.[0];

    expect(
      await handler?.handleNotification({ date: 1, request: createNativeRequest('first') }),
    ).toMatchObject({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true });
  });
});

it('registers translated buttons, which open the app only on iOS', async () => {
  const { scheduler } = await createScheduler();
  const options = { opensAppToForeground: !isAndroid };
  const snooze = { identifier: 'snooze', buttonTitle: 'Posponer', options };

  await scheduler.setLabels({ channel: 'Recordatorios', done: 'Hecho', snooze: 'Posponer' });

  expect(api.setNotificationCategoryAsync.mock.calls).toEqual([
    ['routine', [{ identifier: 'done', buttonTitle: 'Hecho', options }, snooze]],
    ['event', [snooze]],
  ]);
  const channel = { name: 'Recordatorios', importance: Notifications.AndroidImportance.HIGH };
  expect(api.setNotificationChannelAsync.mock.calls).toEqual(
    isAndroid ? [['reminders', channel]] : [],
  );
});

describe('permission', () => {
  async function getPermission(overrides: Partial<Notifications.NotificationPermissionsStatus>) {
    const { scheduler } = await createScheduler();
    const granted = { status: GRANTED, granted: true, canAskAgain: true };
    api.getPermissionsAsync.mockResolvedValueOnce({ ...granted, expires: 'never', ...overrides });
    return scheduler.getPermission();
  }

  it.each([
    [{}, 'granted'],
    [{ status: DENIED, granted: false }, 'undetermined'],
    [{ status: DENIED, granted: false, canAskAgain: false }, 'denied'],
    [{ status: DENIED }, 'denied'],
  ])('maps %j to %s', async (overrides, expectedPermission) => {
    expect(await getPermission(overrides)).toBe(expectedPermission);
  });

  if (!isAndroid) {
    it('does not call canScheduleExactAlarms, which rejects on iOS', async () => {
      await getPermission({});

      expect(canScheduleExactAlarms).not.toHaveBeenCalled();
    });
    return;
  }

  it('is inexact without exact alarms', async () => {
    jest.mocked(canScheduleExactAlarms).mockResolvedValueOnce(false);

    expect(await getPermission({})).toBe('inexact');
  });

  it('is denied when the channel is blocked', async () => {
    const channel = { importance: Notifications.AndroidImportance.NONE };
    api.getNotificationChannelAsync.mockResolvedValueOnce(
      channel as Notifications.NotificationChannel,
    );

    expect(await getPermission({})).toBe('denied');
  });

  it('schedules inexact alarms again once exact alarms are allowed', async () => {
    jest.mocked(canScheduleExactAlarms).mockResolvedValueOnce(false);
    const { scheduler } = await createScheduler([first, second]);

    await scheduler.schedule([first, second]);

    expect(listScheduledIds()).toEqual(['first', 'second']);
  });
});

describe('subscribe', () => {
  it('forwards and clears the response that launched the app', async () => {
    const { scheduler } = await createScheduler();
    const listener = jest.fn();
    api.getLastNotificationResponse.mockReturnValueOnce(
      createNativeResponse('first', Notifications.DEFAULT_ACTION_IDENTIFIER),
    );

    scheduler.subscribe(listener);

    expect(listener.mock.calls).toMatchObject([[{ notificationId: 'first', action: 'open' }]]);
    expect(api.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('forwards a button press', async () => {
    const { scheduler } = await createScheduler();
    const listener = jest.fn();
    scheduler.subscribe(listener);

    const nativeListener = api.addNotificationResponseReceivedListener.mock.lastCall?.[0];
    nativeListener?.(createNativeResponse('first', 'done'));

    expect(listener.mock.calls).toMatchObject([[{ action: 'done', opensApp: !isAndroid }]]);
  });
});
