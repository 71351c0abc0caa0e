import { summarizeCompletion } from '@Domain/completion';
import type { CategoryItem, RoutineItem, TodayItem } from '@Store/todayQuery';
import { createCategory, createOccurrence, createRoutine } from '@Test/support/factories';

import { findDropTarget } from './findDropTarget';

const TODAY = '2027-03-01';

function createCategoryItem(id: string | null): CategoryItem {
  const category = id === null ? null : createCategory({ id });
  return { type: 'category', id: String(id), category, completion: summarizeCompletion([], TODAY) };
}

function createRoutineItem(routineId: string, id = routineId): RoutineItem {
  const routine = { ...createRoutine({ id: routineId }), category: null, tint: 'accent' as const };
  const occurrence = { ...createOccurrence(routine, TODAY), storedRow: null };
  return { type: 'routine', id, routine, occurrence, records: [], streak: 0 };
}

const stretch = createRoutineItem('stretch');
const stretchMakeup = createRoutineItem('stretch', 'stretch-makeup');
const water = createRoutineItem('water');
const read = createRoutineItem('read');
const items: TodayItem[] = [
  createCategoryItem('morning'),
  stretch,
  stretchMakeup,
  water,
  createCategoryItem(null),
  read,
];

it.each([
  ['to the top of its category', water, 1, 'morning', null],
  ['up between the two rows of another routine', water, 2, 'morning', null],
  ['down within its category', stretch, 3, 'morning', 'water'],
  ['below its own makeup', stretch, 2, 'morning', null],
  ['to the top of the next category', water, 4, null, null],
  ['to the end of the previous category', read, 4, 'morning', 'water'],
])('finds the target of a row dropped %s', (_, item, toIndex, categoryId, afterRoutineId) => {
  const reorderedItems = items.filter((other) => other !== item);
  reorderedItems.splice(toIndex, 0, item);

  expect(findDropTarget(item, items, reorderedItems)).toEqual({ categoryId, afterRoutineId });
});
