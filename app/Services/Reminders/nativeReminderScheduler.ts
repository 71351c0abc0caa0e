import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { openSettings } from 'react-native-permissions';

import type { Clock } from '../Device/deviceServices';
import {
  CHANNEL_ID,
  enableForegroundNotifications,
  getNotificationPermission,
  isDeliveryExact,
  registerChannelAndCategories,
  requestNotificationPermission,
} from './nativeNotificationSetup';
import { subscribeToResponses } from './nativeResponses';
import type { ReminderRequest, ReminderScheduler } from './reminderServices';

/** iOS retains 64 pending requests, and Android throws at 500 alarms. */
const MAX_NOTIFICATION_COUNT = Platform.OS === 'ios' ? 60 : 400;
/** iOS rejects a trigger whose time has passed when the request reaches it. */
const MIN_LEAD_TIME_MS = 5000;
/** Android may deliver an inexact alarm this late. */
const MAX_DELIVERY_DELAY_MS = 3_600_000;

interface PendingRequest {
  fireAtMs: number;
  /** Null for a request from an earlier process. */
  fingerprint: string | null;
}

/**
 * Android lists requests from its preferences, also when a force stop has removed their alarms.
 * They get no fingerprint, so that each one is scheduled again.
 */
async function loadPendingRequests(): Promise<Map<string, PendingRequest>> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return new Map(
    requests.map(({ identifier, content }) => [
      identifier,
      { fireAtMs: Number(content.data?.fireAtMs ?? 0), fingerprint: null },
    ]),
  );
}

async function scheduleRequest({ id, fireAt, title, body, category }: ReminderRequest) {
  const fireAtMs = Date.parse(fireAt);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      // iOS lists a date trigger as a relative interval, from which the time cannot be recovered.
      data: { fireAtMs },
      ...(category && { categoryIdentifier: category }),
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAtMs,
      channelId: CHANNEL_ID,
    },
  });
}

/** Remembers what it has scheduled, so that a small change to the plan costs few native calls. */
export function createNativeReminderScheduler(clock: Clock): ReminderScheduler {
  let cachedRequests: Map<string, PendingRequest> | undefined;
  const getPendingRequests = async () => (cachedRequests ??= await loadPendingRequests());
  const getLeadTimeMs = (fireAtMs: number) => fireAtMs - clock.getNow().getTime();

  async function cancelRequest(id: string) {
    await Notifications.cancelScheduledNotificationAsync(id);
    cachedRequests?.delete(id);
  }

  function isAwaitingDelivery({ fireAtMs }: PendingRequest): boolean {
    const leadTimeMs = getLeadTimeMs(fireAtMs);
    return leadTimeMs <= 0 && leadTimeMs > -MAX_DELIVERY_DELAY_MS;
  }

  async function updateRequest(request: ReminderRequest, isExact: boolean) {
    const pendingRequests = await getPendingRequests();
    const pending = pendingRequests.get(request.id);
    // An alarm stays inexact after exact alarms are allowed, until it is scheduled again.
    const fingerprint = JSON.stringify([request, isExact]);
    if (pending?.fingerprint === fingerprint) return;

    const fireAtMs = Date.parse(request.fireAt);
    if (getLeadTimeMs(fireAtMs) >= MIN_LEAD_TIME_MS) {
      await scheduleRequest(request);
      pendingRequests.set(request.id, { fireAtMs, fingerprint });
    } else if (pending && pending.fireAtMs !== fireAtMs) {
      await cancelRequest(request.id);
    }
  }

  enableForegroundNotifications();

  return {
    maxNotificationCount: MAX_NOTIFICATION_COUNT,
    setLabels: registerChannelAndCategories,
    getPermission: getNotificationPermission,
    requestPermission: requestNotificationPermission,
    openSettings,
    subscribe: subscribeToResponses,

    async schedule(requests) {
      const isExact = await isDeliveryExact();
      const requestedIds = new Set(requests.map(({ id }) => id));
      const errors: unknown[] = [];
      const collectError = (error: unknown) => errors.push(error);

      // Canceling comes first, so that the platform's limit is never exceeded.
      for (const [id, pending] of await getPendingRequests()) {
        if (!requestedIds.has(id) && !isAwaitingDelivery(pending)) {
          await cancelRequest(id).catch(collectError);
        }
      }
      for (const request of requests) {
        await updateRequest(request, isExact).catch(collectError);
      }
      if (errors.length > 0) {
        throw new Error(`${errors.length} notification requests failed`, { cause: errors[0] });
      }
    },

    async cancelAll() {
      cachedRequests = undefined;
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    async listDueIds() {
      const presented = await Notifications.getPresentedNotificationsAsync();
      const ids = new Set(presented.map(({ request }) => request.identifier));
      for (const [id, pending] of await getPendingRequests()) {
        if (isAwaitingDelivery(pending)) ids.add(id);
      }
      return [...ids];
    },

    async dismiss(ids) {
      for (const id of ids) {
        await cancelRequest(id);
        await Notifications.dismissNotificationAsync(id);
      }
    },
  };
}
