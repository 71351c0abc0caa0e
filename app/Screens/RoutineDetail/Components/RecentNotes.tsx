import { Button } from '@Components/Button';
import { EmptyCard } from '@Components/EmptyCard';
import { JournalCard } from '@Components/JournalCard';
import { Column, Row } from '@Components/Layout';
import { RecordThumbnail } from '@Components/RecordThumbnail';
import { SectionHeader } from '@Components/SectionHeader';
import { SPACING } from '@Constants/theme';
import { useDateLabels } from '@Hooks/useDateLabels';
import { useNavigation } from '@react-navigation/native';
import { RECENT_ENTRY_COUNT, type RoutineHistory } from '@Store/routineHistoryQueries';
import type { RootScreenProps } from '@Types/navigation';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

export function RecentNotes({ history }: { history: RoutineHistory }) {
  const { routine, recentEntries, recentPhotos } = history;
  const { t } = useTranslation();
  const { getRelativeDateLabel } = useDateLabels();
  const navigation = useNavigation<RootScreenProps<'RoutineDetail'>['navigation']>();

  if (recentEntries.length === 0) {
    return (
      <>
        <SectionHeader title={t('routineDetail.notes')} />
        <EmptyCard icon="journal" message={t('routineDetail.noNotes')} />
      </>
    );
  }

  const openJournal = () =>
    navigation.popTo('Tabs', { screen: 'Calendar', params: { journalRoutineId: routine.id } });

  function renderPhotoColumn(_: unknown, index: number) {
    const entry = recentPhotos[index];
    return (
      <Column key={index} flex={1}>
        {entry?.photoKey && (
          <RecordThumbnail
            photoKey={entry.photoKey}
            routineName={routine.name}
            date={entry.date}
            note={entry.note}
            style={styles.photo}
          />
        )}
      </Column>
    );
  }

  return (
    <>
      <SectionHeader
        title={t('routineDetail.notes')}
        action={
          <Button
            label={t('routineDetail.seeAll')}
            variant="plain"
            isCompact
            style={styles.seeAll}
            onPress={openJournal}
          />
        }
      />
      {recentPhotos.length > 0 && (
        <Row gap="sm">{Array.from({ length: RECENT_ENTRY_COUNT }, renderPhotoColumn)}</Row>
      )}
      <Column gap="sm">
        {recentEntries
          .filter(({ note }) => note !== null)
          .map((entry) => (
            <JournalCard
              key={entry.recordId}
              entry={entry}
              routine={routine}
              detail={getRelativeDateLabel(entry.date, 'short')}
              isPreview
            />
          ))}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  seeAll: { marginVertical: -10, marginRight: -SPACING.md },
  photo: { width: '100%', aspectRatio: 1 },
});
