import { SPACING } from '@Constants/theme';
import { createStyleHook, useTheme } from '@Contexts/ThemeProvider';
import { useDateLabels } from '@Hooks/useDateLabels';
import { useFormatter } from '@Hooks/useFormatter';
import { useReminderOffsetLabel } from '@Hooks/useReminderOffsetLabel';
import { useNavigation } from '@react-navigation/native';
import type { CalendarEvent } from '@Types/entities';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useCardStyles } from './Card';
import { IconCaption } from './IconCaption';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TIME_WIDTH = 54;
const MAX_TIME_SCALE = 1.2;

/** Opens the event's editor. */
export function EventRow({ event, showsDate }: { event: CalendarEvent; showsDate?: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime, formatList } = useFormatter();
  const { getRelativeDateLabel } = useDateLabels();
  const getOffsetLabel = useReminderOffsetLabel();
  const navigation = useNavigation();
  const cardStyles = useCardStyles();
  const styles = useStyles();
  const timeWidth = TIME_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_TIME_SCALE);

  const timeLabel = event.time === null ? t('events.allDay') : formatTime(event.time);
  const dateLabel = showsDate ? getRelativeDateLabel(event.date, 'short') : null;
  const reminderLabel = event.reminderOffsetMin === null ? null : getOffsetLabel(event);
  const labels = [event.title, dateLabel, timeLabel, reminderLabel];

  return (
    <Touchable
      aria-label={formatList(labels.filter((label) => label !== null))}
      accessibilityHint={event.note ?? undefined}
      style={[cardStyles.card, styles.row]}
      onPress={() => navigation.navigate('EventEditor', { eventId: event.id })}
    >
      <Text
        variant={event.time === null ? 'caption' : 'label'}
        weight="700"
        color={colors.accent}
        maxFontSizeMultiplier={MAX_TIME_SCALE}
        isCentered
        style={{ width: timeWidth, flexShrink: 0 }}
      >
        {timeLabel}
      </Text>
      <View style={styles.divider} />
      <Column flex={1}>
        <Text variant="row">{event.title}</Text>
        <View style={styles.captions}>
          {dateLabel !== null && <IconCaption icon="calendar-clear-outline" text={dateLabel} />}
          {reminderLabel !== null && (
            <IconCaption icon="notifications-outline" text={reminderLabel} />
          )}
        </View>
        {event.note !== null && (
          <Text variant="caption" weight="400" numberOfLines={1} isMuted>
            {event.note}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 64 },
  divider: { alignSelf: 'stretch', width: 2, borderRadius: 1, backgroundColor: colors.accent },
  captions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
}));
