import { useDatabaseQuery } from '@Hooks/useDatabaseQuery';
import { useNavigation } from '@react-navigation/native';
import type { DatabaseQuery } from '@Store/queries';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EditorScreen } from './EditorScreen';
import { EmptyState } from './EmptyState';
import { QueryFallback } from './QueryFallback';

interface EditedRowLoaderProps<Row> {
  title: string;
  /** Shown when the row is already deleted as the editor opens. */
  deletedTitle: string;
  query: DatabaseQuery<string, Row | null>;
  rowId: string;
  /** `initialRow` stays as it was when the editor opened, so that a save can tell what changed. */
  renderEditor: (initialRow: Row, isDeleted: boolean) => ReactNode;
}

export function EditedRowLoader<Row>(props: EditedRowLoaderProps<Row>) {
  const { title, deletedTitle, query, rowId, renderEditor } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const result = useDatabaseQuery(query, rowId);
  const [initialRow, setInitialRow] = useState<Row | null>();
  // While it is fetching, `data` can be an outdated result from the cache.
  if (initialRow === undefined && result.isSuccess && !result.isFetching) {
    setInitialRow(result.data);
  }

  if (initialRow) return renderEditor(initialRow, result.data === null);
  return (
    <EditorScreen title={title}>
      {initialRow === null ? (
        <EmptyState icon="trash" tint="neutral" title={deletedTitle}>
          <Button label={t('common.back')} onPress={() => navigation.goBack()} />
        </EmptyState>
      ) : (
        <QueryFallback query={result} />
      )}
    </EditorScreen>
  );
}
