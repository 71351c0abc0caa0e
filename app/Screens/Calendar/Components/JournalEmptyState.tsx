import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { useNavigation } from '@react-navigation/native';
import type { JournalFilter } from '@Types/journal';
import { useTranslation } from 'react-i18next';

interface JournalEmptyStateProps {
  filter: JournalFilter;
  onChangeFilter: (filter: JournalFilter) => void;
}

export function JournalEmptyState({ filter, onChangeFilter }: JournalEmptyStateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { routineId, isPhotoRequired = false, searchQuery } = filter;

  if (routineId !== undefined || isPhotoRequired) {
    return (
      <EmptyState
        icon="funnel"
        title={t('journal.noMatchesTitle')}
        message={t('journal.noMatchesForFilter')}
      >
        <Button
          label={t('journal.clearFilters')}
          variant="soft"
          onPress={() => onChangeFilter({ searchQuery })}
        />
      </EmptyState>
    );
  }
  if (searchQuery !== undefined) {
    return (
      <EmptyState
        icon="search"
        title={t('journal.noMatchesTitle')}
        message={t('journal.noMatchesForSearch')}
      />
    );
  }
  return (
    <EmptyState title={t('journal.emptyTitle')} message={t('journal.emptyMessage')}>
      <Button
        label={t('journal.openToday')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Today' })}
      />
    </EmptyState>
  );
}
