import { DraggableCard, type DraggableCardProps } from '@Components/DraggableCard';
import { IconButton } from '@Components/IconButton';
import { IconCaption } from '@Components/IconCaption';
import { Column, Row } from '@Components/Layout';
import { RoutineIcon } from '@Components/RoutineIcon';
import { Text } from '@Components/Text';
import type { IconName } from '@Constants/icons';
import { SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import { useDateLabels } from '@Hooks/useDateLabels';
import { useFormatter } from '@Hooks/useFormatter';
import { useNavigation } from '@react-navigation/native';
import type { CategorizedRoutine } from '@Store/routineQueries';
import { useTranslation } from 'react-i18next';

interface RoutineListRowProps extends Omit<DraggableCardProps, 'onPress'> {
  routine: CategorizedRoutine;
}

/** Opens the routine's editor. Its second button opens the history. */
export function RoutineListRow({ routine, ...dragState }: RoutineListRowProps) {
  const { id: routineId, name, active, reminderTime } = routine;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatList, formatTime } = useFormatter();
  const { getScheduleLabel } = useDateLabels();
  const navigation = useNavigation();

  const captions: { icon: IconName; text: string }[] = [
    active
      ? { icon: 'repeat', text: getScheduleLabel(routine) }
      : { icon: 'pause-circle-outline', text: t('routinesAndEvents.turnedOff') },
  ];
  if (active && reminderTime !== null) {
    captions.push({ icon: 'notifications-outline', text: formatTime(reminderTime) });
  }

  return (
    <DraggableCard
      label={formatList([name, ...captions.map(({ text }) => text)])}
      onPress={() => navigation.navigate('RoutineEditor', { routineId })}
      action={
        <IconButton
          icon="stats-chart-outline"
          label={t('routinesAndEvents.history', { name })}
          color={colors.textMuted}
          isPlain
          onPress={() => navigation.navigate('RoutineDetail', { routineId })}
        />
      }
      {...dragState}
    >
      <RoutineIcon routine={active ? routine : { ...routine, tint: 'neutral' }} />
      <Column flex={1}>
        <Text variant="row" isMuted={!active}>
          {name}
        </Text>
        <Row isWrapping style={{ columnGap: SPACING.md }}>
          {captions.map((caption) => (
            <IconCaption key={caption.icon} {...caption} />
          ))}
        </Row>
      </Column>
    </DraggableCard>
  );
}
