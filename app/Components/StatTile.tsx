import { SPACING } from '@Constants/theme';
import { BREAKPOINTS, useScaledWidth } from '@Hooks/useScaledWidth';
import { useWindowDimensions } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

const MIN_WIDTH = 88;
const MAX_FONT_SCALE = 1.5;

interface StatTileProps {
  value: string;
  label: string;
  detail?: string;
}

/** Place tiles in a `<Row gap="sm" align="stretch" isWrapping>`. */
export function StatTile({ value, label, detail }: StatTileProps) {
  const flexBasis = MIN_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const paddingHorizontal = useScaledWidth() < BREAKPOINTS.narrow ? SPACING.sm : SPACING.md;
  return (
    <Card accessible style={{ flexGrow: 1, flexBasis, paddingHorizontal }}>
      <Text variant="heading">{value}</Text>
      <Text variant="caption" isMuted maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {detail}
        </Text>
      )}
    </Card>
  );
}
