import { Button } from '@Components/Button';
import { Row } from '@Components/Layout';
import { useActionRunner } from '@Hooks/useActionRunner';
import { useFormatter } from '@Hooks/useFormatter';
import { useNavigation } from '@react-navigation/native';
import { beginManualAdjustment } from '@Store/suggestionActions';
import type { Adjustment, RoutineSuggestion } from '@Types/insights';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

interface SuggestionButtonsProps {
  suggestion: RoutineSuggestion;
  isDisabled: boolean;
  onApply: (adjustment: Adjustment) => void;
}

export function SuggestionButtons({ suggestion, isDisabled, onApply }: SuggestionButtonsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime, formatWeekday } = useFormatter();
  const { runAction } = useActionRunner();
  const { routineId } = suggestion;

  async function openEditor(adjustment: Adjustment) {
    const isSaved = await runAction((runtime) => beginManualAdjustment(runtime, adjustment));
    if (isSaved) navigation.navigate('RoutineEditor', { routineId });
  }

  function listButtons(): { label: string; onPress: () => void }[] {
    switch (suggestion.kind) {
      case 'removeWeekday': {
        const weekday = formatWeekday(suggestion.weekday, 'long');
        const label = t('suggestion.removeWeekday.apply', { weekday });
        return [{ label, onPress: () => onApply(suggestion) }];
      }
      case 'reduceRoutine':
        return [
          { label: t('suggestion.reduceRoutine.edit'), onPress: () => void openEditor(suggestion) },
          {
            label: t('suggestion.reduceRoutine.apply'),
            onPress: () => onApply(suggestion),
          },
        ];
      case 'moveReminder': {
        const time = formatTime(suggestion.suggestedTime);
        const label = t('suggestion.moveReminder.apply', { time });
        return [{ label, onPress: () => onApply(suggestion) }];
      }
      case 'highlightBestRoutine': {
        const label = t('suggestion.highlightBestRoutine.open');
        return [{ label, onPress: () => navigation.navigate('RoutineDetail', { routineId }) }];
      }
    }
  }

  return (
    <Row gap="sm" align="stretch" isWrapping>
      {listButtons().map((button) => (
        <Button
          key={button.label}
          variant="onHero"
          isCompact
          disabled={isDisabled}
          style={styles.button}
          {...button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexBasis: 130 },
});
