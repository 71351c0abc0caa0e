import { getAppIcon, setAppIcon } from '@bsky.app/expo-dynamic-app-icon';
import { Platform } from 'react-native';

import type { AppIcon } from './deviceServices';

export const nativeAppIcon: AppIcon = {
  closesAppOnChange: Platform.OS === 'android',
  setIcon(theme) {
    setAppIcon(theme);
    getAppIcon();
    return Promise.resolve();
  },
};
