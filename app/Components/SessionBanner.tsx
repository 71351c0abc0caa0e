import { useActionRunner } from '@Hooks/useActionRunner';
import { useSetting } from '@Hooks/useSetting';
import { useNavigation } from '@react-navigation/native';
import { updateSettings } from '@Store/settingsStore';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';

/** Shown after the server has ended the session, until the user signs in or dismisses it. */
export function SessionBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runAction } = useActionRunner();
  if (!useSetting('isSessionExpired')) return null;
  return (
    <Banner
      icon="cloud-offline"
      title={t('account.expired.title')}
      message={t('account.expired.message')}
      action={{ label: t('account.expired.action'), onPress: () => navigation.navigate('Account') }}
      onDismiss={() =>
        void runAction((runtime) => updateSettings(runtime, { isSessionExpired: false }))
      }
    />
  );
}
