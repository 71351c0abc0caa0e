import { Row } from '@Components/Layout';
import { Text } from '@Components/Text';
import { useTheme } from '@Contexts/ThemeProvider';
import { ActivityIndicator } from 'react-native';

/** Says what a sheet is waiting for. */
export function ActivityRow({ label }: { label: string }) {
  const { colors } = useTheme();
  return (
    <Row gap="sm" aria-live="polite">
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="label">{label}</Text>
    </Row>
  );
}
