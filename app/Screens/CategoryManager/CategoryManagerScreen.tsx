import { Button } from '@Components/Button';
import { CategorySheet } from '@Components/CategorySheet/CategorySheet';
import { EmptyState } from '@Components/EmptyState';
import { IconButton } from '@Components/IconButton';
import { NavigationHeader } from '@Components/NavigationHeader';
import { QueryFallback } from '@Components/QueryFallback';
import { ReorderableList } from '@Components/ReorderableList';
import { ReorderHint } from '@Components/ReorderHint';
import { Screen, useScrollContentStyle } from '@Components/Screen';
import { useActionRunner } from '@Hooks/useActionRunner';
import { useDatabaseQuery } from '@Hooks/useDatabaseQuery';
import { moveCategory } from '@Store/categoryActions';
import { routineCatalogQuery } from '@Store/routineQueries';
import type { Category } from '@Types/entities';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryRow } from './Components/CategoryRow';
import { DeleteCategoryButton } from './Components/DeleteCategoryButton';

export function CategoryManagerScreen() {
  const { t } = useTranslation();
  const { runAction } = useActionRunner();
  const contentStyle = useScrollContentStyle();
  const query = useDatabaseQuery(routineCatalogQuery, undefined);
  const [sheet, setSheet] = useState<{ category?: Category } | null>(null);
  const { categories = [], routines = [] } = query.data ?? {};

  const openNewCategory = () => setSheet({});
  const closeSheet = () => setSheet(null);
  const countRoutines = ({ id }: Category) =>
    routines.filter(({ categoryId }) => categoryId === id).length;

  function saveMove(category: Category, reordered: Category[]) {
    const afterCategoryId = reordered[reordered.indexOf(category) - 1]?.id ?? null;
    return runAction((runtime) => moveCategory(runtime, category.id, afterCategoryId));
  }

  return (
    <Screen>
      <NavigationHeader
        title={t('categories.title')}
        action={
          categories.length > 0 && (
            <IconButton icon="add" label={t('categories.new')} onPress={openNewCategory} />
          )
        }
      />
      {query.isSuccess ? (
        <ReorderableList
          items={categories}
          getKey={({ id }) => id}
          // A row that is dragged into top padding overlaps no other row, and would not move.
          contentContainerStyle={[contentStyle, { paddingTop: 0 }]}
          onMove={saveMove}
          renderItem={({ item, ...dragState }) => (
            <CategoryRow
              category={item}
              routineCount={countRoutines(item)}
              onPress={() => setSheet({ category: item })}
              {...dragState}
            />
          )}
          ListFooterComponent={categories.length > 1 ? <ReorderHint /> : null}
          ListEmptyComponent={
            <EmptyState
              icon="pricetags"
              title={t('categories.emptyTitle')}
              message={t('categories.emptyMessage')}
            >
              <Button label={t('categories.new')} icon="add" onPress={openNewCategory} />
            </EmptyState>
          }
        />
      ) : (
        <QueryFallback query={query} />
      )}
      {sheet && (
        <CategorySheet categories={categories} category={sheet.category} onClose={closeSheet}>
          {sheet.category && (
            <DeleteCategoryButton
              category={sheet.category}
              routineCount={countRoutines(sheet.category)}
              onDeleted={closeSheet}
            />
          )}
        </CategorySheet>
      )}
    </Screen>
  );
}
