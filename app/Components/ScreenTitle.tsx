import { MIN_TOUCH_SIZE } from '@Constants/theme';
import type { ReactNode } from 'react';

import { Column, Row } from './Layout';
import { Text } from './Text';

interface ScreenTitleProps {
  title: string;
  /** A muted line above the title. */
  overline?: string;
  action?: ReactNode;
}

/** The large title of a tab. */
export function ScreenTitle({ title, overline, action }: ScreenTitleProps) {
  return (
    <Row gap="md" style={{ minHeight: MIN_TOUCH_SIZE }}>
      <Column flex={1}>
        {overline !== undefined && (
          <Text variant="label" maxFontSizeMultiplier={1.5} isMuted>
            {overline}
          </Text>
        )}
        <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
      </Column>
      {action}
    </Row>
  );
}
