import { useRuntime } from '@Contexts/RuntimeProvider';
import { getOccurrenceId } from '@Domain/occurrenceId';
import { useActionRunner } from '@Hooks/useActionRunner';
import { useDoubleTapGuard } from '@Hooks/useDoubleTapGuard';
import { useOpenEditorCount } from '@Hooks/useOpenEditorCount';
import { markPrompted, restOccurrences } from '@Store/missedDayActions';
import { type SelectableStatus, setOccurrenceStatus } from '@Store/occurrenceActions';
import type { Runtime } from '@Store/runtime';
import type { RoutineOccurrence } from '@Store/todayQuery';
import { useEffect, useState } from 'react';

import { useIsPromptAllowed } from './useIsPromptAllowed';

export type MissedDayAnswer = Exclude<SelectableStatus, 'unsettled'>;

/** `answered` and `resolving` keep the card on screen although its occurrence is settled. */
type PromptPhase = 'asking' | 'answered' | 'resolving' | 'closed';

interface PromptState extends RoutineOccurrence {
  id: string;
  phase: PromptPhase;
  /** 1-based position in this run of consecutive prompts. */
  position: number;
}

export interface MissedDayPrompt extends PromptState {
  /** Occurrences that have not been asked about yet, without this one. */
  queuedCount: number;
  saveAnswer: (answer: MissedDayAnswer) => void;
  restAll: () => void;
  dismiss: () => void;
  close: () => void;
}

/**
 * The occurrence that the missed-day card asks about, or null. It is kept in state, because showing
 * it sets `promptedAt`, which excludes it from every later run.
 */
export function useMissedDayPrompt(
  unsettled: readonly RoutineOccurrence[],
  isReloading: boolean,
): MissedDayPrompt | null {
  const runtime = useRuntime();
  const { runAction } = useActionRunner();
  const { startGuard } = useDoubleTapGuard();
  const isAllowed = useIsPromptAllowed();
  const hasOpenSheet = useOpenEditorCount() > 0;
  const [state, setState] = useState<PromptState | null>(null);
  // Prevents a repeated prompt when the `promptedAt` write has failed or not been read back yet.
  const [shownIds, setShownIds] = useState<readonly string[]>([]);

  const candidates = unsettled.map((item) => ({ ...item, id: getOccurrenceId(item.occurrence) }));
  const queue = candidates.filter(
    ({ id, occurrence }) => !occurrence.storedRow?.promptedAt && !shownIds.includes(id),
  );
  const current = candidates.find(({ id }) => id === state?.id);
  const isFinished = !state || state.phase === 'closed' || (state.phase === 'asking' && !current);

  if (isFinished && isAllowed && !isReloading && !hasOpenSheet) {
    const [next] = queue;
    if (next) {
      setState({ ...next, phase: 'asking', position: (state?.position ?? 0) + 1 });
      setShownIds([...shownIds, next.id]);
    } else if (state) {
      setState(null);
    }
  }

  const shownOccurrence = state?.occurrence;
  useEffect(() => {
    if (shownOccurrence) markPrompted(runtime, shownOccurrence).catch(runtime.services.reportError);
  }, [runtime, shownOccurrence]);

  if (!state || !isAllowed || (state.phase === 'asking' && !current)) return null;

  const setPhase = (phase: PromptPhase) => setState((latest) => latest && { ...latest, phase });

  function submitAnswer(action: (context: Runtime) => Promise<void>, nextPhase: PromptPhase) {
    void runAction(async (context) => {
      setPhase('answered');
      try {
        await action(context);
      } catch (error) {
        setPhase('asking');
        throw error;
      }
      startGuard(() => setPhase(nextPhase));
    });
  }

  return {
    ...state,
    routine: current?.routine ?? state.routine,
    queuedCount: queue.length,
    saveAnswer(answer) {
      const saveStatus = async (context: Runtime) => {
        await setOccurrenceStatus(context, state.occurrence, answer);
        context.services.haptics.play(answer === 'done' ? 'completion' : 'selection');
      };
      submitAnswer(saveStatus, answer === 'missed' ? 'resolving' : 'closed');
    },
    restAll() {
      const keys = [state, ...queue].map(({ occurrence }) => occurrence);
      submitAnswer((context) => restOccurrences(context, keys), 'closed');
    },
    dismiss() {
      setPhase('answered');
      startGuard(() => setPhase('closed'));
    },
    close: () => setPhase('closed'),
  };
}
