import type { Timestamp } from '@Types/entities';
import type { ReminderPermission, ReminderSource } from '@Types/reminders';

export type ReminderAction = 'done' | 'snooze';
type ReminderCategory = ReminderSource['sourceType'];

/** The buttons of each category of notification. */
export const CATEGORY_ACTIONS: Record<ReminderCategory, readonly ReminderAction[]> = {
  routine: ['done', 'snooze'],
  event: ['snooze'],
};

export interface ReminderRequest {
  id: string;
  fireAt: Timestamp;
  title: string;
  body: string;
  /** Null for a notification without buttons. */
  category: ReminderCategory | null;
}

export interface ReminderResponse {
  /** Equal for repeated deliveries of the same tap. */
  responseId: string;
  notificationId: string;
  action: ReminderAction | 'open';
  /** False when the action runs while the app stays in the background. */
  opensApp: boolean;
}

/** Translated titles of the buttons and of the Android channel. */
export type ReminderLabels = Record<ReminderAction | 'channel', string>;

/** Calls must not overlap; the reminder controller serializes them. */
export interface ReminderScheduler {
  /** The limit for a plan. The platform holds at least one more request. */
  maxNotificationCount: number;
  /** Call it before `requestPermission` and `schedule`, and after a language change. */
  setLabels(labels: ReminderLabels): Promise<void>;
  getPermission(): Promise<ReminderPermission>;
  /** Shows the system prompt, and resolves when the user has answered. */
  requestPermission(): Promise<void>;
  openSettings(page: 'notifications' | 'alarms'): Promise<void>;
  /**
   * Replaces all future notifications with `requests`, which are sorted by `fireAt`. When the
   * platform rejects a request, the others are still scheduled and the call then rejects.
   */
  schedule(requests: readonly ReminderRequest[]): Promise<void>;
  /** Cancels every pending notification and dismisses every delivered one. */
  cancelAll(): Promise<void>;
  /** IDs of the notifications whose time has passed: those shown, and those the system delays. */
  listDueIds(): Promise<string[]>;
  /** Removes notifications that `listDueIds` returned. */
  dismiss(ids: readonly string[]): Promise<void>;
  /** `listener` also receives the response that launched the app. */
  subscribe(listener: (response: ReminderResponse) => void): () => void;
}

export const QUICK_ACTION_IDS = ['newRoutine', 'newEvent'] as const;

export type QuickActionId = (typeof QUICK_ACTION_IDS)[number];

/** The menu that opens on a long press of the launcher icon. */
export interface QuickActions {
  setTitles(titles: Record<QuickActionId, string>): Promise<void>;
  /** The first `listener` also receives the action that launched the app. */
  subscribe(listener: (id: QuickActionId) => void): () => void;
}

export interface ReminderServices {
  reminderScheduler: ReminderScheduler;
  quickActions: QuickActions;
}
