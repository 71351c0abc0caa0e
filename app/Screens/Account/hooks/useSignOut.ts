import { useRuntime } from '@Contexts/RuntimeProvider';
import { useActionRunner } from '@Hooks/useActionRunner';
import { useConfirm } from '@Hooks/useConfirm';
import { useToast } from '@Hooks/useToast';
import { countUnsentChanges } from '@Store/Account/accountQueries';
import type { TransferProgress } from '@Types/account';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

/** Syncs on mount, then offers the two ways to sign out. Unmounting cancels the photo downloads. */
export function useSignOut() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { account } = runtime;
  const confirm = useConfirm();
  const showToast = useToast();
  const { runAction, isRunning } = useActionRunner();
  const [isSyncing, setIsSyncing] = useState(true);
  const [downloadProgress, setDownloadProgress] = useState<TransferProgress | null>(null);
  const downloadControllerRef = useRef<AbortController>(null);

  useEffect(() => {
    void account.syncNow().then(() => setIsSyncing(false));
    return () => downloadControllerRef.current?.abort();
  }, [account]);

  async function keepLocalCopy() {
    downloadControllerRef.current = new AbortController();
    const { signal } = downloadControllerRef.current;
    const { missingCount } = await account
      .downloadMissingPhotos({ signal, onProgress: setDownloadProgress })
      .finally(() => setDownloadProgress(null));
    if (signal.aborted) return;
    const isConfirmed =
      missingCount === 0 ||
      (await confirm({
        title: t('account.signOut.missingTitle', { count: missingCount }),
        message: t('account.signOut.missingMessage'),
        confirmLabel: t('account.signOut.signOutAnyway'),
      }));
    if (!isConfirmed) return;
    await account.signOut();
    showToast({ kind: 'success', message: t('account.signOut.done') });
  }

  async function removeLocalCopy() {
    const unsentCount = await countUnsentChanges(runtime);
    const isConfirmed =
      unsentCount === 0 ||
      (await confirm({
        title: t('account.signOut.unsentTitle', { count: unsentCount }),
        message: t('account.signOut.unsentMessage'),
        confirmLabel: t('account.signOut.removeAnyway'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    await account.deleteAllData();
    showToast({ kind: 'success', message: t('account.signOut.done') });
  }

  return {
    isSyncing,
    isRunning,
    downloadProgress,
    keepLocalCopy: () => void runAction(keepLocalCopy),
    removeLocalCopy: () => void runAction(removeLocalCopy),
  };
}
