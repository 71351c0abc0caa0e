import { Button } from '@Components/Button';
import { InfoCard } from '@Components/FileTask/InfoCard';
import { TaskProgress } from '@Components/FileTask/TaskProgress';
import { TaskResult } from '@Components/FileTask/TaskResult';
import { NavigationHeader } from '@Components/NavigationHeader';
import { Screen } from '@Components/Screen';
import { useFileLabels } from '@Hooks/useFileLabels';
import type { RootScreenProps } from '@Types/navigation';
import { useTranslation } from 'react-i18next';

import { ChangeSummary } from './Components/ChangeSummary';
import { RestoreIntro } from './Components/RestoreIntro';
import { RestorePreview } from './Components/RestorePreview';
import { useRestore } from './hooks/useRestore';

function RestoreStep({ onFinish }: { onFinish: () => void }) {
  const { t } = useTranslation();
  const { getProblemMessage } = useFileLabels();
  const { progress, failure, fileName, plan, result, ...actions } = useRestore();
  const chooseFile = () => void actions.chooseFile();
  const confirmRestore = () => void actions.confirmRestore();

  if (result) {
    return (
      <TaskResult
        icon="checkmark-circle"
        tint="success"
        title={t(`restore.${result.kind}.doneTitle`)}
        message={t(`restore.${result.kind}.doneMessage`)}
        footer={<Button label={t('restore.openToday')} onPress={onFinish} />}
      >
        <ChangeSummary counts={result.counts} />
      </TaskResult>
    );
  }
  if (progress && progress.step !== 'pick') {
    const title = t(`restore.progress.${progress.step}`);
    return <TaskProgress title={title} percent={progress.percent} onCancel={actions.cancelTask} />;
  }
  if (failure) {
    const { step, problem } = failure;
    return (
      <TaskResult
        icon="alert-circle"
        tint="warning"
        title={t(step === 'apply' ? 'restore.applyFailedTitle' : 'restore.readFailedTitle')}
        message={problem ? getProblemMessage(problem) : t('restore.failedMessage')}
        footer={
          step === 'apply' ? (
            <Button label={t('common.retry')} icon="refresh" onPress={confirmRestore} />
          ) : (
            <Button label={t('restore.chooseAnother')} onPress={chooseFile} />
          )
        }
      >
        {step !== 'pick' && (
          <InfoCard
            icon="document"
            tint="neutral"
            title={fileName}
            detail={t('restore.nothingChanged')}
          />
        )}
      </TaskResult>
    );
  }
  const pickerProps = { isPicking: progress !== null, onChooseFile: chooseFile };
  return plan ? (
    <RestorePreview fileName={fileName} plan={plan} onConfirm={confirmRestore} {...pickerProps} />
  ) : (
    <RestoreIntro {...pickerProps} />
  );
}

export function RestoreScreen({ navigation }: RootScreenProps<'Restore'>) {
  const { t } = useTranslation();
  return (
    <Screen>
      <NavigationHeader title={t('restore.title')} />
      <RestoreStep onFinish={() => navigation.popTo('Tabs', { screen: 'Today' })} />
    </Screen>
  );
}
