import { EditorForm } from '@Components/EditorForm';
import { FormTextField } from '@Components/FormTextField';
import { Column, Row } from '@Components/Layout';
import { ListGroup } from '@Components/ListRow';
import { SwitchRow } from '@Components/SwitchRow';
import { MAX_LENGTH } from '@Constants/limits';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type RoutineFormOptions, useRoutineForm } from '../hooks/useRoutineForm';
import { CategoryField } from './CategoryField';
import { IconField } from './IconField';
import { ReminderField } from './ReminderField';
import { RepeatField } from './RepeatField';

export function RoutineForm(options: RoutineFormOptions) {
  const { routine, preset } = options;
  const { t } = useTranslation();
  const { control, save, confirmAndDelete, isDeletedElsewhere } = useRoutineForm(options);
  return (
    <EditorForm
      title={t(routine ? 'routineEditor.editTitle' : 'routineEditor.newTitle')}
      isDeleted={isDeletedElsewhere}
      onSave={() => void save()}
      deletion={
        routine && {
          label: t('routineEditor.delete'),
          onPress: () => void confirmAndDelete(routine),
        }
      }
    >
      <Row gap="md" align="flex-start">
        <IconField control={control} />
        <Column flex={1}>
          <FormTextField
            control={control}
            name="name"
            label={t('routineEditor.name')}
            isLabelHidden
            placeholder={t('routineEditor.namePlaceholder')}
            lengthLimit={MAX_LENGTH.routineName}
            autoFocus={!routine && !preset}
            returnKeyType="done"
          />
        </Column>
      </Row>
      <CategoryField control={control} />
      <RepeatField control={control} hasHistory={routine !== undefined} />
      <ReminderField control={control} routineId={routine?.id} />
      <ListGroup>
        <Controller
          control={control}
          name="active"
          render={({ field }) => (
            <SwitchRow
              icon="play"
              title={t('routineEditor.active')}
              subtitle={t('routineEditor.activeHint')}
              isOn={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </ListGroup>
    </EditorForm>
  );
}
