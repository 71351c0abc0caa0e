import { ListGroup } from '@Components/ListRow';
import { PickerField } from '@Components/PickerField';
import { SwitchRow } from '@Components/SwitchRow';
import type { RoutineInput } from '@Domain/inputSchemas';
import { useTimeToggle } from '@Hooks/useTimeToggle';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useNextReminderLabel } from '../hooks/useNextReminderLabel';

const DEFAULT_REMINDER_TIME = '08:00';

interface ReminderFieldProps {
  control: Control<RoutineInput>;
  routineId?: string;
}

export function ReminderField({ control, routineId }: ReminderFieldProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'reminderTime' });
  const setHasReminder = useTimeToggle(field.value, DEFAULT_REMINDER_TIME, field.onChange);
  const nextReminderLabel = useNextReminderLabel(control, routineId);
  return (
    <ListGroup>
      <SwitchRow
        icon="notifications"
        title={t('routineEditor.reminder')}
        isOn={field.value !== null}
        onChange={setHasReminder}
      />
      {field.value !== null && (
        <PickerField
          label={t('routineEditor.reminderTime')}
          mode="time"
          value={field.value}
          detail={nextReminderLabel}
          onChange={field.onChange}
        />
      )}
    </ListGroup>
  );
}
