import { useRuntime } from '@Contexts/RuntimeProvider';
import { reportActionFailure } from '@Store/actionFailure';
import type { Runtime } from '@Store/runtime';
import { useCallback, useRef, useState } from 'react';

interface ActionRunner {
  /**
   * Resolves to true when `action` succeeds. A failure shows a toast and resolves to false, so the
   * caller keeps the user's input. A call made while another is running is ignored.
   */
  runAction: (action: (runtime: Runtime) => Promise<unknown>) => Promise<boolean>;
  isRunning: boolean;
}

export function useActionRunner(): ActionRunner {
  const runtime = useRuntime();
  const [isRunning, setIsRunning] = useState(false);
  // State updates too late to stop a second tap in the same frame.
  const isLockedRef = useRef(false);

  const runAction = useCallback<ActionRunner['runAction']>(
    async (action) => {
      if (isLockedRef.current) return false;
      isLockedRef.current = true;
      setIsRunning(true);
      try {
        await action(runtime);
        return true;
      } catch (error) {
        reportActionFailure(runtime, error);
        return false;
      } finally {
        isLockedRef.current = false;
        setIsRunning(false);
      }
    },
    [runtime],
  );

  return { runAction, isRunning };
}
