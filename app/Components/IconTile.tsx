import type { IconName } from '@Constants/icons';
import type { TintName } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';

import { Icon } from './Icon';
import { Column } from './Layout';

interface IconTileProps {
  icon: IconName;
  tint?: TintName;
  size?: number;
  isSolid?: boolean;
}

export function IconTile({ icon, tint = 'accent', size = 44, isSolid }: IconTileProps) {
  const { colors, tints } = useTheme();
  const { solid, soft } = tints[tint];
  const shape = { width: size, height: size, borderRadius: Math.round(size * 0.28) };
  return (
    <Column
      align="center"
      justify="center"
      style={[shape, { backgroundColor: isSolid ? solid : soft }]}
    >
      <Icon name={icon} size={size / 2} color={isSolid ? colors.surface : solid} />
    </Column>
  );
}
