import { getAppIcon, setAppIcon } from '@bsky.app/expo-dynamic-app-icon';
import { DEFAULT_THEME_NAME } from '@Types/settings';
import { Platform } from 'react-native';

import type { AppIcon } from './deviceServices';

/** What the library calls the primary icon. */
const PRIMARY_ICON_NAME = 'DEFAULT';
const POLL_INTERVAL_MS = 200;
const MAX_POLL_COUNT = 10;

/** iOS changes the icon asynchronously and the library only logs a refusal, so read it back. */
async function waitForIcon(iconName: string): Promise<boolean> {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT && getAppIcon() !== iconName; pollCount++) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  return getAppIcon() === iconName;
}

function getIconName(theme: string): string {
  return theme === DEFAULT_THEME_NAME ? PRIMARY_ICON_NAME : theme;
}

export const nativeAppIcon: AppIcon = {
  closesAppOnChange: Platform.OS === 'android',
  hasIcon: (theme) => getAppIcon() === getIconName(theme),
  async setIcon(theme) {
    const isAccepted = setAppIcon(theme === DEFAULT_THEME_NAME ? null : theme) !== false;
    return isAccepted && waitForIcon(getIconName(theme));
  },
};
