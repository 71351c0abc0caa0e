import { SORT_INDEX_GAP } from '@Constants/limits';

import { compareStrings } from './arrays';

interface Sortable {
  id: string;
  sortIndex: number;
}

export function compareBySortIndex(first: Sortable, second: Sortable): number {
  return first.sortIndex - second.sortIndex || compareStrings(first.id, second.id);
}

/** The `sortIndex` that puts a new item after all of `items`. */
export function getNextSortIndex(items: readonly Pick<Sortable, 'sortIndex'>[]): number {
  return Math.max(0, ...items.map(({ sortIndex }) => sortIndex)) + SORT_INDEX_GAP;
}

/** Null when no integer lies between the neighbors. */
function findSortIndexBetween(previous?: Sortable, next?: Sortable): number | null {
  if (!next) return (previous?.sortIndex ?? 0) + SORT_INDEX_GAP;
  if (!previous) return next.sortIndex - SORT_INDEX_GAP;
  const midpoint = Math.floor((previous.sortIndex + next.sortIndex) / 2);
  return midpoint > previous.sortIndex ? midpoint : null;
}

/**
 * The rows to save so that `movedItem` directly follows `afterId` in `items`, or comes first when
 * that is null: the moved row alone, every row when no gap is left, or none when it is already
 * there. `items` need not contain `movedItem`. An unknown `afterId` means the end of the list.
 */
export function planMove<Item extends Sortable>(
  items: readonly Item[],
  movedItem: Item,
  afterId: string | null,
): Item[] {
  if (afterId === movedItem.id) return [];
  const sortedItems = [...items].sort(compareBySortIndex);
  const siblings = sortedItems.filter(({ id }) => id !== movedItem.id);
  const afterIndex = siblings.findIndex(({ id }) => id === afterId);
  const targetIndex = afterId !== null && afterIndex === -1 ? siblings.length : afterIndex + 1;
  if (sortedItems[targetIndex]?.id === movedItem.id) return [];

  const sortIndex = findSortIndexBetween(siblings[targetIndex - 1], siblings[targetIndex]);
  if (sortIndex !== null) return [{ ...movedItem, sortIndex }];
  siblings.splice(targetIndex, 0, movedItem);
  return siblings.map((item, index) => ({ ...item, sortIndex: (index + 1) * SORT_INDEX_GAP }));
}
