import { Button } from '@Components/Button';
import { HeroCard } from '@Components/HeroCard';
import { Icon } from '@Components/Icon';
import { Column, Row } from '@Components/Layout';
import { Text } from '@Components/Text';
import { RADIUS, SPACING } from '@Constants/theme';
import { createStyleHook, useTheme } from '@Contexts/ThemeProvider';
import { REQUIRED_DAY_COUNT } from '@Domain/suggestion';
import { useActionRunner } from '@Hooks/useActionRunner';
import { useDoubleTapGuard } from '@Hooks/useDoubleTapGuard';
import { useTrendLabels } from '@Hooks/useTrendLabels';
import type { SuggestionState } from '@Store/insightQueries';
import type { Runtime } from '@Store/runtime';
import { applySuggestion, undoSuggestion } from '@Store/suggestionActions';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSuggestionText } from '../hooks/useSuggestionText';
import { SuggestionButtons } from './SuggestionButtons';

function DayProgress({ remainingDayCount }: { remainingDayCount: number }) {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="xs">
      {Array.from({ length: REQUIRED_DAY_COUNT }, (_, index) => (
        <View
          key={index}
          style={[styles.day, index < REQUIRED_DAY_COUNT - remainingDayCount && styles.elapsedDay]}
        />
      ))}
    </Row>
  );
}

export function SuggestionCard({ state }: { state: SuggestionState }) {
  const { t } = useTranslation();
  const { onHero } = useTheme().colors;
  const styles = useStyles();
  const { getRangeLabel } = useTrendLabels();
  const { runAction } = useActionRunner();
  const { isGuarding, startGuard } = useDoubleTapGuard();
  const { title, message } = useSuggestionText(state);
  const isApplied = state.status === 'applied';

  /** Apply and Undo replace each other in the same position. */
  function runGuardedAction(action: (runtime: Runtime) => Promise<void>) {
    void runAction(async (runtime) => {
      await action(runtime);
      startGuard();
    });
  }

  return (
    <HeroCard style={styles.card}>
      <Column gap="xs" aria-live="polite">
        <Row justify="space-between" isWrapping style={styles.overline}>
          <Row gap="xs" style={styles.heading}>
            <Icon name={isApplied ? 'checkmark-circle' : 'bulb'} size={16} color={onHero} />
            <Text role="heading" variant="caption" color={onHero}>
              {t(isApplied ? 'suggestion.appliedHeading' : 'suggestion.heading')}
            </Text>
          </Row>
          {state.status === 'open' && (
            <Text variant="caption" weight="400" color={onHero}>
              {getRangeLabel(state.evidenceRange)}
            </Text>
          )}
        </Row>
        <Text variant="section" color={onHero} maxFontSizeMultiplier={1.6} style={styles.title}>
          {title}
        </Text>
        <Text color={onHero}>{message}</Text>
      </Column>
      {state.status === 'waiting' && <DayProgress remainingDayCount={state.remainingDayCount} />}
      {state.status === 'open' && (
        <SuggestionButtons
          suggestion={state.suggestion}
          isDisabled={isGuarding}
          onApply={(adjustment) =>
            runGuardedAction((runtime) => applySuggestion(runtime, adjustment))
          }
        />
      )}
      {isApplied && (
        <Button
          variant="onHero"
          isCompact
          icon="arrow-undo"
          label={t('common.undo')}
          disabled={isGuarding}
          onPress={() => runGuardedAction(undoSuggestion)}
        />
      )}
    </HeroCard>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { gap: SPACING.md },
  overline: { columnGap: SPACING.md },
  heading: { flexShrink: 1 },
  title: { fontSize: 20, lineHeight: 26 },
  day: { flex: 1, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.heroTrack },
  elapsedDay: { backgroundColor: colors.onHero },
}));
