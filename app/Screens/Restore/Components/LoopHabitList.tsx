import { Card } from '@Components/Card';
import { Column } from '@Components/Layout';
import { SectionHeader } from '@Components/SectionHeader';
import { Text } from '@Components/Text';
import { WEEKDAYS_FROM_MONDAY } from '@Domain/dates';
import { useFormatter } from '@Hooks/useFormatter';
import type { ImportedHabit } from '@Services/Backup/loopRows';
import { useTranslation } from 'react-i18next';

/** How each habit continues, since Taproot has no "N times in M days" schedule. */
export function LoopHabitList({ habits }: { habits: ImportedHabit[] }) {
  const { t } = useTranslation();
  const { formatList, formatWeekday } = useFormatter();

  function getScheduleLabel({ habit, routine }: ImportedHabit): string {
    if (!routine.active) return t('restore.habits.archived');
    const { repetitionCount, dayCount } = habit.frequency;
    if (repetitionCount >= dayCount) return t('common.everyDay');
    const frequency = { count: repetitionCount, dayCount };
    if (routine.repeatType === 'daily') return t('restore.habits.continuesDaily', frequency);
    const weekdayNames = WEEKDAYS_FROM_MONDAY.filter((weekday) =>
      routine.weekdays.includes(weekday),
    ).map((weekday) => formatWeekday(weekday, 'short'));
    return t('restore.habits.continuesOn', { ...frequency, weekdays: formatList(weekdayNames) });
  }

  return (
    <>
      <SectionHeader title={t('restore.habits.title')} />
      <Card>
        <Column gap="md">
          {habits.map((item) => (
            <Column key={item.routine.id} accessible>
              <Text variant="row" weight="500">
                {item.routine.name}
              </Text>
              <Text variant="caption" isMuted>
                {getScheduleLabel(item)}
              </Text>
            </Column>
          ))}
        </Column>
      </Card>
      <Text variant="caption" isMuted>
        {t('restore.habits.footnote')}
      </Text>
    </>
  );
}
