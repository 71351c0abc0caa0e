import { isInRange } from '@Domain/dates';
import { getPromptRange } from '@Domain/missedDays';
import { useActionRunner } from '@Hooks/useActionRunner';
import { useToday } from '@Hooks/useClock';
import type { AgendaItem } from '@Store/calendarQueries';
import {
  type SelectableStatus,
  setOccurrenceStatus,
  undoCompletion,
} from '@Store/occurrenceActions';
import type { CompletionRecord } from '@Types/entities';
import { useState } from 'react';

import { MissedResolutionSheet } from '../MissedResolution/MissedResolutionSheet';
import { NoteSheet } from '../NoteSheet/NoteSheet';
import { OccurrenceSheet } from './OccurrenceSheet';

type EditorStep =
  { kind: 'status' } | { kind: 'resolution' } | { kind: 'note'; record: CompletionRecord | null };

/** The sheets that edit one occurrence, one at a time. */
export function OccurrenceEditor({ item, onClose }: { item: AgendaItem; onClose: () => void }) {
  const { routine, occurrence, notes } = item;
  const today = useToday();
  const { runAction } = useActionRunner();
  const [step, setStep] = useState<EditorStep>({ kind: 'status' });

  async function changeStatus(status: SelectableStatus) {
    const isSaved = await runAction(async (runtime) => {
      // An empty record would keep its completion time; one with a note or a photo must stay.
      await (status === 'unsettled' && notes.length === 0
        ? undoCompletion(runtime, occurrence)
        : setOccurrenceStatus(runtime, occurrence, status));
      runtime.services.haptics.play(status === 'done' ? 'completion' : 'selection');
    });
    if (!isSaved) return;
    if (status === 'missed' && isInRange(occurrence.date, getPromptRange(today))) {
      setStep({ kind: 'resolution' });
    } else {
      onClose();
    }
  }

  switch (step.kind) {
    case 'status':
      return (
        <OccurrenceSheet
          item={item}
          onChangeStatus={(status) => void changeStatus(status)}
          onEditNote={(record) => setStep({ kind: 'note', record })}
          onClose={onClose}
        />
      );
    case 'resolution':
      return <MissedResolutionSheet occurrence={occurrence} routine={routine} onClose={onClose} />;
    case 'note':
      return (
        <NoteSheet
          occurrence={occurrence}
          routine={routine}
          record={step.record}
          onClose={onClose}
        />
      );
  }
}
