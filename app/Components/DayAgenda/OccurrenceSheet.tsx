import type { IconName } from '@Constants/icons';
import { useToday } from '@Hooks/useClock';
import { useDateLabels } from '@Hooks/useDateLabels';
import { useNavigation } from '@react-navigation/native';
import type { AgendaItem } from '@Store/calendarQueries';
import type { SelectableStatus } from '@Store/occurrenceActions';
import type { CompletionRecord } from '@Types/entities';
import { useTranslation } from 'react-i18next';

import { Banner } from '../Banner';
import { Column, Row } from '../Layout';
import { ListGroup, ListRow } from '../ListRow';
import { RadioRow } from '../RadioRow';
import { RoutineIcon } from '../RoutineIcon';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { STATUS_TINTS, useOccurrenceLabels } from './useOccurrenceLabels';

const PAST_STATUSES = ['done', 'rested', 'missed', 'unsettled'] as const;
const TODAY_STATUSES = ['done', 'rested', 'unsettled'] as const;

const STATUS_ICONS: Record<SelectableStatus, IconName> = {
  done: 'checkmark',
  rested: 'moon',
  missed: 'remove',
  unsettled: 'ellipsis-horizontal',
};

interface OccurrenceSheetProps {
  item: AgendaItem;
  onChangeStatus: (status: SelectableStatus) => void;
  /** Null asks for a new record. */
  onEditNote: (record: CompletionRecord | null) => void;
  onClose: () => void;
}

export function OccurrenceSheet(props: OccurrenceSheetProps) {
  const { item, onChangeStatus, onEditNote, onClose } = props;
  const { routine, occurrence, records, notes } = item;
  const { t } = useTranslation();
  const { getDateLabel } = useDateLabels();
  const { getStatusLabel, moveLabel } = useOccurrenceLabels(item);
  const navigation = useNavigation();
  const today = useToday();
  const isFuture = occurrence.date > today;

  return (
    <Sheet title={routine.name} isTitleHidden onRequestClose={onClose}>
      <Row gap="md">
        <RoutineIcon routine={routine} />
        <Column flex={1}>
          <Text role="heading" variant="section">
            {routine.name}
          </Text>
          <Text variant="caption" isMuted>
            {[getDateLabel(occurrence.date), moveLabel].filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Row>
      {isFuture ? (
        <Banner icon="time-outline" tint="blue" title={t('day.futureHint')} />
      ) : (
        <ListGroup>
          {(occurrence.date < today ? PAST_STATUSES : TODAY_STATUSES).map((status) => (
            <RadioRow
              key={status}
              title={getStatusLabel(status)}
              icon={STATUS_ICONS[status]}
              tint={STATUS_TINTS[status]}
              isSelected={status === occurrence.status}
              onPress={() => onChangeStatus(status)}
            />
          ))}
        </ListGroup>
      )}
      <ListGroup>
        {notes.map((record, index) => (
          <ListRow
            key={record.id}
            icon="create"
            title={
              notes.length === 1
                ? t('day.editNote')
                : t('day.editNumberedNote', { number: index + 1 })
            }
            onPress={() => onEditNote(record)}
          />
        ))}
        {notes.length === 0 && !isFuture && (
          <ListRow
            icon="create"
            title={t('day.addNote')}
            onPress={() => onEditNote(records[0] ?? null)}
          />
        )}
        <ListRow
          icon="stats-chart"
          title={t('day.openHistory')}
          onPress={() => {
            onClose();
            navigation.navigate('RoutineDetail', { routineId: routine.id });
          }}
        />
      </ListGroup>
    </Sheet>
  );
}
