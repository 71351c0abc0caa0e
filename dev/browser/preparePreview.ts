import type { Services } from '@Services/services';
import { getRuntime } from '@Store/runtime';
import { updateSettings } from '@Store/settingsStore';
import { APPEARANCES, LANGUAGES, THEME_NAMES } from '@Types/settings';

import { applySeed } from '../seeds/applySeed';
import { getPreviewOption } from './previewOptions';

function selectOption<Value>(name: string, values: readonly Value[]): Value | undefined {
  return values.find((value) => value === getPreviewOption(name));
}

/** Applies the seed and the settings that the query parameters name. */
export async function preparePreview(services: Services): Promise<void> {
  const runtime = await getRuntime(services);
  const seedName = getPreviewOption('seed');
  if (seedName) await applySeed(runtime, seedName);

  const settings = runtime.settingsStore.getState();
  await updateSettings(runtime, {
    theme: selectOption('theme', THEME_NAMES) ?? settings.theme,
    appearance: selectOption('appearance', APPEARANCES) ?? settings.appearance,
    language: selectOption('language', LANGUAGES) ?? settings.language,
    lastQuoteDate:
      getPreviewOption('quote') === 'skip'
        ? runtime.clockStore.getState().today
        : settings.lastQuoteDate,
  });
}
