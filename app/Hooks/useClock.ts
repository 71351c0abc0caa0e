import { useRuntime } from '@Contexts/RuntimeProvider';
import type { ClockState } from '@Store/clockStore';
import type { DateString } from '@Types/entities';
import { useStore } from 'zustand';

export function useClock<Key extends keyof ClockState>(key: Key): ClockState[Key] {
  return useStore(useRuntime().clockStore, (state) => state[key]);
}

/** Advances at midnight and on resume. */
export function useToday(): DateString {
  return useClock('today');
}
