import { pickChangedFields } from '@Domain/changedFields';
import { type EventInput, eventInputSchema } from '@Domain/inputSchemas';
import { useToday } from '@Hooks/useClock';
import { useConfirm } from '@Hooks/useConfirm';
import { useDateLabels } from '@Hooks/useDateLabels';
import { useEditorActions } from '@Hooks/useEditorActions';
import { useFormResolver } from '@Hooks/useFormResolver';
import { useToast } from '@Hooks/useToast';
import { addEvent, deleteEvent, updateEvent } from '@Store/eventActions';
import type { CalendarEvent, DateString } from '@Types/entities';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

export interface EventFormOptions {
  /** The event as it was when the editor opened. Omit it to add one. */
  event?: CalendarEvent;
  isDeleted?: boolean;
  /** The date of a new event; today by default. */
  initialDate?: DateString;
}

function toInput({ title, date, time, note, reminderOffsetMin }: CalendarEvent): EventInput {
  return { title, date, time, note: note ?? '', reminderOffsetMin };
}

export function useEventForm({ event, isDeleted = false, initialDate }: EventFormOptions) {
  const { t } = useTranslation();
  const { getDateLabel } = useDateLabels();
  const confirm = useConfirm();
  const showToast = useToast();
  const today = useToday();
  const initialInput = event
    ? toInput(event)
    : { title: '', date: initialDate ?? today, time: null, note: '', reminderOffsetMin: null };
  const { control, formState, handleSubmit } = useForm<EventInput>({
    resolver: useFormResolver(eventInputSchema),
    mode: 'onChange',
    defaultValues: initialInput,
  });
  const { runAndClose, isBusy } = useEditorActions(formState.isDirty);

  const save = handleSubmit((input) =>
    runAndClose(async (runtime) => {
      if (event && !isDeleted) {
        await updateEvent(runtime, event.id, pickChangedFields(initialInput, input));
      } else {
        await addEvent(runtime, input);
      }
      // On another date, the event may be absent from the screen that the editor returns to.
      if (input.date !== initialInput.date) {
        const message = t('eventEditor.savedOnDate', { date: getDateLabel(input.date, 'short') });
        showToast({ kind: 'success', message });
      }
      if (input.reminderOffsetMin !== null) {
        void runtime.reminders.requestPermissionIfNeeded();
      }
    }),
  );

  async function confirmAndDelete({ id, title }: CalendarEvent) {
    const isConfirmed = await confirm({
      title: t('editor.deleteTitle', { name: title }),
      message: t('eventEditor.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await runAndClose((runtime) => deleteEvent(runtime, id));
  }

  return { control, save, confirmAndDelete, isDeletedElsewhere: isDeleted && !isBusy };
}
