import { SORT_INDEX_GAP } from '@Constants/limits';
import { listCategories } from '@Database/categoryRepository';
import { listRoutines } from '@Database/routineRepository';
import { saveRows } from '@Database/saveRows';
import { findCategoryByName, isCategoryNameTaken } from '@Domain/categories';
import { type CategoryInput, categoryInputSchema } from '@Domain/inputSchemas';
import { getNextSortIndex, planMove } from '@Domain/ordering';
import type { ActionContext } from '@Services/services';
import type { Category } from '@Types/entities';

import { DeletedRowError } from './deletedRowError';
import { saveReorderedRows } from './saveReorderedRows';

function getCategory(categories: readonly Category[], categoryId: string): Category {
  const category = categories.find(({ id }) => id === categoryId);
  if (!category) throw new DeletedRowError(`categoryId ${categoryId} names no live category`);
  return category;
}

/** Resolves to the ID of the new category, or of the existing one that has this name. */
export function addCategory(
  { database, services }: ActionContext,
  input: CategoryInput,
): Promise<string> {
  return database.write(async (transaction) => {
    const fields = categoryInputSchema.parse(input);
    const categories = await listCategories(transaction);
    const existing = findCategoryByName(categories, fields.name);
    if (existing) return existing.id;
    const id = services.createUuid();
    const sortIndex = getNextSortIndex(categories);
    await saveRows(transaction, 'categories', [{ ...fields, id, sortIndex, deleted: false }]);
    return id;
  });
}

/** Changes only the fields in `patch`. Rejects a name that another category has. */
export function updateCategory(
  { database }: ActionContext,
  categoryId: string,
  patch: Partial<CategoryInput>,
): Promise<void> {
  return database.write(async (transaction) => {
    const categories = await listCategories(transaction);
    const stored = getCategory(categories, categoryId);
    if (patch.name !== undefined && isCategoryNameTaken(categories, patch.name, categoryId)) {
      throw new Error(`patch.name of categoryId ${categoryId} belongs to another category`);
    }
    const fields = categoryInputSchema.parse({ ...stored, ...patch });
    await saveRows(transaction, 'categories', [{ ...stored, ...fields }]);
  });
}

/** A null `afterCategoryId` makes it the first category. */
export function moveCategory(
  { database }: ActionContext,
  categoryId: string,
  afterCategoryId: string | null,
): Promise<void> {
  return database.write(async (transaction) => {
    const categories = await listCategories(transaction);
    const changedRows = planMove(categories, getCategory(categories, categoryId), afterCategoryId);
    await saveReorderedRows(transaction, 'categories', changedRows, categoryId);
  });
}

/**
 * Rejects a category that has routines, inactive ones included, unless `shouldUncategorize` is set:
 * they then move to the end of Uncategorized.
 */
export function deleteCategory(
  { database }: ActionContext,
  categoryId: string,
  { shouldUncategorize = false } = {},
): Promise<void> {
  return database.write(async (transaction) => {
    const category = (await listCategories(transaction)).find(({ id }) => id === categoryId);
    if (!category) return;
    const routines = await listRoutines(transaction);
    const members = routines.filter((routine) => routine.categoryId === categoryId);
    if (members.length > 0 && !shouldUncategorize) {
      throw new Error(`categoryId ${categoryId} still has ${members.length} routines`);
    }
    const firstSortIndex = getNextSortIndex(routines);
    const movedRoutines = members.map((routine, index) => ({
      ...routine,
      categoryId: null,
      sortIndex: firstSortIndex + index * SORT_INDEX_GAP,
    }));
    // If another device's edit wins, its routine names a deleted category and is uncategorized too.
    await saveRows(transaction, 'routines', movedRoutines, { yieldsToOtherDevices: true });
    await saveRows(transaction, 'categories', [{ ...category, deleted: true }]);
  });
}
