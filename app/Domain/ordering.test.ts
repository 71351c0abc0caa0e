import fc from 'fast-check';

import { indexById } from './arrays';
import { compareBySortIndex, planMove } from './ordering';

const first = { id: 'a', sortIndex: 1024 };
const second = { id: 'b', sortIndex: 2048 };
const third = { id: 'c', sortIndex: 3072 };
const items = [first, second, third];

describe('planMove', () => {
  it.each([
    ['to the start', third, null, 0],
    ['between two rows', third, 'a', 1536],
    ['to the end', first, 'c', 4096],
    ['after an unknown ID to the end', first, 'unknown', 4096],
  ])('moves a row %s by changing only that row', (_, item, afterId, sortIndex) => {
    expect(planMove(items, item, afterId)).toEqual([{ id: item.id, sortIndex }]);
  });

  it('changes nothing for a row that is already in position', () => {
    expect(planMove(items, second, 'a')).toEqual([]);
  });

  it('renumbers every row when no gap is left', () => {
    expect(planMove([first, { id: 'b', sortIndex: 1025 }, third], third, 'a')).toEqual([
      { id: 'a', sortIndex: 1024 },
      { id: 'c', sortIndex: 2048 },
      { id: 'b', sortIndex: 3072 },
    ]);
  });

  it('yields the requested order for any sortIndex values, ties included', () => {
    const sortIndexes = fc.array(fc.integer({ min: -4, max: 4 }), { minLength: 1, maxLength: 8 });
    fc.assert(
      fc.property(sortIndexes, fc.nat(), ([sortIndex = 0, ...otherIndexes], position) => {
        const movedRow = { id: '3.5', sortIndex };
        const otherRows = otherIndexes.map((value, id) => ({ id: `${id}`, sortIndex: value }));
        const expectedIds = [...otherRows].sort(compareBySortIndex).map(({ id }) => id);
        const targetIndex = position % (otherRows.length + 1);
        expectedIds.splice(targetIndex, 0, movedRow.id);
        const rows = [...otherRows, movedRow];

        const changedRows = planMove(rows, movedRow, expectedIds[targetIndex - 1] ?? null);

        const savedRows = [...indexById([...rows, ...changedRows]).values()];
        expect(savedRows.sort(compareBySortIndex).map(({ id }) => id)).toEqual(expectedIds);
      }),
    );
  });
});
