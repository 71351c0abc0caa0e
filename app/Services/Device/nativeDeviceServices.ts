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

export function createNativeDeviceServices(): DeviceServices {
  return {
    openSqlite: openNativeSqlite,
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
