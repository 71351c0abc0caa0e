import { Chip } from '@Components/Chip';
import { SPACING } from '@Constants/theme';
import type { CategorizedRoutine } from '@Store/routineQueries';
import type { JournalFilter } from '@Types/journal';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutRectangle, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

interface JournalFilterChipsProps {
  routines: CategorizedRoutine[];
  filter: JournalFilter;
  onChange: (filter: JournalFilter) => void;
}

export function JournalFilterChips({ routines, filter, onChange }: JournalFilterChipsProps) {
  const { t } = useTranslation();
  const { width: windowWidth } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const { routineId, isPhotoRequired = false, searchQuery } = filter;

  function centerChip({ x, width }: LayoutRectangle) {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, x - (windowWidth - width) / 2) });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <Chip
        role="checkbox"
        label={t('journal.all')}
        isSelected={routineId === undefined && !isPhotoRequired}
        onPress={() => onChange({ searchQuery })}
      />
      <Chip
        role="checkbox"
        label={t('journal.withPhotos')}
        isSelected={isPhotoRequired}
        onPress={() => onChange({ ...filter, isPhotoRequired: !isPhotoRequired })}
      />
      {routines.map(({ id, name }) => (
        <Chip
          key={id}
          role="checkbox"
          label={name}
          isSelected={id === routineId}
          style={styles.routineChip}
          onPress={() => onChange({ ...filter, routineId: id === routineId ? undefined : id })}
          // Selection adds a check mark, which changes the layout.
          onLayout={({ nativeEvent }) => {
            if (id === routineId) centerChip(nativeEvent.layout);
          }}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACING.sm, paddingVertical: SPACING.sm, paddingHorizontal: SPACING.lg },
  routineChip: { maxWidth: 220 },
});
