import type { Clock, DeviceServices } from '@Services/Device/deviceServices';
import { nativeLifecycle } from '@Services/Device/nativeLifecycle';
import { openNativeSqlite } from '@Services/Device/nativeSqlite';

import { version } from '../../package.json';
import { BrowserDatePicker } from './BrowserDatePicker';
import { getPreviewOption } from './previewOptions';

/** Starts at the `now` option and runs at normal speed. */
function createBrowserClock(): Clock {
  const startTime = getPreviewOption('now');
  const offsetMs = startTime ? Date.parse(startTime) - Date.now() : 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
    uses24HourClock: () =>
      !new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions().hour12,
  };
}

export function createBrowserDeviceServices(): DeviceServices {
  const seedName = getPreviewOption('seed');
  return {
    // Each seed has its own database, so trying one does not touch the unseeded data.
    openSqlite: () => openNativeSqlite(seedName ? `taproot-${seedName}.db` : 'taproot.db'),
    appVersion: version,
    createUuid: () => crypto.randomUUID(),
    getLanguageCodes: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
    reportError: console.error,
    clock: createBrowserClock(),
    lifecycle: nativeLifecycle,
    haptics: { play: (feedback) => (document.body.dataset.lastHaptic = feedback) },
    datePicker: { presentation: 'inline', Picker: BrowserDatePicker },
    appIcon: {
      closesAppOnChange: false,
      hasIcon: (theme) => document.body.dataset.appIcon === theme,
      setIcon(theme) {
        document.body.dataset.appIcon = theme;
        return Promise.resolve(true);
      },
    },
    systemAppearance: {
      apply: ({ colorScheme }) => (document.body.style.colorScheme = colorScheme ?? 'light dark'),
    },
  };
}
