import { createEvent, createRoutine } from '@Test/support/factories';
import type { CalendarEvent, Routine } from '@Types/entities';

import { calculateActiveLoad } from './activeLoad';

/** On Wednesday March 17. */
function calculateLoad(routines: Routine[], events: CalendarEvent[] = []) {
  return calculateActiveLoad({ routines, occurrences: [], events, today: '2027-03-17' });
}

describe('calculateActiveLoad', () => {
  it('sums sessions, routine reminders and event reminders', () => {
    const routines = [
      createRoutine(),
      createRoutine({ weekdays: [1, 3, 5], reminderTime: '07:00' }),
    ];
    const events = [
      createEvent({ date: '2027-03-15', reminderOffsetMin: 0 }),
      createEvent({ date: '2027-03-21', time: '12:00', reminderOffsetMin: 60 }),
      createEvent({ date: '2027-03-18' }),
      createEvent({ date: '2027-03-18', reminderOffsetMin: 0, deleted: true }),
    ];
    expect(calculateLoad(routines, events)).toEqual({
      routineCount: 2,
      weeklySessionCount: 10,
      weeklyReminderCount: 5,
    });
  });

  it.each<[string, Partial<Routine>]>([
    ['is turned off', { active: false }],
    ['is deleted', { deleted: true }],
    ['has not been due yet', { createdAt: '2027-03-16', weekdays: [5] }],
  ])('leaves out a routine that %s', (_, overrides) => {
    expect(calculateLoad([createRoutine(overrides)]).routineCount).toBe(0);
  });

  it.each([
    ['2027-03-15', 0],
    ['2027-03-22', 1],
  ])('counts a day-before reminder for Monday %s in the week it fires', (date, expectedCount) => {
    const events = [createEvent({ date, reminderOffsetMin: 1440 })];
    expect(calculateLoad([], events).weeklyReminderCount).toBe(expectedCount);
  });
});
