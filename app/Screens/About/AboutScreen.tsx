import { AppIconImage } from '@Components/AppIconImage';
import { Badge } from '@Components/Badge';
import { Card } from '@Components/Card';
import { IconTile } from '@Components/IconTile';
import { Column, Row } from '@Components/Layout';
import { ListGroup, ListRow } from '@Components/ListRow';
import { NavigationHeader } from '@Components/NavigationHeader';
import { Screen, ScreenScrollView } from '@Components/Screen';
import { SectionHeader } from '@Components/SectionHeader';
import { Text } from '@Components/Text';
import { useRuntime } from '@Contexts/RuntimeProvider';
import { useTheme } from '@Contexts/ThemeProvider';
import type { RootScreenProps } from '@Types/navigation';
import { useTranslation } from 'react-i18next';

const PRIVACY_TOPICS = [
  { topic: 'local', icon: 'phone-portrait' },
  { topic: 'sync', icon: 'cloud' },
  { topic: 'tracking', icon: 'eye-off' },
  { topic: 'control', icon: 'key' },
] as const;

export function AboutScreen({ navigation }: RootScreenProps<'About'>) {
  const { t } = useTranslation();
  const { appVersion } = useRuntime().services;
  const theme = useTheme();
  return (
    <Screen>
      <NavigationHeader title={t('settings.about')} />
      <ScreenScrollView>
        <Column gap="sm" align="center">
          <AppIconImage theme={theme.name} size={88} />
          <Text variant="title">{t('common.appName')}</Text>
          <Text isMuted isCentered>
            {t('about.tagline')}
          </Text>
          <Badge tint="accent" label={t('about.version', { version: appVersion })} />
        </Column>
        <SectionHeader title={t('about.privacy')} />
        <Card isLarge>
          <Column gap="lg">
            {PRIVACY_TOPICS.map(({ topic, icon }) => (
              <Row key={topic} gap="md" align="flex-start">
                <IconTile icon={icon} size={36} />
                <Column flex={1}>
                  <Text variant="row">{t(`about.${topic}Title`)}</Text>
                  <Text isMuted>{t(`about.${topic}Message`)}</Text>
                </Column>
              </Row>
            ))}
          </Column>
        </Card>
        <ListGroup>
          <ListRow
            icon="document-text"
            title={t('about.licenses')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
