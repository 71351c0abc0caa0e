import { Button } from '@Components/Button';
import { TaskProgress } from '@Components/FileTask/TaskProgress';
import { TaskResult } from '@Components/FileTask/TaskResult';
import { NavigationHeader } from '@Components/NavigationHeader';
import { Screen } from '@Components/Screen';
import { useFileLabels } from '@Hooks/useFileLabels';
import { useSetting } from '@Hooks/useSetting';
import { useTranslation } from 'react-i18next';

import { ExportOptions } from './Components/ExportOptions';
import { ExportResult } from './Components/ExportResult';
import { useExport } from './hooks/useExport';

function BackupStep() {
  const { t } = useTranslation();
  const { getProblemMessage } = useFileLabels();
  const mode = useSetting('mode');
  const { progress, failure, missingPhotoCount, finishedExport, ...actions } = useExport();

  if (progress) {
    const title = t(`backup.progress.${progress.step}`);
    return <TaskProgress title={title} percent={progress.percent} onCancel={actions.cancelTask} />;
  }
  if (failure) {
    const retryExport = () => void actions.startExport(failure.step === 'csv' ? 'csv' : 'zip');
    return (
      <TaskResult
        icon="alert-circle"
        tint="warning"
        title={t('backup.failedTitle')}
        message={failure.problem ? getProblemMessage(failure.problem) : t('backup.failedMessage')}
        footer={
          <>
            <Button label={t('common.retry')} icon="refresh" onPress={retryExport} />
            <Button label={t('common.cancel')} variant="secondary" onPress={actions.resetExport} />
          </>
        }
      />
    );
  }
  if (missingPhotoCount > 0) {
    return (
      <TaskResult
        icon="images"
        tint="warning"
        title={t('backup.missingPhotos', { count: missingPhotoCount })}
        message={t(`backup.missingPhotosMessage.${mode}`)}
        footer={
          <>
            <Button label={t('backup.continue')} onPress={() => void actions.writeExport('zip')} />
            {mode === 'cloud' ? (
              <Button
                label={t('common.retry')}
                variant="secondary"
                onPress={() => void actions.startExport('zip')}
              />
            ) : (
              <Button
                label={t('common.cancel')}
                variant="secondary"
                onPress={actions.resetExport}
              />
            )}
          </>
        }
      />
    );
  }
  if (finishedExport) {
    const shareFile = () => void actions.shareExport(finishedExport);
    return <ExportResult file={finishedExport} onShare={shareFile} onDone={actions.resetExport} />;
  }
  return <ExportOptions onSelect={(format) => void actions.startExport(format)} />;
}

export function BackupScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <NavigationHeader title={t('backup.title')} />
      <BackupStep />
    </Screen>
  );
}
