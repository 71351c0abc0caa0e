import { deleteSnoozes } from '@Database/snoozeRepository';
import { parseReminderId } from '@Domain/reminderId';
import { SNOOZE_MINUTES } from '@Domain/reminders';
import type { ReminderResponse } from '@Services/Reminders/reminderServices';
import type { Language } from '@Types/settings';
import pLimit from 'p-limit';

import { reportActionFailure } from '../actionFailure';
import type { CoreRuntime } from '../coreRuntime';
import { applyReminderPlan } from './applyReminderPlan';
import { applyReminderAction, getReminderDestination } from './reminderResponses';
import { createReminderStore, type ReminderStore } from './reminderStore';
import { subscribeToPlanInputs } from './reminderTriggers';

/** Only `cancelAll` rejects. The other methods report their errors, and the next replan retries. */
export interface ReminderController {
  store: ReminderStore;
  /** Subscribes to every trigger until the returned function is called. */
  start(): () => void;
  /** Reads the permission, then makes the device's notifications match the database. */
  refresh(): Promise<void>;
  /** Shows the system prompt if it can still be shown. Call it after saving a reminder. */
  requestPermissionIfNeeded(): Promise<void>;
  /** Shows the system prompt or else the page of the system settings that lifts the restriction. */
  resolveRestriction(): Promise<void>;
  /** A repeated delivery of the same response resolves with the first one. */
  handleResponse(response: ReminderResponse): Promise<void>;
  /** Removes every pending and delivered notification, and every snooze. */
  cancelAll(): Promise<void>;
}

export function createReminderController(core: CoreRuntime): ReminderController {
  const { services, database, i18n, settingsStore, interfaceStore } = core;
  const { reminderScheduler: scheduler, reportError } = services;
  const store = createReminderStore();
  const enqueue = pLimit(1);
  const handlingByResponseId = new Map<string, Promise<void>>();
  let queuedReplan: Promise<void> | null = null;
  let labelLanguage: Language | null = null;

  async function updateLabels() {
    const { activeLanguage } = settingsStore.getState();
    if (activeLanguage === labelLanguage) return;
    const t = i18n.getFixedT(activeLanguage);
    await scheduler.setLabels({
      channel: t('reminders.notification.channel'),
      done: t('reminders.notification.done'),
      snooze: t('reminders.notification.snooze', { minutes: SNOOZE_MINUTES }),
    });
    labelLanguage = activeLanguage;
  }

  async function updatePermission() {
    store.setState({ permission: await scheduler.getPermission() });
  }

  /** Calls made before the queued run starts share it. */
  function replanReminders(): Promise<void> {
    queuedReplan ??= enqueue(async () => {
      queuedReplan = null;
      await updateLabels().catch(reportError);
      if (store.getState().permission === null) await updatePermission();
      await applyReminderPlan(core, store);
    }).catch(reportError);
    return queuedReplan;
  }

  async function refresh() {
    await updatePermission().catch(reportError);
    await replanReminders();
  }

  async function requestPermissionIfNeeded() {
    try {
      if ((await scheduler.getPermission()) !== 'undetermined') return;
      // Android shows the prompt only after a channel exists.
      await enqueue(updateLabels);
      await scheduler.requestPermission();
      await refresh();
    } catch (error) {
      reportError(error);
    }
  }

  async function applyResponse({ notificationId, action, opensApp }: ReminderResponse) {
    const source = parseReminderId(notificationId);
    if (!source) return;
    if (action === 'open') {
      store.setState({ destination: await getReminderDestination(core, source) });
      return;
    }
    await enqueue(async () => {
      const message = await applyReminderAction(core, action, source);
      if (message && opensApp) interfaceStore.setState({ toast: { kind: 'success', message } });
      // Android leaves a notification in place after one of its buttons is pressed.
      await scheduler.dismiss([notificationId]).catch(reportError);
    });
    await refresh();
  }

  function handleResponse(response: ReminderResponse): Promise<void> {
    const handling =
      handlingByResponseId.get(response.responseId) ??
      applyResponse(response).catch((error: unknown) => {
        reportActionFailure(core, error);
        // The same button must work on a second press.
        handlingByResponseId.delete(response.responseId);
      });
    handlingByResponseId.set(response.responseId, handling);
    return handling;
  }

  return {
    store,
    refresh,
    requestPermissionIfNeeded,
    handleResponse,

    start() {
      const unsubscribeFunctions = [
        scheduler.subscribe((response) => void handleResponse(response)),
        subscribeToPlanInputs(core, () => void replanReminders()),
        services.lifecycle.subscribe((event) => {
          if (event === 'foreground') void refresh();
        }),
      ];
      void refresh();
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },

    resolveRestriction() {
      const { permission } = store.getState();
      if (permission === 'undetermined') return requestPermissionIfNeeded();
      const page = permission === 'inexact' ? 'alarms' : 'notifications';
      return scheduler.openSettings(page).catch((error: unknown) => {
        reportError(error);
        const message = i18n.t('reminders.openSettingsFailed');
        interfaceStore.setState({ toast: { kind: 'error', message } });
      });
    },

    cancelAll: () =>
      enqueue(async () => {
        await scheduler.cancelAll();
        await database.write((transaction) => deleteSnoozes(transaction));
      }),
  };
}
