import type { IconName } from '@Constants/icons';
import type { TintName } from '@Constants/theme';

import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

interface InfoCardProps {
  icon: IconName;
  tint?: TintName;
  title: string;
  detail: string;
}

/** Describes a file or a kind of file. It is not interactive. */
export function InfoCard({ icon, tint, title, detail }: InfoCardProps) {
  return (
    <Card accessible>
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} tint={tint} size={40} />
        <Column flex={1}>
          <Text variant="row">{title}</Text>
          <Text variant="caption" isMuted>
            {detail}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
