import { getSettings, saveSettings } from '@Database/settingsRepository';
import { selectDeviceLanguage } from '@Locales/i18n';
import type { ActionContext } from '@Services/services';
import type { DateString } from '@Types/entities';
import type { Language, Settings } from '@Types/settings';
import { createStore, type StoreApi } from 'zustand/vanilla';

export type SettingsState = Settings & {
  /** `language`, or the device language while the user has chosen none. */
  activeLanguage: Language;
};

export type SettingsStore = StoreApi<SettingsState>;

/** Mirrors the settings table, so that screens read settings synchronously. */
export async function createSettingsStore({
  database,
  services,
}: ActionContext): Promise<SettingsStore> {
  const toState = (settings: Settings): SettingsState => ({
    ...settings,
    activeLanguage: settings.language ?? selectDeviceLanguage(services.getLanguageCodes()),
  });
  const storedSettings = await database.read(getSettings);
  const store = createStore(() => toState(storedSettings));
  database.subscribe(({ topics, settingsPatch }) => {
    if (topics.has('settings')) store.setState((state) => toState({ ...state, ...settingsPatch }));
  });
  return store;
}

export function updateSettings(
  { database }: ActionContext,
  patch: Partial<Settings>,
): Promise<void> {
  return database.write((transaction) => saveSettings(transaction, patch));
}

/** Hides the quote before the write, so that a full disk cannot leave it blocking the app. */
export function dismissQuote(
  context: ActionContext & { settingsStore: SettingsStore },
  date: DateString,
): void {
  context.settingsStore.setState({ lastQuoteDate: date });
  updateSettings(context, { lastQuoteDate: date }).catch(context.services.reportError);
}
