import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SystemAppearance } from './deviceServices';

export const nativeSystemAppearance: SystemAppearance = {
  apply({ colorScheme, backgroundColor }) {
    Appearance.setColorScheme(colorScheme ?? 'unspecified');
    setBackgroundColorAsync(backgroundColor).catch(console.error);
  },
};
