import type { IconName } from '@Constants/icons';
import { SPACING, type TintName } from '@Constants/theme';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile } from './IconTile';
import { Column } from './Layout';
import { SproutIllustration } from './SproutIllustration';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message?: string;
  /** Replaces the illustration. */
  icon?: IconName;
  tint?: TintName;
}

/** Fills the free space. `children` are the actions that say what to do next. */
export function EmptyState({
  title,
  message,
  icon,
  tint,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      {icon ? <IconTile icon={icon} tint={tint} size={72} /> : <SproutIllustration />}
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text isMuted isCentered>
            {message}
          </Text>
        )}
      </Column>
      <Column gap="lg" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: SPACING.xl },
  actions: { minWidth: 200, maxWidth: '100%' },
  text: { maxWidth: 288 },
});
