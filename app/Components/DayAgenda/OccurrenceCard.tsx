import { MIN_TOUCH_SIZE, SPACING } from '@Constants/theme';
import { useScaledWidth } from '@Hooks/useScaledWidth';
import type { AgendaItem } from '@Store/calendarQueries';
import type { CompletionRecord } from '@Types/entities';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Badge } from '../Badge';
import { Card } from '../Card';
import { Column, Row } from '../Layout';
import { RecordThumbnail } from '../RecordThumbnail';
import { RoutineIcon } from '../RoutineIcon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { STATUS_TINTS, useOccurrenceLabels } from './useOccurrenceLabels';

const MAX_INLINE_NOTE_LENGTH = 40;
/** Scaled widths from which these fit on the name's line. */
const MIN_WIDTH = { inlineNote: 375, inlineBadge: 300 };

interface OccurrenceCardProps {
  item: AgendaItem;
  onEdit: (item: AgendaItem) => void;
}

/** A single short note sits beside the name; any others follow it in full. */
export const OccurrenceCard = memo(function OccurrenceCard({ item, onEdit }: OccurrenceCardProps) {
  const { routine, occurrence, notes } = item;
  const { t } = useTranslation();
  const scaledWidth = useScaledWidth();
  const { getStatusLabel, moveLabel, timeLabel } = useOccurrenceLabels(item);
  const statusLabel = getStatusLabel(occurrence.status);
  const hasInlineBadge = scaledWidth >= MIN_WIDTH.inlineBadge;
  const inlineNote =
    notes.length === 1 && scaledWidth >= MIN_WIDTH.inlineNote
      ? notes.find(({ note }) => (note?.length ?? 0) <= MAX_INLINE_NOTE_LENGTH)
      : undefined;
  const captions = [moveLabel, inlineNote?.note ?? timeLabel].filter(Boolean);
  const badge = <Badge label={statusLabel} tint={STATUS_TINTS[occurrence.status]} />;
  const openEditor = () => onEdit(item);

  function renderThumbnail(record: CompletionRecord, style: StyleProp<ViewStyle>) {
    if (record.photoRemoteKey === null) return null;
    return (
      <RecordThumbnail
        photoKey={record.photoRemoteKey}
        routineName={routine.name}
        date={occurrence.date}
        note={record.note}
        style={style}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <Touchable
          aria-label={[routine.name, statusLabel, ...captions].join(', ')}
          accessibilityHint={t('day.editHint')}
          style={styles.summary}
          onPress={openEditor}
        >
          <RoutineIcon routine={routine} />
          <Column flex={1} align="flex-start">
            <Text variant="row">{routine.name}</Text>
            {captions.map((caption, index) => (
              <Text key={index} variant="caption" isMuted>
                {caption}
              </Text>
            ))}
            {!hasInlineBadge && badge}
          </Column>
        </Touchable>
        {inlineNote && renderThumbnail(inlineNote, styles.inlineThumbnail)}
        {hasInlineBadge && (
          <Touchable aria-hidden focusable={false} style={styles.status} onPress={openEditor}>
            {badge}
          </Touchable>
        )}
      </Row>
      {!inlineNote &&
        notes.map((record) => (
          <Row key={record.id} gap="md" align="flex-start">
            {renderThumbnail(record, styles.thumbnail)}
            {record.note !== null && <Text selectable>{record.note}</Text>}
          </Row>
        ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingVertical: 10 },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  status: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  inlineThumbnail: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  thumbnail: { width: 72, height: 72 },
});
