import type { CompletionRecord } from '@Types/entities';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './useConfirm';

function getMessageKey(hasNote: boolean, hasPhoto: boolean) {
  if (hasNote) return hasPhoto ? 'undo.messageWithNoteAndPhoto' : 'undo.messageWithNote';
  return hasPhoto ? 'undo.messageWithPhoto' : 'undo.message';
}

/** Returns a function that asks before `undoCompletion`, and says what it deletes. */
export function useUndoConfirmation() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return function confirmUndo(routineName: string, records: readonly CompletionRecord[]) {
    const hasNote = records.some(({ note }) => note !== null);
    const hasPhoto = records.some(({ photoRemoteKey }) => photoRemoteKey !== null);
    return confirm({
      title: t('undo.title', { name: routineName }),
      message: t(getMessageKey(hasNote, hasPhoto)),
      confirmLabel: t('undo.confirm'),
      cancelLabel: t('undo.keep'),
      isDestructive: hasNote || hasPhoto,
    });
  };
}
