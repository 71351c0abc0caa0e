import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { EmptyState } from '@Components/EmptyState';
import { TaskHero } from '@Components/FileTask/TaskHero';
import { ListGroup, ListRow } from '@Components/ListRow';
import { QueryFallback } from '@Components/QueryFallback';
import { ScreenScrollView } from '@Components/Screen';
import { useDatabaseQuery } from '@Hooks/useDatabaseQuery';
import { useNavigation } from '@react-navigation/native';
import type { ExportFormat } from '@Services/Backup/backupServices';
import { hasExportableRowsQuery } from '@Store/Backup/exportActions';
import { useTranslation } from 'react-i18next';

export function ExportOptions({ onSelect }: { onSelect: (format: ExportFormat) => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useDatabaseQuery(hasExportableRowsQuery, undefined);

  if (!query.isSuccess) return <QueryFallback query={query} />;
  if (!query.data) {
    return (
      <ScreenScrollView>
        <EmptyState title={t('backup.emptyTitle')} message={t('backup.emptyMessage')}>
          <Button label={t('restore.title')} onPress={() => navigation.navigate('Restore')} />
        </EmptyState>
      </ScreenScrollView>
    );
  }
  return (
    <ScreenScrollView>
      <TaskHero icon="archive" title={t('backup.heroTitle')} message={t('backup.heroMessage')}>
        <Button label={t('backup.create')} variant="onHero" onPress={() => onSelect('zip')} />
      </TaskHero>
      <ListGroup>
        <ListRow
          icon="grid"
          tint="green"
          title={t('backup.csvTitle')}
          subtitle={t('backup.csvMessage')}
          onPress={() => onSelect('csv')}
        />
      </ListGroup>
      <Banner
        icon="lock-open"
        tint="neutral"
        title={t('backup.privacyTitle')}
        message={t('backup.privacyMessage')}
      />
    </ScreenScrollView>
  );
}
