import { Card } from './Card';
import { Text } from './Text';

interface StatTileProps {
  value: string;
  label: string;
  detail?: string;
}

/** Place tiles in a `<Row gap="sm" align="stretch" isWrapping>`. */
export function StatTile({ value, label, detail }: StatTileProps) {
  return (
    <Card accessible style={{ flexGrow: 1, flexBasis: 88 }}>
      <Text variant="heading" maxFontSizeMultiplier={1.5}>
        {value}
      </Text>
      <Text variant="caption" isMuted maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" numberOfLines={2}>
          {detail}
        </Text>
      )}
    </Card>
  );
}
