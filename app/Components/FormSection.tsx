import { SPACING } from '@Constants/theme';
import type { PropsWithChildren } from 'react';

import { Column } from './Layout';
import { Text } from './Text';

/** A labelled group of controls in a form. */
export function FormSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column gap="sm" style={{ paddingVertical: SPACING.xs }}>
      <Text role="heading" variant="row">
        {title}
      </Text>
      {children}
    </Column>
  );
}
