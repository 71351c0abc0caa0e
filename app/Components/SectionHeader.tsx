import { SPACING } from '@Constants/theme';
import type { ReactNode } from 'react';

import { Row } from './Layout';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  /** Muted text at the right edge. */
  detail?: string;
  action?: ReactNode;
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps) {
  return (
    <Row gap="md" justify="space-between" style={{ paddingTop: SPACING.xs }}>
      <Text role="heading" variant="section">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" isMuted style={{ flexShrink: 0, maxWidth: '50%' }}>
          {detail}
        </Text>
      )}
      {action}
    </Row>
  );
}
