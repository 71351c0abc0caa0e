import { resolveRoutineIconName } from '@Constants/icons';
import { SPACING } from '@Constants/theme';
import { useNavigation } from '@react-navigation/native';
import type { CategorizedRoutine } from '@Store/routineQueries';
import type { JournalEntry } from '@Types/journal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from './Badge';
import { Card } from './Card';
import { Row } from './Layout';
import { RecordThumbnail } from './RecordThumbnail';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CARD_PADDING = 14;

interface JournalCardProps {
  entry: JournalEntry;
  routine: CategorizedRoutine;
  /** The time or the date, at the right edge. */
  detail?: string;
  /** Shortens the note and omits the photo. */
  isPreview?: boolean;
}

/** The text opens the entry's day, and the photo opens the viewer. */
export function JournalCard({ entry, routine, detail, isPreview }: JournalCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { date, note, photoKey } = entry;
  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint={t('journal.openDayHint')}
        style={styles.text}
        onPress={() => navigation.navigate('DayDetail', { date })}
      >
        <Row gap="md" justify="space-between">
          <Badge
            label={routine.name}
            tint={routine.tint}
            icon={resolveRoutineIconName(routine.iconName)}
          />
          <Text variant="caption" isMuted style={styles.detail}>
            {detail}
          </Text>
        </Row>
        {note !== null && <Text numberOfLines={isPreview ? 3 : undefined}>{note}</Text>}
      </Touchable>
      {photoKey !== null && !isPreview && (
        <View style={styles.photoFrame}>
          <RecordThumbnail
            photoKey={photoKey}
            routineName={routine.name}
            date={date}
            note={note}
            style={styles.photo}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  text: { gap: SPACING.sm, padding: CARD_PADDING },
  detail: { flexShrink: 0, maxWidth: '50%' },
  photoFrame: { marginTop: -SPACING.xs, padding: CARD_PADDING, paddingTop: 0 },
  photo: { width: '100%', aspectRatio: 16 / 9 },
});
