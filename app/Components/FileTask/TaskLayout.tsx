import { SPACING } from '@Constants/theme';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '../Layout';

/** One step of a backup or a restore: scrolling content above buttons that stay visible. */
export function TaskLayout({ footer, children }: PropsWithChildren<{ footer: ReactNode }>) {
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
      <Column gap="sm" style={[styles.footer, { paddingBottom: bottom + SPACING.md }]}>
        {footer}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  footer: { paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
});
