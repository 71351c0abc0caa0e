import { useActionRunner } from '@Hooks/useActionRunner';
import { useDoubleTapGuard } from '@Hooks/useDoubleTapGuard';
import { useUndoConfirmation } from '@Hooks/useUndoConfirmation';
import { completeOccurrence, undoCompletion } from '@Store/occurrenceActions';
import type { RoutineItem } from '@Store/todayQuery';
import type { CompletionRecord } from '@Types/entities';

/** Returns the checkbox's handler. `onCompleted` is called after the check has animated. */
export function useCompletionToggle(
  item: RoutineItem,
  onCompleted: (item: RoutineItem, record: CompletionRecord) => void,
): () => Promise<void> {
  const { runAction } = useActionRunner();
  const { isGuarding, startGuard } = useDoubleTapGuard();
  const confirmUndo = useUndoConfirmation();
  const { occurrence, routine, records } = item;

  return async function toggleCompletion() {
    if (isGuarding) return;
    if (occurrence.status !== 'done') {
      await runAction(async (runtime) => {
        const record = await completeOccurrence(runtime, occurrence);
        runtime.services.haptics.play('completion');
        startGuard(() => onCompleted(item, record));
      });
    } else if (await confirmUndo(routine.name, records)) {
      await runAction((runtime) => undoCompletion(runtime, occurrence));
    }
  };
}
