import { EditedRowLoader } from '@Components/EditedRowLoader';
import { editedEventQuery } from '@Store/editorQueries';
import type { RootScreenProps } from '@Types/navigation';
import { useTranslation } from 'react-i18next';

import { EventForm } from './Components/EventForm';

export function EventEditorScreen({ route }: RootScreenProps<'EventEditor'>) {
  const { t } = useTranslation();
  const { eventId, date } = route.params ?? {};
  if (eventId === undefined) return <EventForm initialDate={date} />;
  return (
    <EditedRowLoader
      key={eventId}
      title={t('eventEditor.editTitle')}
      deletedTitle={t('eventEditor.notFound')}
      query={editedEventQuery}
      rowId={eventId}
      renderEditor={(event, isDeleted) => <EventForm event={event} isDeleted={isDeleted} />}
    />
  );
}
