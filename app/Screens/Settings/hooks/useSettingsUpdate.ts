import { useActionRunner } from '@Hooks/useActionRunner';
import { updateSettings } from '@Store/settingsStore';
import type { Settings } from '@Types/settings';

/** Returns a function that saves settings, and resolves to whether that succeeded. */
export function useSettingsUpdate(): (patch: Partial<Settings>) => Promise<boolean> {
  const { runAction } = useActionRunner();
  return (patch) => runAction((runtime) => updateSettings(runtime, patch));
}
