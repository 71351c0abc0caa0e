import { createRoutine } from '@Test/support/factories';
import type { Schedule } from '@Types/entities';
import fc from 'fast-check';

import { addDays, getWeekday, listDates } from './dates';
import { changeSchedule, includesWeekday, isScheduledOnDate } from './schedule';

const DAILY: Schedule = { repeatType: 'daily', weekdays: [], active: true };
const MON_WED_FRI: Schedule = { repeatType: 'weekdays', weekdays: [1, 3, 5], active: true };

describe('changeSchedule', () => {
  const routine = createRoutine(MON_WED_FRI);

  it('archives the old schedule once for several changes on one day', () => {
    const daily = changeSchedule(routine, DAILY, '2027-03-15');
    const inactive = changeSchedule(daily, { ...DAILY, active: false }, '2027-03-15');

    expect(inactive.previousSchedules).toEqual([{ ...MON_WED_FRI, endDate: '2027-03-14' }]);
  });

  it('restores the original row when a change is reverted on the same day', () => {
    const daily = changeSchedule(routine, DAILY, '2027-03-15');

    expect(changeSchedule(daily, MON_WED_FRI, '2027-03-15')).toEqual(routine);
  });

  it('archives nothing on the day of creation', () => {
    expect(changeSchedule(routine, DAILY, routine.createdAt).previousSchedules).toEqual([]);
  });

  it('treats the same weekdays in another order as no change', () => {
    const schedule = { ...MON_WED_FRI, weekdays: [5, 1, 3] };

    expect(changeSchedule(routine, schedule, '2027-03-15')).toBe(routine);
  });

  it('applies from today and never changes an earlier date, also after travel to the west', () => {
    const editArbitrary = fc.record({
      dayOffset: fc.integer({ min: -1, max: 5 }),
      repeatType: fc.constantFrom('daily', 'weekdays'),
      weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
      active: fc.boolean(),
    });
    fc.assert(
      fc.property(fc.array(editArbitrary), (edits) => {
        let current = routine;
        let today = '2027-03-12';
        for (const { dayOffset, ...schedule } of edits) {
          today = addDays(today, dayOffset);
          const changed = changeSchedule(current, schedule, today);
          const dates = listDates({ start: routine.createdAt, end: addDays(today, 7) });
          const expectedDates = dates.filter((date) =>
            date < today
              ? isScheduledOnDate(current, date)
              : includesWeekday(schedule, getWeekday(date)),
          );
          if (changed !== current) {
            expect(dates.filter((date) => isScheduledOnDate(changed, date))).toEqual(expectedDates);
          }
          current = changed;
        }
      }),
    );
  });
});
