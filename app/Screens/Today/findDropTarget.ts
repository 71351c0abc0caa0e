import type { RoutineItem, TodayItem } from '@Store/todayQuery';

interface DropTarget {
  categoryId: string | null;
  afterRoutineId: string | null;
}

function getRoutineId(item: TodayItem | undefined): string | null {
  return item?.type === 'routine' ? item.routine.id : null;
}

/** Where `item` is in `reorderedItems`: the category header and the other routine above it. */
export function findDropTarget(
  item: RoutineItem,
  originalItems: readonly TodayItem[],
  reorderedItems: readonly TodayItem[],
): DropTarget {
  const index = reorderedItems.findIndex(({ id }) => id === item.id);
  const isMovingUp = index < originalItems.findIndex(({ id }) => id === item.id);
  // A routine's regular and makeup rows stay together, so a row moving up passes all of them.
  const passedRoutineId = isMovingUp ? getRoutineId(reorderedItems[index + 1]) : null;
  const itemsAbove = reorderedItems
    .slice(0, index)
    .filter(
      (other) =>
        other.type === 'category' || ![item.routine.id, passedRoutineId].includes(other.routine.id),
    );
  const header = itemsAbove.filter((other) => other.type === 'category').at(-1);
  return {
    categoryId: header?.category?.id ?? null,
    afterRoutineId: getRoutineId(itemsAbove.at(-1)),
  };
}
