import { MIN_TOUCH_SIZE, SPACING } from '@Constants/theme';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface NavigationHeaderProps {
  title?: string;
  /** Shows a close button in place of the back button. */
  isModal?: boolean;
  /** An `IconButton`. */
  action?: ReactNode;
}

export function NavigationHeader({ title, isModal, action }: NavigationHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={t(isModal ? 'common.close' : 'common.back')}
        onPress={() => navigation.goBack()}
      />
      <Column flex={1}>
        {title !== undefined && (
          <Text role="heading" variant="section" maxFontSizeMultiplier={1.5} isCentered>
            {title}
          </Text>
        )}
      </Column>
      <Column style={styles.action}>{action}</Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.lg },
  action: { minWidth: MIN_TOUCH_SIZE },
});
