import { SPACING } from '@Constants/theme';
import { useTranslation } from 'react-i18next';

import { Text } from './Text';

/** The footer of a `ReorderableList`. */
export function ReorderHint() {
  const { t } = useTranslation();
  return (
    <Text variant="caption" isMuted isCentered style={{ padding: SPACING.sm }}>
      {t('editor.reorderHint')}
    </Text>
  );
}
