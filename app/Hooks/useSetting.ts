import { useRuntime } from '@Contexts/RuntimeProvider';
import type { SettingsState } from '@Store/settingsStore';
import { useStore } from 'zustand';

export function useSetting<Key extends keyof SettingsState>(key: Key): SettingsState[Key] {
  return useStore(useRuntime().settingsStore, (state) => state[key]);
}
