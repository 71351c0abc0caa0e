import { EditorForm } from '@Components/EditorForm';
import { FormTextField } from '@Components/FormTextField';
import { MAX_LENGTH } from '@Constants/limits';
import { useTranslation } from 'react-i18next';

import { type EventFormOptions, useEventForm } from '../hooks/useEventForm';
import { DateTimeFields } from './DateTimeFields';
import { ReminderOffsetField } from './ReminderOffsetField';

export function EventForm(options: EventFormOptions) {
  const { event } = options;
  const { t } = useTranslation();
  const { control, save, confirmAndDelete, isDeletedElsewhere } = useEventForm(options);
  return (
    <EditorForm
      title={t(event ? 'eventEditor.editTitle' : 'eventEditor.newTitle')}
      isDeleted={isDeletedElsewhere}
      onSave={() => void save()}
      deletion={
        event && { label: t('eventEditor.delete'), onPress: () => void confirmAndDelete(event) }
      }
    >
      <FormTextField
        control={control}
        name="title"
        label={t('eventEditor.title')}
        placeholder={t('eventEditor.titlePlaceholder')}
        lengthLimit={MAX_LENGTH.eventTitle}
        autoFocus={!event}
        returnKeyType="done"
      />
      <DateTimeFields control={control} />
      <ReminderOffsetField control={control} />
      <FormTextField
        control={control}
        name="note"
        label={t('eventEditor.note')}
        placeholder={t('eventEditor.notePlaceholder')}
        lengthLimit={MAX_LENGTH.note}
        multiline
      />
    </EditorForm>
  );
}
