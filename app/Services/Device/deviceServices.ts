import type { SqliteConnection } from '@Database/connection';
import type { ThemeName } from '@Types/settings';

import type { DatePicker } from './datePicker';

export interface Clock {
  getNow(): Date;
  getTimeZone(): string | null;
  uses24HourClock(): boolean;
}

export type LifecycleEvent = 'foreground' | 'background';

export interface Lifecycle {
  subscribe(listener: (event: LifecycleEvent) => void): () => void;
  /** Restarts the JavaScript runtime. */
  reloadApp(): Promise<void>;
}

export interface Haptics {
  play(feedback: 'completion' | 'selection' | 'dragStart'): void;
}

export interface AppIcon {
  /** True where the system sends the app to the background in order to change the icon. */
  closesAppOnChange: boolean;
  hasIcon(theme: ThemeName): boolean;
  /** Resolves to false when the platform refuses the change. */
  setIcon(theme: ThemeName): Promise<boolean>;
}

export interface SystemAppearance {
  /** Applies the scheme to the system bars, native pickers and the root view. */
  apply(options: { colorScheme: 'light' | 'dark' | null; backgroundColor: string }): void;
}

export interface DeviceServices {
  openSqlite(): Promise<SqliteConnection>;
  appVersion: string;
  createUuid(): string;
  /** ISO 639 codes in the user's order of preference. */
  getLanguageCodes(): string[];
  /** Records an error that the caller has already handled for the user. */
  reportError(error: unknown): void;
  clock: Clock;
  lifecycle: Lifecycle;
  haptics: Haptics;
  datePicker: DatePicker;
  appIcon: AppIcon;
  systemAppearance: SystemAppearance;
}
