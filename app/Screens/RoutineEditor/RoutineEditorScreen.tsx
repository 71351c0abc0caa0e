import { EditedRowLoader } from '@Components/EditedRowLoader';
import { editedRoutineQuery } from '@Store/editorQueries';
import type { RootScreenProps } from '@Types/navigation';
import { useTranslation } from 'react-i18next';

import { RoutineForm } from './Components/RoutineForm';

export function RoutineEditorScreen({ route }: RootScreenProps<'RoutineEditor'>) {
  const { t } = useTranslation();
  const { routineId, preset } = route.params ?? {};
  if (routineId === undefined) return <RoutineForm preset={preset} />;
  return (
    <EditedRowLoader
      key={routineId}
      title={t('routineEditor.editTitle')}
      deletedTitle={t('routineEditor.notFound')}
      query={editedRoutineQuery}
      rowId={routineId}
      renderEditor={(routine, isDeleted) => <RoutineForm routine={routine} isDeleted={isDeleted} />}
    />
  );
}
