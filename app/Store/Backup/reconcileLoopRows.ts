import { listCategories } from '@Database/categoryRepository';
import type { Reader } from '@Database/database';
import { listRoutines } from '@Database/routineRepository';
import { findCategoryByName } from '@Domain/categories';
import { getNextSortIndex } from '@Domain/ordering';
import type { LoopRows } from '@Services/Backup/loopImport';
import type { Category, Routine } from '@Types/entities';

function offsetSortIndexes<Row extends Category | Routine>(
  rows: Row[],
  existingRows: Row[],
): Row[] {
  const offset = getNextSortIndex(existingRows);
  return rows.map((row) => ({ ...row, sortIndex: row.sortIndex + offset }));
}

/** Sorts imported rows after the user's own, and reuses a category that has the same name. */
export async function reconcileLoopRows(reader: Reader, rows: LoopRows): Promise<LoopRows> {
  const existingCategories = await listCategories(reader);
  const categoryById = new Map<string | null, Category>(
    offsetSortIndexes(rows.categories, existingCategories).map((category) => [
      category.id,
      findCategoryByName(existingCategories, category.name) ?? category,
    ]),
  );
  const routines = offsetSortIndexes(rows.routines, await listRoutines(reader)).map((routine) => ({
    ...routine,
    categoryId: categoryById.get(routine.categoryId)?.id ?? null,
  }));
  return { ...rows, categories: [...categoryById.values()], routines };
}
