import { ListGroup, ListRow } from '@Components/ListRow';
import { useRuntime } from '@Contexts/RuntimeProvider';
import { useSetting } from '@Hooks/useSetting';
import { useSyncStatus } from '@Hooks/useSyncStatus';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

function SignedInRow({ email, onPress }: { email: string; onPress: () => void }) {
  const { status, icon, tint, statusLabel, lastSyncLabel } = useSyncStatus();
  return (
    <ListRow
      icon={icon}
      tint={tint}
      title={email}
      subtitle={status === 'synced' ? lastSyncLabel : statusLabel}
      onPress={onPress}
    />
  );
}

export function AccountCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSignInAvailable } = useRuntime().account;
  const isSignedIn = useSetting('mode') === 'cloud';
  const email = useSetting('email');
  const openAccount = () => navigation.navigate('Account');
  return (
    <ListGroup>
      {isSignedIn && email !== null ? (
        <SignedInRow email={email} onPress={openAccount} />
      ) : (
        <ListRow
          icon="person-circle"
          title={t(
            isSignInAvailable ? 'account.signIn.cardTitle' : 'account.signIn.unavailableTitle',
          )}
          subtitle={t('account.signIn.cardMessage')}
          onPress={openAccount}
        />
      )}
    </ListGroup>
  );
}
