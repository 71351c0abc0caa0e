import type { Clock } from '@Services/Device/deviceServices';
import {
  CATEGORY_ACTIONS,
  QUICK_ACTION_IDS,
  type QuickActions,
  type ReminderLabels,
  type ReminderRequest,
  type ReminderResponse,
  type ReminderScheduler,
  type ReminderServices,
} from '@Services/Reminders/reminderServices';
import type { ReminderPermission } from '@Types/reminders';

import { showNotificationCard } from './notificationCard';
import { getPreviewOption } from './previewOptions';

const POLL_INTERVAL_MS = 1000;
const PERMISSIONS = ['undetermined', 'denied', 'inexact', 'granted'] as const;

/**
 * Shows each reminder as a card on the page. The `notifications` option sets the permission, and
 * both the system prompt and the system settings grant it.
 */
function createBrowserReminderScheduler(clock: Clock): ReminderScheduler {
  const cardsById = new Map<string, HTMLElement>();
  const listeners = new Set<(response: ReminderResponse) => void>();
  let permission: ReminderPermission =
    PERMISSIONS.find((value) => value === getPreviewOption('notifications')) ?? 'granted';
  let labels: ReminderLabels | undefined;
  let pendingRequests: readonly ReminderRequest[] = [];

  function removeCard(id: string) {
    cardsById.get(id)?.remove();
    cardsById.delete(id);
  }

  function deliverRequest({ id, title, body, category }: ReminderRequest) {
    function emitResponse(action: ReminderResponse['action']) {
      removeCard(id);
      const responseId = crypto.randomUUID();
      listeners.forEach((listener) =>
        listener({ responseId, notificationId: id, action, opensApp: true }),
      );
    }
    const buttons = (category ? CATEGORY_ACTIONS[category] : []).map((action) => ({
      label: labels?.[action] ?? action,
      onPress: () => emitResponse(action),
    }));
    removeCard(id);
    const onOpen = () => emitResponse('open');
    const onClose = () => removeCard(id);
    cardsById.set(id, showNotificationCard({ title, body, buttons, onOpen, onClose }));
  }

  function deliverDueRequests() {
    const now = clock.getNow().toISOString();
    pendingRequests.filter(({ fireAt }) => fireAt <= now).forEach(deliverRequest);
    pendingRequests = pendingRequests.filter(({ fireAt }) => fireAt > now);
  }

  setInterval(deliverDueRequests, POLL_INTERVAL_MS);

  return {
    maxNotificationCount: 60,
    getPermission: async () => permission,
    listDueIds: async () => [...cardsById.keys()],
    dismiss: async (ids) => ids.forEach(removeCard),
    async setLabels(nextLabels) {
      labels = nextLabels;
    },
    async requestPermission() {
      permission = 'granted';
    },
    async openSettings() {
      permission = 'granted';
      // Returning from the system settings resumes the app.
      document.dispatchEvent(new Event('visibilitychange'));
    },
    async schedule(requests) {
      deliverDueRequests();
      pendingRequests = requests;
    },
    async cancelAll() {
      pendingRequests = [];
      [...cardsById.keys()].forEach(removeCard);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** A browser has no launcher, so the `quickAction` option names the action that starts the app. */
function createBrowserQuickActions(): QuickActions {
  return {
    setTitles: () => Promise.resolve(),
    subscribe(listener) {
      const id = QUICK_ACTION_IDS.find((value) => value === getPreviewOption('quickAction'));
      if (id) listener(id);
      return () => undefined;
    },
  };
}

export function createBrowserReminderServices(clock: Clock): ReminderServices {
  return {
    reminderScheduler: createBrowserReminderScheduler(clock),
    quickActions: createBrowserQuickActions(),
  };
}
