import { Banner } from '@Components/Banner';
import { ListRow } from '@Components/ListRow';
import { TypedConfirmationSheet } from '@Components/TypedConfirmationSheet';
import { useActionRunner } from '@Hooks/useActionRunner';
import { useDatabaseQuery } from '@Hooks/useDatabaseQuery';
import { useSetting } from '@Hooks/useSetting';
import { useToast } from '@Hooks/useToast';
import { queueCountsQuery, sumQueueCounts } from '@Store/Account/accountQueries';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

function DeleteAllDataSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { runAction, isRunning } = useActionRunner();
  const isSignedIn = useSetting('mode') === 'cloud';
  const { data: counts } = useDatabaseQuery(queueCountsQuery, undefined);
  const unsentCount = isSignedIn && counts ? sumQueueCounts(counts) : 0;

  async function deleteAllData() {
    if (!(await runAction(({ account }) => account.deleteAllData()))) return;
    showToast({ kind: 'success', message: t('account.deleteData.done') });
    onClose();
  }

  return (
    <TypedConfirmationSheet
      title={t('account.deleteData.action')}
      message={t(
        isSignedIn ? 'account.deleteData.cloudMessage' : 'account.deleteData.localMessage',
      )}
      isBusy={isRunning}
      onConfirm={() => void deleteAllData()}
      onClose={onClose}
    >
      {unsentCount > 0 && (
        <Banner
          icon="alert-circle"
          title={t('account.signOut.unsentTitle', { count: unsentCount })}
          message={t('account.signOut.unsentMessage')}
        />
      )}
    </TypedConfirmationSheet>
  );
}

export function DeleteAllDataRow() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="trash"
        tint="danger"
        title={t('account.deleteData.action')}
        subtitle={t('account.deleteData.subtitle')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <DeleteAllDataSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
