import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import type { DeviceServices } from './deviceServices';
import { nativeAppIcon } from './nativeAppIcon';
import { nativeClock } from './nativeClock';
import { nativeDatePicker } from './nativeDatePicker';
import { nativeHaptics } from './nativeHaptics';
import { nativeLifecycle } from './nativeLifecycle';
import { openNativeSqlite } from './nativeSqlite';
import { nativeSystemAppearance } from './nativeSystemAppearance';

const DATABASE_FILE_NAME = 'taproot.db';

export function createNativeDeviceServices(): DeviceServices {
  return {
    openSqlite: () => openNativeSqlite(DATABASE_FILE_NAME),
    appVersion: Constants.expoConfig?.version ?? '',
    createUuid: randomUUID,
    getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
    reportError: console.error,
    clock: nativeClock,
    lifecycle: nativeLifecycle,
    haptics: nativeHaptics,
    datePicker: nativeDatePicker,
    appIcon: nativeAppIcon,
    systemAppearance: nativeSystemAppearance,
  };
}
