import { useRuntime } from '@Contexts/RuntimeProvider';
import { FileError, type FileProblem } from '@Services/Backup/fileError';
import type { Task } from '@Services/Backup/task';
import { useEffect, useRef, useState } from 'react';

interface CancelableTask<Step> {
  /** Null while nothing runs. */
  progress: { step: Step; percent: number } | null;
  /** The latest run's failure. `problem` is null when the cause is not a refused file. */
  failure: { step: Step; problem: FileProblem | null } | null;
  /** Resolves to null after a failure or cancellation, or while another task is running. */
  runTask: <Result>(
    step: Step,
    operation: (task: Task) => Promise<Result>,
  ) => Promise<Result | null>;
  cancelTask: () => void;
  clearFailure: () => void;
}

/** Runs one long file operation at a time. Unmounting cancels it. */
export function useCancelableTask<Step extends string>(): CancelableTask<Step> {
  const { services } = useRuntime();
  const [progress, setProgress] = useState<CancelableTask<Step>['progress']>(null);
  const [failure, setFailure] = useState<CancelableTask<Step>['failure']>(null);
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const runTask: CancelableTask<Step>['runTask'] = async (step, operation) => {
    if (controllerRef.current) return null;
    const controller = new AbortController();
    controllerRef.current = controller;
    let reportedPercent = 0;

    function onProgress(fraction: number) {
      const percent = Math.floor(fraction * 100);
      if (percent <= reportedPercent) return;
      reportedPercent = percent;
      setProgress({ step, percent });
    }

    setFailure(null);
    setProgress({ step, percent: 0 });
    try {
      return await operation({ signal: controller.signal, onProgress });
    } catch (error) {
      if (controller.signal.aborted) return null;
      const problem = error instanceof FileError ? error.problem : null;
      if (!problem) services.reportError(error);
      setFailure({ step, problem });
      return null;
    } finally {
      controllerRef.current = null;
      setProgress(null);
    }
  };

  return {
    progress,
    failure,
    runTask,
    cancelTask: () => controllerRef.current?.abort(),
    clearFailure: () => setFailure(null),
  };
}
