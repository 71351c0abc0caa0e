import type { IconName } from '@Constants/icons';
import { SPACING, type TintName } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import { BREAKPOINTS, useScaledWidth } from '@Hooks/useScaledWidth';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends TouchableProps {
  title: string;
  subtitle?: string;
  /** The current value, shown before the chevron. */
  value?: string;
  icon?: IconName;
  /** `danger` also colors the title. */
  tint?: TintName;
  /** Replaces the chevron. */
  accessory?: ReactNode;
}

/** A card of `ListRow`, `SwitchRow` or `RadioRow` children. */
export function ListGroup({ children }: PropsWithChildren) {
  return <Card style={styles.group}>{children}</Card>;
}

export function ListRow({ title, subtitle, value, icon, tint, accessory, ...props }: ListRowProps) {
  const { colors, tints } = useTheme();
  const hasRoomForIcon = useScaledWidth() >= BREAKPOINTS.veryNarrow;
  return (
    <Touchable style={styles.row} {...props}>
      {icon && hasRoomForIcon && <IconTile icon={icon} tint={tint} size={36} />}
      <Column flex={1}>
        <Text variant="row" weight="500" color={tint === 'danger' ? tints.danger.solid : undefined}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" isMuted>
            {subtitle}
          </Text>
        )}
      </Column>
      {value !== undefined && (
        <Text variant="caption" isMuted style={styles.value}>
          {value}
        </Text>
      )}
      {accessory ?? <Icon name="chevron-forward" size={18} color={colors.textMuted} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: SPACING.xs, paddingHorizontal: SPACING.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: SPACING.sm,
  },
  value: { maxWidth: '35%', textAlign: 'right' },
});
