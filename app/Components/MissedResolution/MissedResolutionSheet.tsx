import { useActionRunner } from '@Hooks/useActionRunner';
import { useToday } from '@Hooks/useClock';
import { useDatabaseQuery } from '@Hooks/useDatabaseQuery';
import { useDateLabels } from '@Hooks/useDateLabels';
import { useDoubleTapGuard } from '@Hooks/useDoubleTapGuard';
import { useFormatter } from '@Hooks/useFormatter';
import { useToast } from '@Hooks/useToast';
import { moveOccurrence, resolveMissedOccurrence } from '@Store/missedDayActions';
import { isMovableQuery } from '@Store/missedDayQueries';
import type { CategorizedRoutine } from '@Store/routineQueries';
import type { Runtime } from '@Store/runtime';
import type { DateString, OccurrenceKey } from '@Types/entities';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { Column, Row } from '../Layout';
import { ListGroup, ListRow } from '../ListRow';
import { RoutineIcon } from '../RoutineIcon';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { MakeupDateGrid } from './MakeupDateGrid';

interface MissedResolutionSheetProps {
  /** Already saved as `missed`. Closing the sheet without a choice leaves it so. */
  occurrence: OccurrenceKey;
  routine: CategorizedRoutine;
  onClose: () => void;
}

/** Offers "Pick up next time", and "Move once" and "Turn off" where they apply. */
export function MissedResolutionSheet(props: MissedResolutionSheetProps) {
  const { occurrence, routine, onClose } = props;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { getDateLabel } = useDateLabels();
  const { runAction } = useActionRunner();
  const showToast = useToast();
  const isMovable = useDatabaseQuery(isMovableQuery, { key: occurrence, today: useToday() });
  const { isGuarding, startGuard } = useDoubleTapGuard();
  const [step, setStep] = useState<'resolution' | 'date'>('resolution');
  // Midnight or a sync can make the occurrence immovable while the dates are shown.
  const isSelectingDate = step === 'date' && isMovable.data === true;

  function showStep(nextStep: typeof step) {
    setStep(nextStep);
    startGuard();
  }

  async function saveResolution(action: (runtime: Runtime) => Promise<void>, message?: string) {
    if (!(await runAction(action))) return;
    if (message !== undefined) showToast({ kind: 'success', message });
    onClose();
  }

  const keepSchedule = () =>
    saveResolution((runtime) => resolveMissedOccurrence(runtime, occurrence, 'pickup'));
  const deactivateRoutine = () =>
    saveResolution(
      (runtime) => resolveMissedOccurrence(runtime, occurrence, 'turnedOff'),
      t('missedDay.turnedOff'),
    );
  const moveToDate = (date: DateString) =>
    saveResolution(
      (runtime) => moveOccurrence(runtime, occurrence, date),
      t('missedDay.moved', { date: formatDate(date, 'weekdayShort') }),
    );

  if (isMovable.isPending) return null;
  return (
    <Sheet
      title={t(isSelectingDate ? 'missedDay.moveTitle' : 'missedDay.resolutionTitle')}
      onRequestClose={onClose}
    >
      <Row gap="md">
        <RoutineIcon routine={routine} />
        <Column flex={1}>
          <Text variant="row">{routine.name}</Text>
          <Text variant="caption" isMuted>
            {getDateLabel(occurrence.date)}
          </Text>
        </Column>
      </Row>
      {isSelectingDate ? (
        <>
          <MakeupDateGrid isDisabled={isGuarding} onSelect={(date) => void moveToDate(date)} />
          <Button
            label={t('common.back')}
            variant="secondary"
            disabled={isGuarding}
            onPress={() => showStep('resolution')}
          />
        </>
      ) : (
        <ListGroup>
          <ListRow
            icon="leaf"
            tint="green"
            title={t('missedDay.pickUp')}
            subtitle={t('missedDay.pickUpHint')}
            accessory={false}
            disabled={isGuarding}
            onPress={() => void keepSchedule()}
          />
          {isMovable.data === true && (
            <ListRow
              icon="return-down-forward"
              tint="blue"
              title={t('missedDay.move')}
              subtitle={t('missedDay.moveHint')}
              disabled={isGuarding}
              onPress={() => showStep('date')}
            />
          )}
          {routine.active && (
            <ListRow
              icon="pause"
              tint="neutral"
              title={t('missedDay.turnOff')}
              subtitle={t('missedDay.turnOffHint')}
              accessory={false}
              disabled={isGuarding}
              onPress={() => void deactivateRoutine()}
            />
          )}
        </ListGroup>
      )}
    </Sheet>
  );
}
