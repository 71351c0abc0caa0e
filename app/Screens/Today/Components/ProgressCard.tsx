import { HeroCard } from '@Components/HeroCard';
import { Icon } from '@Components/Icon';
import { Column, Row } from '@Components/Layout';
import { ProgressRing } from '@Components/ProgressRing';
import { Text } from '@Components/Text';
import { useTheme } from '@Contexts/ThemeProvider';
import { type Completion, getCompletionTotal } from '@Domain/completion';
import { useFormatter } from '@Hooks/useFormatter';
import type { CategorizedRoutine } from '@Store/routineQueries';
import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';

interface ProgressCardProps {
  completion: Completion;
  /** The first pending routine. Ignored when nothing is pending. */
  nextRoutine: CategorizedRoutine | undefined;
}

function getPendingStage({ doneCount, pendingCount, completionRate }: Completion) {
  if (doneCount === 0) return 'notStarted';
  if (completionRate === 0.5) return 'half';
  if (pendingCount === 1) return 'oneLeft';
  return (completionRate ?? 0) > 0.5 ? 'overHalf' : 'started';
}

function getFinalStage({ completionRate }: Completion) {
  if (completionRate === null) return 'allRested';
  return completionRate === 1 ? 'allDone' : 'settled';
}

function useProgressText({ completion, nextRoutine }: ProgressCardProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  if (completion.pendingCount === 0 || !nextRoutine) {
    const stage = getFinalStage(completion);
    return { title: t(`today.progress.${stage}`), detail: t(`today.progress.${stage}Hint`) };
  }
  const { name, reminderTime } = nextRoutine;
  return {
    title: t(`today.progress.${getPendingStage(completion)}`),
    detail:
      reminderTime === null
        ? t('today.progress.next', { name })
        : t('today.progress.nextAtTime', { name, time: formatTime(reminderTime) }),
  };
}

export function ProgressCard(props: ProgressCardProps) {
  const { doneCount, completionRate } = props.completion;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatRate } = useFormatter();
  const { title, detail } = useProgressText(props);
  const total = getCompletionTotal(props.completion);
  return (
    <HeroCard
      accessible
      role="summary"
      aria-label={t('today.progress.label', { done: doneCount, total, title, detail })}
    >
      <Row gap="lg">
        <ProgressRing
          progress={completionRate ?? 0}
          size={60}
          thickness={5}
          color={colors.onHero}
          trackColor={colors.heroTrack}
          isAnimated
        >
          {completionRate === 1 ? (
            <Animated.View entering={ZoomIn.springify()}>
              <Icon name="leaf" size={26} color={colors.onHero} />
            </Animated.View>
          ) : (
            <Text
              variant={total < 10 ? 'row' : 'caption'}
              weight="700"
              color={colors.onHero}
              maxFontSizeMultiplier={1.2}
            >
              {total === 0 ? formatRate(null) : `${doneCount}/${total}`}
            </Text>
          )}
        </ProgressRing>
        <Column flex={1}>
          <Text variant="section" color={colors.onHero}>
            {title}
          </Text>
          <Text variant="label" color={colors.onHero}>
            {detail}
          </Text>
        </Column>
      </Row>
    </HeroCard>
  );
}
