import { DEFAULT_ACCOUNT_SETTINGS } from '@Types/account';
import { DEFAULT_THEME_NAME, type Settings } from '@Types/settings';
import { sql } from 'drizzle-orm';

import type { Reader, Transaction } from './database';
import { settings } from './schema';

export const DEFAULT_SETTINGS: Settings = {
  ...DEFAULT_ACCOUNT_SETTINGS,
  theme: DEFAULT_THEME_NAME,
  appearance: 'system',
  language: null,
  isNoteSheetEnabled: true,
  isQuoteEnabled: true,
  lastQuoteDate: null,
  appliedSuggestion: null,
  pendingPhotoTarget: null,
};

export async function getSettings({ orm }: Reader): Promise<Settings> {
  const rows = await orm.select().from(settings);
  const entries = rows.map(({ key, value }): [string, unknown] => [key, JSON.parse(value)]);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(entries) };
}

export async function saveSettings(
  { orm, change }: Transaction,
  patch: Partial<Settings>,
): Promise<void> {
  const rows = Object.entries(patch).map(([key, value]) => ({ key, value: JSON.stringify(value) }));
  await orm
    .insert(settings)
    .values(rows)
    .onConflictDoUpdate({ target: settings.key, set: { value: sql`excluded.value` } });
  change.topics.add('settings');
  Object.assign(change.settingsPatch, patch);
}
