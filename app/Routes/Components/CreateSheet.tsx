import { useCardStyles } from '@Components/Card';
import { CornerCircles } from '@Components/CornerCircles';
import { IconTile } from '@Components/IconTile';
import { Column, Row } from '@Components/Layout';
import { Sheet } from '@Components/Sheet';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import { BREAKPOINTS, useScaledWidth } from '@Hooks/useScaledWidth';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

const OPTIONS = [
  { kind: 'routine', routeName: 'RoutineEditor', icon: 'repeat', tint: 'rose' },
  { kind: 'event', routeName: 'EventEditor', icon: 'calendar-clear', tint: 'blue' },
] as const;

export function CreateSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const cardStyles = useCardStyles();
  const navigation = useNavigation();
  const flexBasis = useScaledWidth() < BREAKPOINTS.veryNarrow ? '100%' : '40%';
  return (
    <Sheet title={t('tabs.createTitle')} onRequestClose={onClose}>
      <Row gap="md" align="stretch" isWrapping>
        {OPTIONS.map(({ kind, routeName, icon, tint }) => (
          <Touchable
            key={kind}
            aria-label={t(`tabs.${kind}`)}
            accessibilityHint={t(`tabs.${kind}Hint`)}
            style={[cardStyles.card, cardStyles.large, styles.option, { flexBasis }]}
            onPress={() => {
              onClose();
              navigation.navigate(routeName);
            }}
          >
            <CornerCircles color={tints[tint].solid} opacity={0.1} />
            <IconTile icon={icon} tint={tint} />
            <Column gap="xs">
              <Text variant="section">{t(`tabs.${kind}`)}</Text>
              <Text isMuted>{t(`tabs.${kind}Hint`)}</Text>
            </Column>
          </Touchable>
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, gap: SPACING.lg, overflow: 'hidden' },
});
