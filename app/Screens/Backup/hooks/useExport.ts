import { useRuntime } from '@Contexts/RuntimeProvider';
import { useCancelableTask } from '@Hooks/useCancelableTask';
import { useToast } from '@Hooks/useToast';
import type { ExportFormat } from '@Services/Backup/backupServices';
import { exportData, fetchMissingPhotos, type FinishedExport } from '@Store/Backup/exportActions';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

export function useExport() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const showToast = useToast();
  const { runTask, clearFailure, ...task } = useCancelableTask<ExportFormat | 'photos'>();
  const [missingPhotoCount, setMissingPhotoCount] = useState(0);
  const [finishedExport, setFinishedExport] = useState<FinishedExport | null>(null);
  // Android rejects a second share while the sheet is open.
  const isSharingRef = useRef(false);

  async function shareExport(file: FinishedExport) {
    if (isSharingRef.current) return;
    isSharingRef.current = true;
    try {
      await file.share();
    } catch (error) {
      runtime.services.reportError(error);
      showToast({ kind: 'error', message: t('backup.shareFailed') });
    } finally {
      isSharingRef.current = false;
    }
  }

  async function writeExport(format: ExportFormat) {
    setMissingPhotoCount(0);
    const file = await runTask(format, (exportTask) => exportData(runtime, format, exportTask));
    if (!file) return;
    setFinishedExport(file);
    await shareExport(file);
  }

  /** A backup that would lack photos stops and sets `missingPhotoCount`. */
  async function startExport(format: ExportFormat) {
    if (format === 'csv') return writeExport(format);
    const missingCount = await runTask('photos', (photoTask) =>
      fetchMissingPhotos(runtime, photoTask),
    );
    if (missingCount === 0) return writeExport(format);
    setMissingPhotoCount(missingCount ?? 0);
  }

  function resetExport() {
    clearFailure();
    setMissingPhotoCount(0);
    setFinishedExport(null);
  }

  return {
    ...task,
    missingPhotoCount,
    finishedExport,
    startExport,
    writeExport,
    shareExport,
    resetExport,
  };
}
