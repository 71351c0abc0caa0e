import { useCardStyles } from '@Components/Card';
import { Icon } from '@Components/Icon';
import { Column, Row } from '@Components/Layout';
import type { DragProps } from '@Components/ReorderableList';
import { RollingNumber } from '@Components/RollingNumber';
import { RoutineIcon } from '@Components/RoutineIcon';
import { Text } from '@Components/Text';
import { Touchable } from '@Components/Touchable';
import { RADIUS } from '@Constants/theme';
import { createStyleHook, useTheme } from '@Contexts/ThemeProvider';
import { hasContent } from '@Domain/records';
import { useFormatter } from '@Hooks/useFormatter';
import { BREAKPOINTS, useScaledWidth } from '@Hooks/useScaledWidth';
import { useNavigation } from '@react-navigation/native';
import type { RoutineItem } from '@Store/todayQuery';
import type { CompletionRecord } from '@Types/entities';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useCompletionToggle } from '../hooks/useCompletionToggle';
import { useRowDetails } from '../hooks/useRowDetails';
import { CompletionCheckbox } from './CompletionCheckbox';
import { NoteButton } from './NoteButton';

/** Both must keep their identity between renders, or every row re-renders. */
export interface RoutineRowHandlers {
  onCompleted: (item: RoutineItem, record: CompletionRecord) => void;
  onOpenNote: (item: RoutineItem, record: CompletionRecord | null) => void;
}

interface RoutineRowProps extends RoutineRowHandlers {
  item: RoutineItem;
  isDragging: boolean;
  dragProps: DragProps;
}

export const RoutineRow = memo(function RoutineRow(props: RoutineRowProps) {
  const { item, isDragging, dragProps, onCompleted, onOpenNote } = props;
  const { occurrence, routine, records, streak } = item;
  const { t } = useTranslation();
  const { colors, tints } = useTheme();
  const { formatDate, formatList } = useFormatter();
  const navigation = useNavigation();
  const cardStyles = useCardStyles();
  const styles = useStyles();
  const isNarrow = useScaledWidth() < BREAKPOINTS.narrow;
  const details = useRowDetails(item);
  const toggleCompletion = useCompletionToggle(item, onCompleted);

  const { name } = routine;
  const { solid, soft } = tints[routine.tint];
  const isDone = occurrence.status === 'done';
  const isRested = occurrence.status === 'rested';
  const streakColor = isDone ? solid : colors.textMuted;
  const recordWithContent = records.find(hasContent);
  const tintStyle = useAnimatedStyle(() => ({ opacity: withTiming(isDone ? 1 : 0) }));
  const checkboxLabel =
    occurrence.originalDate === null
      ? name
      : t('today.row.makeupName', {
          name,
          date: formatDate(occurrence.originalDate, 'weekdayShort'),
        });

  const streakCounter = (
    <Row style={styles.streak}>
      <Icon name={isDone ? 'flame' : 'flame-outline'} size={15} color={streakColor} />
      <RollingNumber
        value={streak}
        variant="label"
        weight="600"
        color={streakColor}
        maxFontSizeMultiplier={1.5}
      />
    </Row>
  );

  return (
    <Row
      style={[
        cardStyles.card,
        styles.row,
        isRested && styles.rested,
        isDragging && styles.dragging,
      ]}
    >
      <Animated.View style={[styles.tint, { backgroundColor: soft }, tintStyle]} />
      {isDone && (
        <NoteButton
          routine={routine}
          hasContent={recordWithContent !== undefined}
          style={styles.noteButton}
          {...dragProps}
          onPress={() => onOpenNote(item, recordWithContent ?? records[0] ?? null)}
        />
      )}
      <Touchable
        aria-label={t('today.row.label', {
          name,
          detail: formatList(details.map(({ text }) => text)),
          streak,
        })}
        style={styles.body}
        {...dragProps}
        onPress={() => navigation.navigate('RoutineDetail', { routineId: routine.id })}
      >
        {!isDone && <RoutineIcon routine={routine} />}
        <Column flex={1}>
          <Text variant="row">{name}</Text>
          <Row gap="sm" align="flex-end">
            <Column flex={1}>
              {details.map(({ icon, text, maxLineCount }, index) => (
                <Row key={index} gap="xs">
                  {icon && <Icon name={icon} size={13} color={colors.textMuted} />}
                  <Text variant="caption" isMuted numberOfLines={maxLineCount}>
                    {text}
                  </Text>
                </Row>
              ))}
            </Column>
            {isNarrow && streakCounter}
          </Row>
        </Column>
        {!isNarrow && streakCounter}
      </Touchable>
      <CompletionCheckbox
        label={checkboxLabel}
        isChecked={isDone}
        onPress={() => void toggleCompletion()}
      />
    </Row>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  row: { padding: 0 },
  rested: {
    borderStyle: 'dashed',
    borderColor: colors.tabInactive,
    backgroundColor: colors.background,
  },
  dragging: {
    boxShadow: [
      { offsetX: 0, offsetY: 6, blurRadius: 16, spreadDistance: -6, color: colors.scrim },
    ],
  },
  // Covers the card's border too.
  tint: { position: 'absolute', inset: -1, borderRadius: RADIUS.card, pointerEvents: 'none' },
  noteButton: { marginLeft: 10, marginVertical: 10 },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: 10,
    paddingVertical: 10,
    paddingLeft: 10,
  },
  streak: { gap: 2 },
}));
