import { MAX_LENGTH } from '@Constants/limits';
import { SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeProvider';
import { hasContent } from '@Domain/records';
import { useConfirm } from '@Hooks/useConfirm';
import { useDateLabels } from '@Hooks/useDateLabels';
import { useDiscardConfirmation } from '@Hooks/useDiscardConfirmation';
import { BREAKPOINTS, useScaledWidth } from '@Hooks/useScaledWidth';
import type { CategorizedRoutine } from '@Store/routineQueries';
import type { CompletionRecord, OccurrenceKey } from '@Types/entities';
import { useTranslation } from 'react-i18next';

import { Badge } from '../Badge';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { FormTextField } from '../FormTextField';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Layout';
import { RoutineIcon } from '../RoutineIcon';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { PhotoField } from './PhotoField';
import { useNoteForm } from './useNoteForm';

interface NoteSheetProps {
  occurrence: OccurrenceKey;
  routine: CategorizedRoutine;
  /** Null creates a record. */
  record: CompletionRecord | null;
  /** Given right after a completion, which the header then acknowledges. */
  streak?: number;
  onClose: () => void;
}

export function NoteSheet({ occurrence, routine, record, streak, onClose }: NoteSheetProps) {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const { getRelativeDateLabel } = useDateLabels();
  const confirm = useConfirm();
  const confirmDiscard = useDiscardConfirmation();
  const form = useNoteForm(occurrence, record);
  const isAfterCompletion = streak !== undefined;
  const canDelete = record !== null && hasContent(record);
  const title = isAfterCompletion ? t('note.completedTitle', { name: routine.name }) : routine.name;

  const isBadgeInline = useScaledWidth() >= BREAKPOINTS.narrow;
  const streakBadge = isAfterCompletion && streak > 0 && (
    <Badge icon="flame" tint={routine.tint} label={t('common.dayCount', { count: streak })} />
  );

  async function requestClose() {
    if (!form.hasUnsavedChanges() || (await confirmDiscard())) onClose();
  }

  async function saveNote() {
    if (await form.saveNote()) onClose();
  }

  async function deleteNote() {
    const isConfirmed = await confirm({
      title: t('note.deleteTitle'),
      message: t('note.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await form.clearNote())) onClose();
  }

  return (
    <Sheet
      title={title}
      isTitleHidden
      isSwipeDisabled={form.isDirty}
      onRequestClose={() => void requestClose()}
    >
      <Row gap="md">
        <RoutineIcon routine={routine} />
        <Column flex={1}>
          <Text role="heading" variant="section">
            {title}
          </Text>
          <Text variant="caption" isMuted>
            {isAfterCompletion ? t('note.completedHint') : getRelativeDateLabel(occurrence.date)}
          </Text>
          {!isBadgeInline && streakBadge && (
            <Row style={{ paddingTop: SPACING.xs }}>{streakBadge}</Row>
          )}
        </Column>
        {isBadgeInline && streakBadge}
        {!isAfterCompletion && canDelete && (
          <IconButton
            icon="trash-outline"
            label={t('note.delete')}
            color={tints.danger.solid}
            onPress={() => void deleteNote()}
          />
        )}
      </Row>
      <FormTextField
        control={form.control}
        name="note"
        label={t('note.label')}
        placeholder={t('note.placeholder')}
        lengthLimit={MAX_LENGTH.note}
        isLabelHidden
        multiline
      />
      {form.photoFailure && (
        <Banner
          icon="camera-outline"
          title={t(`note.${form.photoFailure}Title`)}
          message={t(`note.${form.photoFailure}Message`)}
        />
      )}
      <PhotoField
        photo={form.photo}
        isDisabled={form.isBusy}
        onAdd={(source) => void form.addPhoto(source)}
        onRemove={form.removePhoto}
      />
      <Row gap="sm" align="stretch" isWrapping>
        <Button
          label={t(isAfterCompletion ? 'note.skip' : 'common.cancel')}
          variant="secondary"
          style={{ flexGrow: 1 }}
          onPress={() => void requestClose()}
        />
        <Button
          label={t('common.save')}
          isBusy={form.isBusy}
          style={{ flexGrow: 3 }}
          onPress={() => void saveNote()}
        />
      </Row>
    </Sheet>
  );
}
