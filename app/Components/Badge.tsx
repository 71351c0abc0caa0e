import type { IconName } from '@Constants/icons';
import { RADIUS, SPACING, type TintName } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tint: TintName;
  icon?: IconName;
}

/** A small label that is not interactive. */
export function Badge({ label, tint, icon }: BadgeProps) {
  const { solid, soft } = useTheme().tints[tint];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: soft }]}>
      {icon && <Icon name={icon} size={14} color={solid} />}
      <Text variant="caption" weight="600" color={solid} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingVertical: SPACING.xs,
    paddingHorizontal: 10,
    borderRadius: RADIUS.pill,
  },
});
