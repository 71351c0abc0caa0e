import { Banner } from '@Components/Banner';
import { Chip } from '@Components/Chip';
import { FormSection } from '@Components/FormSection';
import { Column, Row } from '@Components/Layout';
import { EVENT_REMINDER_OFFSETS } from '@Constants/limits';
import type { EventInput } from '@Domain/inputSchemas';
import { getEventReminderInstant } from '@Domain/reminders';
import { useClock } from '@Hooks/useClock';
import { useReminderOffsetLabel } from '@Hooks/useReminderOffsetLabel';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

export function ReminderOffsetField({ control }: { control: Control<EventInput> }) {
  const { t } = useTranslation();
  const getOffsetLabel = useReminderOffsetLabel();
  const now = useClock('now');
  const { field } = useController({ control, name: 'reminderOffsetMin' });
  const [date, time] = useWatch({ control, name: ['date', 'time'] });
  const reminderInstant = getEventReminderInstant({ date, time, reminderOffsetMin: field.value });

  // Without a time, the offsets under one day remind at the same time, and share one option.
  const selectedLabel = getOffsetLabel({ time, reminderOffsetMin: field.value });
  const options = [null, ...EVENT_REMINDER_OFFSETS, field.value]
    .map((offset) => ({ offset, label: getOffsetLabel({ time, reminderOffsetMin: offset }) }))
    .filter(({ label }, index, all) => all.findIndex((other) => other.label === label) === index);

  return (
    <FormSection title={t('eventEditor.reminder')}>
      <Row role="radiogroup" aria-label={t('eventEditor.reminder')} gap="sm" isWrapping>
        {options.map(({ offset, label }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={label === selectedLabel}
            onPress={() => field.onChange(offset)}
          />
        ))}
      </Row>
      {reminderInstant !== null && reminderInstant <= now && (
        <Column role="alert" aria-live="polite">
          <Banner
            icon="notifications-off"
            title={t('eventEditor.reminderPassed')}
            message={t('eventEditor.reminderPassedMessage')}
          />
        </Column>
      )}
    </FormSection>
  );
}
