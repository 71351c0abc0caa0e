import { Card } from '@Components/Card';
import { Column } from '@Components/Layout';
import { ListGroup, ListRow } from '@Components/ListRow';
import { NavigationHeader } from '@Components/NavigationHeader';
import { Screen, ScreenScrollView } from '@Components/Screen';
import { SectionHeader } from '@Components/SectionHeader';
import { Sheet } from '@Components/Sheet';
import { Text } from '@Components/Text';
import notices from '@Constants/licenses.json';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

type License = (typeof notices.licenses)[number];

export function LicensesScreen() {
  const { t } = useTranslation();
  const [openLicense, setOpenLicense] = useState<License | null>(null);
  return (
    <Screen>
      <NavigationHeader title={t('about.licenses')} />
      <ScreenScrollView>
        <SectionHeader title={t('about.licenseTexts')} />
        <ListGroup>
          {notices.licenses.map((license) => (
            <ListRow
              key={license.name}
              icon="document-text"
              title={license.name}
              onPress={() => setOpenLicense(license)}
            />
          ))}
        </ListGroup>
        <SectionHeader title={t('about.libraries')} />
        <Card isLarge>
          <Column gap="md">
            {notices.packages.map(({ name, license, copyright }) => (
              <Column key={name} accessible>
                <Text variant="label" weight="600">
                  {name}
                </Text>
                <Text variant="caption" weight="400" isMuted>
                  {[license, copyright].filter(Boolean).join(' · ')}
                </Text>
              </Column>
            ))}
          </Column>
        </Card>
      </ScreenScrollView>
      {openLicense && (
        <Sheet title={openLicense.name} onRequestClose={() => setOpenLicense(null)}>
          <Text>{openLicense.text}</Text>
        </Sheet>
      )}
    </Screen>
  );
}
