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
    <Row
      justify="space-between"
      isWrapping
      style={{ columnGap: SPACING.md, paddingTop: SPACING.xs }}
    >
      <Text role="heading" variant="section">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" isMuted>
          {detail}
        </Text>
      )}
      {action}
    </Row>
  );
}
