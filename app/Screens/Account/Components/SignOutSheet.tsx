import { Button } from '@Components/Button';
import { Column } from '@Components/Layout';
import { Sheet } from '@Components/Sheet';
import { Text } from '@Components/Text';
import { useFormatter } from '@Hooks/useFormatter';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '../hooks/useSignOut';
import { ActivityRow } from './ActivityRow';

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { isSyncing, isRunning, downloadProgress, keepLocalCopy, removeLocalCopy } = useSignOut();
  const isBusy = isSyncing || isRunning;
  return (
    <Sheet title={t('account.signOut.action')} onRequestClose={onClose}>
      <Text isMuted>{t('account.signOut.message')}</Text>
      {isSyncing && <ActivityRow label={t('account.signOut.syncing')} />}
      {downloadProgress && (
        <ActivityRow
          label={t('account.signOut.downloading', {
            done: formatNumber(downloadProgress.completedCount),
            total: formatNumber(downloadProgress.totalCount),
          })}
        />
      )}
      <Column gap="sm">
        <Button label={t('account.signOut.keep')} disabled={isBusy} onPress={keepLocalCopy} />
        <Button
          label={t('account.signOut.remove')}
          variant="plainDanger"
          disabled={isBusy}
          onPress={removeLocalCopy}
        />
        <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
