import type { AccountSettings } from './account';
import type { DateString } from './entities';
import type { AppliedSuggestion } from './insights';
import type { RecordTarget } from './photos';

export const THEME_NAMES = ['burgundy', 'khaki', 'navy'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const LANGUAGES = ['ko', 'en', 'ja', 'zh', 'es'] as const;

/** Its icon is the primary app icon. */
export const DEFAULT_THEME_NAME: ThemeName = 'burgundy';

export type ThemeName = (typeof THEME_NAMES)[number];
export type Appearance = (typeof APPEARANCES)[number];
export type Language = (typeof LANGUAGES)[number];

/** Per-device state. It is never synced or backed up. */
export interface Settings extends AccountSettings {
  theme: ThemeName;
  appearance: Appearance;
  /** Null follows the device language. */
  language: Language | null;
  isNoteSheetEnabled: boolean;
  isQuoteEnabled: boolean;
  lastQuoteDate: DateString | null;
  appliedSuggestion: AppliedSuggestion | null;
  /** The record whose picker is open, kept in case Android destroys the activity meanwhile. */
  pendingPhotoTarget: RecordTarget | null;
}
