import { NavigationHeader } from '@Components/NavigationHeader';
import { Screen, ScreenScrollView } from '@Components/Screen';
import { useSetting } from '@Hooks/useSetting';
import { useTranslation } from 'react-i18next';

import { SignedInContent } from './Components/SignedInContent';
import { SignedOutContent } from './Components/SignedOutContent';

export function AccountScreen() {
  const { t } = useTranslation();
  const isSignedIn = useSetting('mode') === 'cloud';
  const email = useSetting('email');
  return (
    <Screen>
      <NavigationHeader title={t('account.title')} />
      <ScreenScrollView>
        {isSignedIn && email !== null ? <SignedInContent email={email} /> : <SignedOutContent />}
      </ScreenScrollView>
    </Screen>
  );
}
