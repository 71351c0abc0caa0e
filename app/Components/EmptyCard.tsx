import type { IconName } from '@Constants/icons';

import { Card } from './Card';
import { IconTile } from './IconTile';
import { Row } from './Layout';
import { Text } from './Text';

/** The empty state of one section of a screen. */
export function EmptyCard({ icon, message }: { icon: IconName; message: string }) {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tint="neutral" />
        <Text isMuted>{message}</Text>
      </Row>
    </Card>
  );
}
