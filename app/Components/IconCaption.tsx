import type { IconName } from '@Constants/icons';
import { useTheme } from '@Contexts/ThemeProvider';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** A muted detail under a row's title. */
export function IconCaption({ icon, text }: { icon: IconName; text: string }) {
  const { colors } = useTheme();
  return (
    <Row gap="xs" style={{ flexShrink: 1 }}>
      <Icon name={icon} size={13} color={colors.textMuted} />
      <Text variant="caption" isMuted>
        {text}
      </Text>
    </Row>
  );
}
