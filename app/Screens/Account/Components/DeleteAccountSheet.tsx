import { Banner } from '@Components/Banner';
import { Column } from '@Components/Layout';
import { TypedConfirmationSheet } from '@Components/TypedConfirmationSheet';
import { useRuntime } from '@Contexts/RuntimeProvider';
import { useActionRunner } from '@Hooks/useActionRunner';
import { useToast } from '@Hooks/useToast';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

export function DeleteAccountSheet({ email, onClose }: { email: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { account } = useRuntime();
  const showToast = useToast();
  const { runAction, isRunning } = useActionRunner();
  const [failure, setFailure] = useState<'failed' | 'unconfirmed' | null>(null);

  useEffect(() => account.resumeSync, [account]);

  async function deleteAccount() {
    setFailure(null);
    const result = await account.deleteAccount();
    if (result === 'deleted') {
      showToast({ kind: 'success', message: t('account.deleteAccount.done') });
    } else {
      setFailure(result);
    }
  }

  return (
    <TypedConfirmationSheet
      title={t('account.deleteAccount.action')}
      message={t('account.deleteAccount.message', { email })}
      isBusy={isRunning}
      onConfirm={() => void runAction(deleteAccount)}
      onClose={onClose}
    >
      {failure && (
        <Column accessible role="alert" aria-live="polite">
          <Banner icon="alert-circle" title={t(`account.deleteAccount.${failure}`)} />
        </Column>
      )}
    </TypedConfirmationSheet>
  );
}
