import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { IconButton } from '@Components/IconButton';
import { Column, Row } from '@Components/Layout';
import { MissedResolutionSheet } from '@Components/MissedResolution/MissedResolutionSheet';
import { RoutineIcon } from '@Components/RoutineIcon';
import { Text } from '@Components/Text';
import { SPACING } from '@Constants/theme';
import { createStyleHook, useTheme } from '@Contexts/ThemeProvider';
import { addDays } from '@Domain/dates';
import { useToday } from '@Hooks/useClock';
import { useDatabaseQuery } from '@Hooks/useDatabaseQuery';
import { useDateLabels } from '@Hooks/useDateLabels';
import { useFormatter } from '@Hooks/useFormatter';
import { recoverableStreakQuery } from '@Store/missedDayQueries';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { MissedDayPrompt } from '../hooks/useMissedDayPrompt';

const MIN_COUNT_FOR_REST_ALL = 4;

const ANSWERS = [
  { answer: 'done', labelKey: 'missedDay.didIt', variant: 'primary' },
  { answer: 'missed', labelKey: 'missedDay.missedIt', variant: 'secondary' },
  { answer: 'rested', labelKey: 'missedDay.rested', variant: 'secondary' },
] as const;

function useHint({ occurrence, phase }: MissedDayPrompt): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { data: latestStreak = 0 } = useDatabaseQuery(recoverableStreakQuery, {
    key: occurrence,
    today: useToday(),
  });
  // The answer changes the streak while the card is still on screen.
  const [streak, setStreak] = useState(latestStreak);
  if (phase === 'asking' && streak !== latestStreak) setStreak(latestStreak);

  if (occurrence.originalDate !== null) {
    return t('today.row.makeup', { date: formatDate(occurrence.originalDate, 'weekdayShort') });
  }
  return streak > 0 ? t('missedDay.streakHint', { days: streak }) : t('missedDay.hint');
}

export function MissedDayCard({ prompt }: { prompt: MissedDayPrompt }) {
  const { occurrence, routine, phase, position, queuedCount } = prompt;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const { getDateLabel } = useDateLabels();
  const styles = useStyles();
  const hint = useHint(prompt);
  const isDisabled = phase !== 'asking';
  const waitingCount = queuedCount + 1;
  const total = position + queuedCount;
  const date =
    occurrence.date === addDays(useToday(), -1)
      ? t('missedDay.yesterday', { date: formatDate(occurrence.date, 'monthDay') })
      : getDateLabel(occurrence.date, 'short');

  return (
    <Card isLarge style={styles.card}>
      <Animated.View entering={FadeIn} style={styles.content}>
        <Row gap="md" align="flex-start">
          <RoutineIcon routine={routine} />
          <Column flex={1} aria-live="polite">
            <Text variant="caption" isMuted style={styles.date}>
              {total > 1 ? t('missedDay.position', { date, index: position, total }) : date}
            </Text>
            <Text role="heading" variant="section">
              {t('missedDay.question', { name: routine.name })}
            </Text>
          </Column>
          <IconButton
            icon="close"
            label={t('missedDay.dismiss')}
            color={colors.textMuted}
            isPlain
            disabled={isDisabled}
            style={styles.dismiss}
            onPress={prompt.dismiss}
          />
        </Row>
        <Text isMuted>{hint}</Text>
        <Row gap="sm" align="stretch" isWrapping>
          {ANSWERS.map(({ answer, labelKey, variant }) => (
            <Button
              key={answer}
              label={t(labelKey)}
              variant={variant}
              isCompact
              disabled={isDisabled}
              style={styles.answer}
              onPress={() => prompt.saveAnswer(answer)}
            />
          ))}
        </Row>
        {waitingCount >= MIN_COUNT_FOR_REST_ALL && (
          <Button
            label={t('missedDay.restedOnAll', { total: waitingCount })}
            icon="moon"
            variant="plain"
            isCompact
            disabled={isDisabled}
            style={styles.restAll}
            onPress={prompt.restAll}
          />
        )}
      </Animated.View>
      {phase === 'resolving' && (
        <MissedResolutionSheet occurrence={occurrence} routine={routine} onClose={prompt.close} />
      )}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { padding: 14, borderWidth: 1.5, borderColor: colors.accent },
  content: { gap: SPACING.md },
  date: { marginRight: SPACING.xl },
  dismiss: { position: 'absolute', top: -14, right: -SPACING.md },
  answer: { flexGrow: 1, minWidth: '30%', paddingHorizontal: SPACING.xs },
  restAll: { marginVertical: -6 },
}));
