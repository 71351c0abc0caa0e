import type { ExpoConfig } from 'expo/config';

import tokens from './app/Constants/tokens.json';
import en from './app/Locales/en.json';
import es from './app/Locales/es.json';
import ja from './app/Locales/ja.json';
import ko from './app/Locales/ko.json';
import zh from './app/Locales/zh.json';
import { version } from './package.json';

const APPLICATION_ID = 'app.taproot';
/** Burgundy is the primary icon. */
const ALTERNATE_ICON_NAMES = ['khaki', 'navy'];
const BRAND_COLOR = tokens.themes.burgundy.light.accent;
const STRINGS_BY_LOCALE = { en, es, ja, ko, 'zh-Hans': zh };

function getIconPath(name: string): string {
  return `./assets/icons/${name}.png`;
}

function mapAlternateIcons(getValue: (name: string) => unknown) {
  return Object.fromEntries(ALTERNATE_ICON_NAMES.map((name) => [name, getValue(name)]));
}

/** Permission prompts follow the system language, not the language chosen in the app. */
const locales = Object.fromEntries(
  Object.entries(STRINGS_BY_LOCALE).map(([locale, { permissions }]) => [
    locale,
    {
      ios: {
        NSCameraUsageDescription: permissions.camera,
        NSPhotoLibraryUsageDescription: permissions.photos,
      },
    },
  ]),
);

const config: ExpoConfig = {
  name: 'Taproot',
  slug: 'taproot',
  version,
  scheme: 'taproot',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getIconPath('burgundy'),
  locales,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      backgroundImage: getIconPath('burgundy-background'),
      foregroundImage: getIconPath('foreground'),
      monochromeImage: getIconPath('foreground'),
    },
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    './plugins/withoutPushEntitlement',
    ['expo-notifications', { icon: getIconPath('notification'), color: BRAND_COLOR }],
    'expo-background-task',
    [
      'expo-quick-actions',
      {
        androidIcons: {
          shortcut_routine: {
            foregroundImage: getIconPath('shortcut-routine'),
            backgroundColor: BRAND_COLOR,
          },
          shortcut_event: {
            foregroundImage: getIconPath('shortcut-event'),
            backgroundColor: BRAND_COLOR,
          },
        },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: en.permissions.camera,
        photosPermission: en.permissions.photos,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    './plugins/withAndroidBackupRules',
    ['expo-localization', { supportedLocales: Object.keys(STRINGS_BY_LOCALE) }],
    ['expo-navigation-bar', { enforceContrast: false }],
    // The theme is unknown until the database opens, so the splash colors are neutral.
    [
      'expo-splash-screen',
      {
        image: getIconPath('splash'),
        imageWidth: 96,
        backgroundColor: '#F9F8F7',
        dark: { backgroundColor: '#1A191A' },
      },
    ],
    [
      '@bsky.app/expo-dynamic-app-icon',
      mapAlternateIcons((name) => ({ ios: getIconPath(name), android: getIconPath(name) })),
    ],
    [
      './plugins/withAdaptiveAlternateIcons',
      mapAlternateIcons((name) => getIconPath(`${name}-background`)),
    ],
    '@react-native-community/datetimepicker',
    'expo-web-browser',
  ],
};

export default config;
