import { act, renderHook } from '@testing-library/react-native';
import type { JournalCursor, JournalFilter } from '@Types/journal';

import { useJournalPages } from './useJournalPages';

function createCursor(recordId: string): JournalCursor {
  return { date: '2027-03-01', completedAt: '2027-03-01T08:00:00.000Z', recordId };
}

function renderThreePages() {
  const hook = renderHook((filter: JournalFilter) => useJournalPages(filter), { initialProps: {} });
  act(() => {
    hook.result.current.setNextCursor(0, createCursor('a'));
    hook.result.current.setNextCursor(1, createCursor('b'));
    hook.result.current.setPageHeight(1, 900);
  });
  return hook;
}

it('moves a boundary and keeps the later pages and the measured height', () => {
  const { result } = renderThreePages();

  act(() => result.current.setNextCursor(0, createCursor('c')));

  expect(result.current.pages).toEqual([
    {},
    { cursor: createCursor('c'), height: 900 },
    { cursor: createCursor('b') },
  ]);
});

it('drops the pages after one that has become the last', () => {
  const { result } = renderThreePages();

  act(() => {
    result.current.setNextCursor(0, null);
    result.current.setNextCursor(2, createCursor('stale'));
  });

  expect(result.current.pages).toEqual([{}]);
});

it('starts again for a new filter', () => {
  const { result, rerender } = renderThreePages();

  rerender({ isPhotoRequired: true });

  expect(result.current.pages).toEqual([{}]);
});
