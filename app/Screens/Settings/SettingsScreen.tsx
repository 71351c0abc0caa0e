import { ListGroup, ListRow } from '@Components/ListRow';
import { ReminderBanner } from '@Components/ReminderBanner';
import { Screen, ScreenScrollView } from '@Components/Screen';
import { ScreenTitle } from '@Components/ScreenTitle';
import { SectionHeader } from '@Components/SectionHeader';
import { SegmentedControl } from '@Components/SegmentedControl';
import { SessionBanner } from '@Components/SessionBanner';
import { SwitchRow } from '@Components/SwitchRow';
import { useSetting } from '@Hooks/useSetting';
import { useNavigation } from '@react-navigation/native';
import { APPEARANCES } from '@Types/settings';
import { useTranslation } from 'react-i18next';

import { AccountCard } from './Components/AccountCard';
import { DeleteAllDataRow } from './Components/DeleteAllDataRow';
import { LanguageRow } from './Components/LanguageRow';
import { NotificationStatusRow } from './Components/NotificationStatusRow';
import { ThemePicker } from './Components/ThemePicker';
import { useSettingsUpdate } from './hooks/useSettingsUpdate';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveSettings = useSettingsUpdate();
  const appearance = useSetting('appearance');
  const isNoteSheetEnabled = useSetting('isNoteSheetEnabled');
  const isQuoteEnabled = useSetting('isQuoteEnabled');

  return (
    <Screen>
      <ScreenScrollView>
        <ScreenTitle title={t('tabs.settings')} />
        <SessionBanner />
        <AccountCard />
        <ReminderBanner />

        <SectionHeader title={t('settings.theme')} />
        <ThemePicker />
        <SegmentedControl
          label={t('settings.appearance')}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearances.${value}`),
          }))}
          value={appearance}
          onChange={(value) => void saveSettings({ appearance: value })}
        />
        <ListGroup>
          <ListRow
            icon="albums"
            title={t('common.routinesAndEvents')}
            onPress={() => navigation.navigate('RoutinesAndEvents')}
          />
          <LanguageRow />
          <NotificationStatusRow />
        </ListGroup>

        <SectionHeader title={t('settings.dailyUse')} />
        <ListGroup>
          <SwitchRow
            icon="create"
            title={t('settings.noteSheet')}
            subtitle={t('settings.noteSheetHint')}
            isOn={isNoteSheetEnabled}
            onChange={(isOn) => void saveSettings({ isNoteSheetEnabled: isOn })}
          />
          <SwitchRow
            icon="chatbox-ellipses"
            title={t('settings.quote')}
            subtitle={t('settings.quoteHint')}
            isOn={isQuoteEnabled}
            onChange={(isOn) => void saveSettings({ isQuoteEnabled: isOn })}
          />
        </ListGroup>

        <SectionHeader title={t('settings.data')} />
        <ListGroup>
          <ListRow
            icon="share"
            title={t('settings.backup')}
            onPress={() => navigation.navigate('Backup')}
          />
          <ListRow
            icon="download"
            title={t('settings.restore')}
            onPress={() => navigation.navigate('Restore')}
          />
          <DeleteAllDataRow />
        </ListGroup>
        <ListGroup>
          <ListRow
            icon="information-circle"
            title={t('settings.about')}
            onPress={() => navigation.navigate('About')}
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
