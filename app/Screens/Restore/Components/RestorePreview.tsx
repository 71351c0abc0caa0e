import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { InfoCard } from '@Components/FileTask/InfoCard';
import { TaskLayout } from '@Components/FileTask/TaskLayout';
import { SectionHeader } from '@Components/SectionHeader';
import { Text } from '@Components/Text';
import { getLocalDate } from '@Domain/dates';
import { useFormatter } from '@Hooks/useFormatter';
import type { RestorePlan } from '@Store/Backup/restoreActions';
import { useTranslation } from 'react-i18next';

import { ChangeSummary } from './ChangeSummary';
import { LoopHabitList } from './LoopHabitList';

interface RestorePreviewProps {
  fileName: string;
  plan: RestorePlan;
  isPicking: boolean;
  onConfirm: () => void;
  onChooseFile: () => void;
}

export function RestorePreview(props: RestorePreviewProps) {
  const { fileName, plan, isPicking, onConfirm, onChooseFile } = props;
  const { source, counts, hasChanges } = plan;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const isBackup = source.kind === 'backup';
  const fileTitle =
    isBackup && source.exportedAt
      ? t('restore.backup.dated', {
          date: formatDate(getLocalDate(new Date(source.exportedAt)), 'monthDayYear'),
        })
      : t(`restore.${source.kind}.name`);

  return (
    <TaskLayout
      footer={
        <>
          {hasChanges && <Button label={t(`restore.${source.kind}.confirm`)} onPress={onConfirm} />}
          <Button
            label={t('restore.chooseAnother')}
            variant="secondary"
            isBusy={isPicking}
            onPress={onChooseFile}
          />
        </>
      }
    >
      <InfoCard
        icon={isBackup ? 'archive' : 'repeat'}
        tint={isBackup ? 'accent' : 'blue'}
        title={fileTitle}
        detail={fileName}
      />
      {!hasChanges && (
        <Banner
          icon="checkmark-circle"
          tint="success"
          title={t('restore.unchangedTitle')}
          message={t('restore.unchangedMessage')}
        />
      )}
      {isBackup && source.missingPhotoCount > 0 && (
        <Banner
          icon="images"
          title={t('restore.missingPhotos', { count: source.missingPhotoCount })}
        />
      )}
      <SectionHeader title={t('restore.contents')} />
      <ChangeSummary counts={counts} />
      {hasChanges && (
        <Text variant="caption" isMuted>
          {t('restore.mergeRule')}
        </Text>
      )}
      {!isBackup && counts.routines.added + counts.routines.undeleted > 0 && (
        <LoopHabitList habits={source.habits} />
      )}
    </TaskLayout>
  );
}
