import type { TintName } from '@Constants/theme';
import { listCategories } from '@Database/categoryRepository';
import type { Reader } from '@Database/database';
import { listOccurrences } from '@Database/occurrenceRepository';
import { listRoutines } from '@Database/routineRepository';
import { groupBy } from '@Domain/arrays';
import { type DueOccurrence, listDueOccurrences } from '@Domain/dueOccurrences';
import type { Category, DateRange, Routine } from '@Types/entities';

import { defineQuery } from './queries';

export interface CategorizedRoutine extends Routine {
  /** Null when `categoryId` is null, or names a deleted or unknown category. */
  category: Category | null;
  tint: TintName;
}

export interface RoutineCatalog {
  categories: Category[];
  /** In display order: by category, Uncategorized last, then by `sortIndex`. */
  routines: CategorizedRoutine[];
}

export async function loadRoutineCatalog(reader: Reader): Promise<RoutineCatalog> {
  const categories = await listCategories(reader);
  const routinesByCategory = groupBy(
    await listRoutines(reader),
    (routine) => categories.find(({ id }) => id === routine.categoryId) ?? null,
  );
  const routines = [...categories, null].flatMap((category) =>
    (routinesByCategory.get(category) ?? []).map((routine): CategorizedRoutine => ({
      ...routine,
      category,
      tint: category?.color ?? 'accent',
    })),
  );
  return { categories, routines };
}

export const routineCatalogQuery = defineQuery({
  name: 'routineCatalog',
  topics: ['categories', 'routines'],
  load: loadRoutineCatalog,
});

/** The routine's due occurrences in `range`, by date. */
export async function loadDueOccurrences(
  reader: Reader,
  routine: Routine,
  range: DateRange,
): Promise<DueOccurrence[]> {
  return listDueOccurrences([routine], await listOccurrences(reader, range, [routine.id]), range);
}
