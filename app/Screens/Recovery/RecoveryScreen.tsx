import { ErrorState } from '@Components/ErrorState';
import { Screen, ScreenScrollView } from '@Components/Screen';
import { useTranslation } from 'react-i18next';

const TEXT_KEYS = {
  database: { title: 'recovery.databaseTitle', message: 'recovery.databaseMessage' },
  newerVersion: { title: 'recovery.databaseTitle', message: 'recovery.newerVersionMessage' },
  render: { title: 'recovery.crashTitle', message: 'recovery.crashMessage' },
} as const;

interface RecoveryScreenProps {
  failure: keyof typeof TEXT_KEYS;
  onRetry: () => void;
}

/** Needs no database, and offers no reset: the stored data is never discarded. */
export function RecoveryScreen({ failure, onRetry }: RecoveryScreenProps) {
  const { t } = useTranslation();
  const { title, message } = TEXT_KEYS[failure];
  return (
    <Screen>
      <ScreenScrollView>
        <ErrorState title={t(title)} message={t(message)} onRetry={onRetry} />
      </ScreenScrollView>
    </Screen>
  );
}
