import type { CategorizedRoutine, RoutineCatalog } from '@Store/routineQueries';
import type { Category } from '@Types/entities';

export type RoutineListItem =
  | { kind: 'header'; key: string; category: Category | null; routineCount: number }
  | { kind: 'routine'; key: string; routine: CategorizedRoutine };

/** Every category with its routines. An empty one keeps its header, so that it can take a drop. */
export function createRoutineListItems({
  categories,
  routines,
}: RoutineCatalog): RoutineListItem[] {
  if (routines.length === 0) return [];
  return [...categories, null].flatMap((category): RoutineListItem[] => {
    const members = routines.filter((routine) => routine.category?.id === category?.id);
    if (!category && members.length === 0) return [];
    const key = category?.id ?? 'uncategorized';
    return [
      { kind: 'header', key, category, routineCount: members.length },
      ...members.map((routine) => ({ kind: 'routine' as const, key: routine.id, routine })),
    ];
  });
}

/** The position of a routine that is dropped directly below `previousItem`. */
export function getPositionAfter(previousItem: RoutineListItem) {
  return previousItem.kind === 'header'
    ? { categoryId: previousItem.category?.id ?? null, afterRoutineId: null }
    : {
        categoryId: previousItem.routine.category?.id ?? null,
        afterRoutineId: previousItem.routine.id,
      };
}
