import { useRuntime } from '@Contexts/RuntimeProvider';
import { useCancelableTask } from '@Hooks/useCancelableTask';
import type { PickedFile } from '@Services/Backup/backupServices';
import {
  applyRestore,
  planRestore,
  type RestoreCounts,
  type RestorePlan,
} from '@Store/Backup/restoreActions';
import { useEffect, useRef, useState } from 'react';

interface RestoreResult {
  kind: RestorePlan['source']['kind'];
  counts: RestoreCounts;
}

export function useRestore() {
  const runtime = useRuntime();
  const { runTask, progress, failure, cancelTask } = useCancelableTask<'pick' | 'read' | 'apply'>();
  const [fileName, setFileName] = useState('');
  const [plan, setPlan] = useState<RestorePlan | null>(null);
  const [result, setResult] = useState<RestoreResult | null>(null);
  const fileRef = useRef<PickedFile | null>(null);

  useEffect(() => () => fileRef.current?.release(), []);

  async function chooseFile() {
    const file = await runTask('pick', async ({ signal }) => {
      const pickedFile = await runtime.services.backupFiles.pickFile();
      if (!signal.aborted) return pickedFile;
      pickedFile?.release();
      return null;
    });
    if (!file) return;
    fileRef.current?.release();
    fileRef.current = file;
    setPlan(null);
    setFileName(file.name);
    setPlan(await runTask('read', (task) => planRestore(runtime, file, task)));
  }

  /** After a failure or cancellation the plan stays, for another attempt. */
  async function confirmRestore() {
    if (!plan) return;
    const counts = await runTask('apply', (task) => applyRestore(runtime, plan, task));
    if (counts) setResult({ kind: plan.source.kind, counts });
  }

  return { progress, failure, fileName, plan, result, chooseFile, confirmRestore, cancelTask };
}
