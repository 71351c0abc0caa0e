import type { ThemeName } from '@Types/settings';
import { Image } from 'expo-image';

import burgundy from '../../assets/icons/burgundy-preview.png';
import khaki from '../../assets/icons/khaki-preview.png';
import navy from '../../assets/icons/navy-preview.png';

const IMAGES = { burgundy, khaki, navy };

export function AppIconImage({ theme, size }: { theme: ThemeName; size: number }) {
  return (
    <Image
      aria-hidden
      accessibilityLabel=""
      source={IMAGES[theme]}
      style={{ width: size, height: size, borderRadius: size * 0.23 }}
    />
  );
}
