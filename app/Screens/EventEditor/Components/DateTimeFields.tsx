import { FormSection } from '@Components/FormSection';
import { ListGroup } from '@Components/ListRow';
import { PickerField } from '@Components/PickerField';
import { SwitchRow } from '@Components/SwitchRow';
import { formatMinuteOfDay } from '@Domain/dates';
import type { EventInput } from '@Domain/inputSchemas';
import { useClock } from '@Hooks/useClock';
import { useDateLabels } from '@Hooks/useDateLabels';
import { useTimeToggle } from '@Hooks/useTimeToggle';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

const LAST_HOUR = 23;

export function DateTimeFields({ control }: { control: Control<EventInput> }) {
  const { t } = useTranslation();
  const { getDateLabel, getRelativeDateLabel } = useDateLabels();
  const { field: date } = useController({ control, name: 'date' });
  const { field: time } = useController({ control, name: 'time' });
  const nextHour = Math.min(useClock('now').getHours() + 1, LAST_HOUR);
  const setHasTime = useTimeToggle(time.value, formatMinuteOfDay(nextHour * 60), time.onChange);
  const relativeLabel = getRelativeDateLabel(date.value);

  return (
    <FormSection title={t('eventEditor.when')}>
      <ListGroup>
        <SwitchRow
          icon="sunny"
          title={t('events.allDay')}
          isOn={time.value === null}
          onChange={(isAllDay) => setHasTime(!isAllDay)}
        />
        <PickerField
          label={t('eventEditor.date')}
          mode="date"
          value={date.value}
          detail={relativeLabel === getDateLabel(date.value) ? undefined : relativeLabel}
          onChange={date.onChange}
        />
        {time.value !== null && (
          <PickerField
            label={t('eventEditor.time')}
            mode="time"
            value={time.value}
            onChange={time.onChange}
          />
        )}
      </ListGroup>
    </FormSection>
  );
}
