import { DayRing } from '@Components/DayRing';
import { Row } from '@Components/Layout';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { SPACING } from '@Constants/theme';
import { getCompletionTotal } from '@Domain/completion';
import { getWeekday } from '@Domain/dates';
import { useDateLabels } from '@Hooks/useDateLabels';
import { useFormatter } from '@Hooks/useFormatter';
import { capitalize } from '@Locales/formatter';
import { useNavigation } from '@react-navigation/native';
import type { DayCompletion } from '@Store/todayQuery';
import type { DateString } from '@Types/entities';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

const DayButton = memo(function DayButton(props: { day: DayCompletion; isToday: boolean }) {
  const { day, isToday } = props;
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();
  const { getDateLabel } = useDateLabels();
  const navigation = useNavigation();
  const date = getDateLabel(day.date);
  const total = getCompletionTotal(day);
  return (
    <Touchable
      aria-label={total > 0 ? t('common.dayProgress', { date, done: day.doneCount, total }) : date}
      style={styles.day}
      onPress={() => navigation.navigate('DayDetail', { date: day.date })}
    >
      <Text
        variant="caption"
        weight={isToday ? '700' : '500'}
        isMuted={!isToday}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {capitalize(formatWeekday(getWeekday(day.date), 'short'))}
      </Text>
      <DayRing date={day.date} completionRate={day.completionRate} isHighlighted={isToday} />
    </Touchable>
  );
});

export function WeekStrip({ week, today }: { week: DayCompletion[]; today: DateString }) {
  return (
    <Row style={styles.strip}>
      {week.map((day) => (
        <DayButton key={day.date} day={day} isToday={day.date === today} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Gives each day a 44-point target on a 320-wide display.
  strip: { marginHorizontal: -10 },
  day: { flex: 1, alignItems: 'center', gap: SPACING.xs },
});
