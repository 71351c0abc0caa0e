import { compareStrings } from './arrays';

interface Sortable {
  id: string;
  sortIndex: number;
}

export function compareBySortIndex(first: Sortable, second: Sortable): number {
  return first.sortIndex - second.sortIndex || compareStrings(first.id, second.id);
}
