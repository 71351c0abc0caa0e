import { ListGroup, ListRow } from '@Components/ListRow';
import { RadioRow } from '@Components/RadioRow';
import { Sheet } from '@Components/Sheet';
import { useSetting } from '@Hooks/useSetting';
import { LANGUAGE_NAMES } from '@Locales/i18n';
import { type Language, LANGUAGES } from '@Types/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettingsUpdate } from '../hooks/useSettingsUpdate';

export function LanguageRow() {
  const { t } = useTranslation();
  const chosenLanguage = useSetting('language');
  const activeLanguage = useSetting('activeLanguage');
  const saveSettings = useSettingsUpdate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function selectLanguage(language: Language | null) {
    if (await saveSettings({ language })) setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        icon="language"
        title={t('settings.language')}
        value={LANGUAGE_NAMES[activeLanguage]}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('settings.language')} onRequestClose={() => setIsSheetOpen(false)}>
          <ListGroup>
            {[null, ...LANGUAGES].map((language) => (
              <RadioRow
                key={language ?? 'device'}
                title={language ? LANGUAGE_NAMES[language] : t('settings.deviceLanguage')}
                isSelected={language === chosenLanguage}
                onPress={() => void selectLanguage(language)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
