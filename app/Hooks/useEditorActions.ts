import type { Runtime } from '@Store/runtime';
import { useRef, useState } from 'react';

import { useActionRunner } from './useActionRunner';
import { useUnsavedChangesGuard } from './useUnsavedChangesGuard';

interface EditorActions {
  /** Runs a save or a deletion, and closes the editor when it succeeds. */
  runAndClose: (action: (runtime: Runtime) => Promise<unknown>) => Promise<boolean>;
  /** True while an action runs, and after one has succeeded. */
  isBusy: boolean;
}

/** Also asks before the editor closes in any other way with unsaved changes. */
export function useEditorActions(hasUnsavedChanges: boolean): EditorActions {
  const { runAction, isRunning } = useActionRunner();
  const closeEditor = useUnsavedChangesGuard(hasUnsavedChanges);
  const [isClosing, setIsClosing] = useState(false);
  // The editor still receives taps during its closing transition.
  const hasSucceededRef = useRef(false);

  async function runAndClose(action: (runtime: Runtime) => Promise<unknown>): Promise<boolean> {
    if (hasSucceededRef.current) return false;
    return runAction(async (runtime) => {
      await action(runtime);
      hasSucceededRef.current = true;
      setIsClosing(true);
      closeEditor();
    });
  }

  return { runAndClose, isBusy: isRunning || isClosing };
}
