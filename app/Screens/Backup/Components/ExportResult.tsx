import { Button } from '@Components/Button';
import { InfoCard } from '@Components/FileTask/InfoCard';
import { TaskResult } from '@Components/FileTask/TaskResult';
import { useFileLabels } from '@Hooks/useFileLabels';
import type { FinishedExport } from '@Store/Backup/exportActions';
import { useTranslation } from 'react-i18next';

interface ExportResultProps {
  file: FinishedExport;
  onShare: () => void;
  onDone: () => void;
}

export function ExportResult({ file, onShare, onDone }: ExportResultProps) {
  const { t } = useTranslation();
  const { getSizeLabel } = useFileLabels();
  return (
    <TaskResult
      icon="checkmark-circle"
      tint="success"
      title={t(`backup.ready.${file.format}.title`)}
      message={t(`backup.ready.${file.format}.message`)}
      footer={
        <>
          <Button label={t('backup.share')} icon="share-outline" onPress={onShare} />
          <Button label={t('common.done')} variant="secondary" onPress={onDone} />
        </>
      }
    >
      <InfoCard
        icon={file.format === 'zip' ? 'archive' : 'grid'}
        title={file.fileName}
        detail={getSizeLabel(file.byteCount)}
      />
    </TaskResult>
  );
}
