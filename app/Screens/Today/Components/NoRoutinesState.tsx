import { Button } from '@Components/Button';
import { Chip } from '@Components/Chip';
import { EmptyState } from '@Components/EmptyState';
import { Column, Row } from '@Components/Layout';
import { Text } from '@Components/Text';
import { SPACING } from '@Constants/theme';
import { useFormatter } from '@Hooks/useFormatter';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

const SLEEP_IDEA_TIME = '23:00';

const IDEAS = [
  { key: 'stretch', iconName: 'body', tint: 'amber' },
  { key: 'water', iconName: 'water', tint: 'blue' },
  { key: 'read', iconName: 'book', tint: 'violet' },
  { key: 'walk', iconName: 'walk', tint: 'green' },
  { key: 'sleep', iconName: 'moon', tint: 'teal' },
] as const;

export function NoRoutinesState() {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const navigation = useNavigation();
  return (
    <EmptyState title={t('today.empty.title')} message={t('today.empty.message')}>
      <Button
        label={t('today.empty.create')}
        style={styles.button}
        onPress={() => navigation.navigate('RoutineEditor')}
      />
      <Column gap="md" style={styles.ideas}>
        <Text variant="caption" isMuted isCentered>
          {t('today.empty.ideasTitle')}
        </Text>
        <Row gap="sm" justify="center" isWrapping>
          {IDEAS.map(({ key, iconName, tint }) => {
            const name = t(`today.ideas.${key}`, { time: formatTime(SLEEP_IDEA_TIME) });
            return (
              <Chip
                key={key}
                label={name}
                icon={iconName}
                tint={tint}
                style={styles.chip}
                onPress={() => navigation.navigate('RoutineEditor', { preset: { name, iconName } })}
              />
            );
          })}
        </Row>
      </Column>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', minWidth: 200, paddingHorizontal: SPACING.xl },
  ideas: { marginTop: SPACING.md },
  chip: { paddingHorizontal: 14 },
});
