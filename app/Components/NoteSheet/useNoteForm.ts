import { useRuntime } from '@Contexts/RuntimeProvider';
import { noteSchema } from '@Domain/inputSchemas';
import { useActionRunner } from '@Hooks/useActionRunner';
import { useFormResolver } from '@Hooks/useFormResolver';
import type { CapturedPhoto, PhotoSource } from '@Services/Photos/photoServices';
import { pickPhoto } from '@Store/photoActions';
import { createRecordTarget, saveRecord } from '@Store/recordActions';
import type { Runtime } from '@Store/runtime';
import type { CompletionRecord, OccurrenceKey } from '@Types/entities';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

const noteFormSchema = z.object({ note: noteSchema });

/** `stored` is the record's current photo, which a save leaves as it is. */
export type PhotoDraft =
  { kind: 'stored'; key: string } | { kind: 'captured'; photo: CapturedPhoto } | null;

export function useNoteForm(occurrence: OccurrenceKey, record: CompletionRecord | null) {
  const { services } = useRuntime();
  const { runAction, isRunning } = useActionRunner();
  // Fixed at opening, so a note begun before midnight is saved to that day.
  const [target] = useState(() => createRecordTarget(services, occurrence, record));
  const [initialPhoto] = useState<PhotoDraft>(
    record?.photoRemoteKey ? { kind: 'stored', key: record.photoRemoteKey } : null,
  );
  const [photo, setPhoto] = useState(initialPhoto);
  const [photoFailure, setPhotoFailure] = useState<'denied' | 'failed' | null>(null);
  const form = useForm({
    mode: 'onChange',
    defaultValues: { note: record?.note ?? '' },
    resolver: useFormResolver(noteFormSchema),
  });
  const [savedNote, setSavedNote] = useState(record?.note ?? '');
  // Read on demand: `formState.isDirty` lags behind typing until validation has finished.
  const isNoteChanged = () => form.getValues('note') !== savedNote;
  const isPhotoChanged = photo !== initialPhoto;

  /** An unchanged field is omitted, so an edit that synced in meanwhile is kept. */
  const getNoteChange = () => (isNoteChanged() ? form.getValues('note') : undefined);

  async function saveNote(): Promise<boolean> {
    if (!(await form.trigger())) return false;
    const capturedBytes = photo?.kind === 'captured' ? photo.photo.bytes : null;
    const changes = {
      note: getNoteChange(),
      photoBytes: isPhotoChanged ? capturedBytes : undefined,
    };
    return runAction((runtime) => saveRecord(runtime, target, changes));
  }

  function clearNote(): Promise<boolean> {
    return runAction((runtime) => saveRecord(runtime, target, { note: null, photoBytes: null }));
  }

  async function openPicker(runtime: Runtime, source: PhotoSource) {
    try {
      const result = await pickPhoto(runtime, target, source);
      if (result.status === 'picked') setPhoto({ kind: 'captured', photo: result.photo });
      setPhotoFailure(result.status === 'denied' ? 'denied' : null);
    } catch (error) {
      services.reportError(error);
      setPhotoFailure('failed');
    }
  }

  /** Saves the note first: Android can destroy the activity while the picker is open. */
  async function addPhoto(source: PhotoSource): Promise<void> {
    if (!(await form.trigger())) return;
    await runAction(async (runtime) => {
      const note = form.getValues('note');
      await saveRecord(runtime, target, { note: getNoteChange() });
      setSavedNote(note);
      form.resetField('note', { defaultValue: note });
      await openPicker(runtime, source);
    });
  }

  return {
    control: form.control,
    photo,
    photoFailure,
    hasUnsavedChanges: () => isNoteChanged() || isPhotoChanged,
    isDirty: form.formState.isDirty || isPhotoChanged,
    isBusy: isRunning,
    saveNote,
    clearNote,
    addPhoto,
    removePhoto: () => setPhoto(null),
  };
}
