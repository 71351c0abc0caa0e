import { useTheme } from '@Contexts/ThemeProvider';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** Renders nothing without a message. */
export function FieldError({ message }: { message?: string }) {
  const color = useTheme().tints.warning.solid;
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Row gap="xs">
      <Icon name="alert-circle" size={16} color={color} />
      <Text role="alert" variant="caption" color={color}>
        {message}
      </Text>
    </Row>
  );
}
