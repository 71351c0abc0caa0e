import type { RootStackParamList } from '@Types/navigation';
import type { ReminderPermission } from '@Types/reminders';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface Destination<Name extends keyof RootStackParamList> {
  name: Name;
  params: RootStackParamList[Name];
}

export type ReminderDestination = Destination<'DayDetail'> | Destination<'EventEditor'>;

interface ReminderState {
  /** Null until the first read. */
  permission: ReminderPermission | null;
  /** True when a reminder is upcoming, whether or not `permission` lets it fire. */
  hasReminders: boolean;
  /** The screen of a tapped notification, until the navigator opens it. */
  destination: ReminderDestination | null;
}

export type ReminderStore = StoreApi<ReminderState>;

export function createReminderStore(): ReminderStore {
  return createStore<ReminderState>(() => ({
    permission: null,
    hasReminders: false,
    destination: null,
  }));
}
