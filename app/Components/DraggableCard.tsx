import { SPACING } from '@Constants/theme';
import { createStyleHook } from '@Contexts/ThemeProvider';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import type { DragProps } from './ReorderableList';
import { Touchable } from './Touchable';

export interface DraggableCardProps {
  isDragging: boolean;
  dragProps: DragProps;
  onPress: () => void;
}

interface ContentProps {
  /** Read by screen readers in place of the content. */
  label: string;
  /** A second control at the right edge. */
  action?: ReactNode;
}

/** A pressable row of a `ReorderableList`. */
export function DraggableCard(props: PropsWithChildren<DraggableCardProps & ContentProps>) {
  const { label, isDragging, dragProps, action, onPress, children } = props;
  const styles = useStyles();
  return (
    <View style={styles.spacing}>
      <Card style={[styles.card, isDragging && styles.dragging]}>
        <Touchable aria-label={label} style={styles.content} onPress={onPress} {...dragProps}>
          {children}
        </Touchable>
        {action}
      </Card>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  spacing: { paddingBottom: SPACING.sm },
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: SPACING.xs },
  dragging: { borderColor: colors.accent },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 10 },
}));
