import { getHeatmapRange, listWeeks } from './calendarGrid';
import { getPeriodRange } from './dates';

describe('listWeeks', () => {
  it.each([
    ['2027-02-01', 4],
    ['2027-03-01', 5],
    ['2027-08-01', 6],
  ])('lays out the month of %s in %i weeks', (date, expectedWeekCount) => {
    expect(listWeeks(getPeriodRange('month', date))).toHaveLength(expectedWeekCount);
  });

  it('starts weeks on Monday and pads the days outside the range', () => {
    expect(listWeeks({ start: '2027-08-01', end: '2027-08-02' })).toEqual([
      [null, null, null, null, null, null, '2027-08-01'],
      ['2027-08-02', null, null, null, null, null, null],
    ]);
  });
});

describe('getHeatmapRange', () => {
  it('ends the first page today', () => {
    expect(getHeatmapRange('2027-03-18', 2, 0)).toEqual({ start: '2027-03-08', end: '2027-03-18' });
  });

  it('ends the second page the day before the first begins', () => {
    expect(getHeatmapRange('2027-03-18', 2, 1)).toEqual({ start: '2027-02-22', end: '2027-03-07' });
  });
});
