import type { IconName } from '@Constants/icons';
import { RADIUS, SPACING, type TintName } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tint?: TintName;
  /** Makes the whole banner a button. */
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Banner({ icon, title, message, tint = 'warning', action, onDismiss }: BannerProps) {
  const { t } = useTranslation();
  const { solid, soft } = useTheme().tints[tint];
  const content = (
    <Row gap="md" align="flex-start" style={styles.content}>
      <Icon name={icon} color={solid} />
      <Column flex={1} gap="xs">
        <Text variant="label" weight="600">
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="caption" weight="400">
            {message}
          </Text>
        )}
        {action && (
          <Text variant="label" weight="700" color={solid}>
            {action.label}
          </Text>
        )}
      </Column>
    </Row>
  );
  return (
    <Row align="flex-start" style={[styles.banner, { backgroundColor: soft }]}>
      <Column flex={1}>
        {action ? <Touchable onPress={action.onPress}>{content}</Touchable> : content}
      </Column>
      {onDismiss && (
        <IconButton
          icon="close"
          label={t('common.dismiss')}
          color={solid}
          isPlain
          onPress={onDismiss}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.card },
  content: { padding: SPACING.md },
});
