import { createEvent, createOccurrence, createRoutine } from '@Test/support/factories';
import { setTimeZone } from '@Test/support/timeZone';
import type { CalendarEvent, Routine } from '@Types/entities';

import { getReminderId, getSnoozeId, parseReminderId } from './reminderId';
import {
  createSnooze,
  findFirstUnplannedReminder,
  findNextReminderDate,
  getEventReminderInstant,
  planReminders,
  type ReminderPlanInput,
} from './reminders';

type InputOverrides = Partial<Omit<ReminderPlanInput, 'now'>> & { now?: string };

function createInput({ now = '2027-03-01T07:00', ...overrides }: InputOverrides) {
  const emptyRows = { routines: [], occurrences: [], events: [], snoozes: [] };
  return { ...emptyRows, maxNotificationCount: 400, now: new Date(now), ...overrides };
}

function listFireTimes(overrides: InputOverrides): string[] {
  return planReminders(createInput(overrides)).map(({ fireAt }) => fireAt.slice(0, 16));
}

function createRoutineSnooze({ id }: Routine, date: string, snoozedAt: string) {
  return createSnooze({ sourceType: 'routine', sourceId: id, date }, new Date(snoozedAt));
}

const daily = createRoutine({ reminderTime: '08:00' });
const weekly = createRoutine({ reminderTime: '18:00', weekdays: [1] });
const fiveRoutines = ['12:00', '11:00', '10:00', '09:00', '08:00'].map((reminderTime) =>
  createRoutine({ reminderTime }),
);

describe('routine reminders', () => {
  it('covers today and the next 13 days', () => {
    const plan = planReminders(createInput({ routines: [daily] }));

    expect(plan).toHaveLength(14);
    expect(plan[0]).toEqual({
      id: `routine:${daily.id}:2027-03-01`,
      sourceType: 'routine',
      sourceId: daily.id,
      date: '2027-03-01',
      fireAt: '2027-03-01T08:00:00.000Z',
    });
    expect(plan.at(-1)?.date).toBe('2027-03-14');
  });

  it('leaves out a time that has been reached', () => {
    expect(listFireTimes({ routines: [daily], now: '2027-03-01T08:00' })[0]).toBe(
      '2027-03-02T08:00',
    );
  });

  it.each([{ active: false }, { deleted: true }, { reminderTime: null }])(
    'plans nothing for a routine with %j',
    (patch) => {
      expect(listFireTimes({ routines: [{ ...daily, ...patch }] })).toEqual([]);
    },
  );

  it.each(['done', 'rested', 'missed', 'moved'] as const)('skips a date that is %s', (status) => {
    const occurrences = [createOccurrence(weekly, '2027-03-01', { status })];

    expect(listFireTimes({ routines: [weekly], occurrences })).toEqual(['2027-03-08T18:00']);
  });

  it('ignores a deleted completion', () => {
    const occurrences = [createOccurrence(weekly, '2027-03-01', { deleted: true })];

    expect(listFireTimes({ routines: [weekly], occurrences })[0]).toBe('2027-03-01T18:00');
  });

  describe('with a makeup', () => {
    const createMakeup = (date: string) =>
      createOccurrence(weekly, date, { status: 'unsettled', originalDate: '2027-03-01' });
    const input = { routines: [weekly], now: '2027-03-02T07:00' };

    it('reminds on the date of the makeup', () => {
      const occurrences = [createMakeup('2027-03-04')];

      expect(listFireTimes({ ...input, occurrences })[0]).toBe('2027-03-04T18:00');
    });

    it('reminds once on a date that is also due', () => {
      expect(listFireTimes({ ...input, occurrences: [createMakeup('2027-03-08')] })).toEqual([
        '2027-03-08T18:00',
        '2027-03-15T18:00',
      ]);
    });

    it('reminds while the makeup is pending and the regular occurrence is done', () => {
      const occurrences = [createMakeup('2027-03-08'), createOccurrence(weekly, '2027-03-08')];

      expect(listFireTimes({ ...input, occurrences })[0]).toBe('2027-03-08T18:00');
    });
  });

  it('keeps today and drops the latest of five daily routines at the iOS limit', () => {
    const fireTimes = listFireTimes({ routines: fiveRoutines, maxNotificationCount: 60 });

    expect(fireTimes).toEqual(listFireTimes({ routines: fiveRoutines }).slice(0, 60));
    expect(fireTimes.filter((time) => time.startsWith('2027-03-01'))).toHaveLength(5);
    expect([fireTimes[0], fireTimes.at(-1)]).toEqual(['2027-03-01T08:00', '2027-03-12T12:00']);
  });

  it.each([
    ['02:30 on a spring-forward day', '2027-03-14', '02:30', '2027-03-14T07:30'],
    ['01:30 on a fall-back day', '2027-11-07', '01:30', '2027-11-07T05:30'],
  ])('fires once at %s', (_name, date, reminderTime, expectedTime) => {
    setTimeZone('America/New_York');
    const routines = [createRoutine({ reminderTime })];

    const fireTimes = listFireTimes({ routines, now: `${date}T00:00` });

    expect(fireTimes.filter((time) => time.startsWith(date))).toEqual([expectedTime]);
  });
});

describe('event reminders', () => {
  it.each<[Partial<CalendarEvent>, string]>([
    [{ time: '15:00', reminderOffsetMin: 0 }, '2027-09-10T15:00'],
    [{ time: '00:05', reminderOffsetMin: 10 }, '2027-09-09T23:55'],
    [{ time: '15:00', reminderOffsetMin: 60 }, '2027-09-10T14:00'],
    [{ time: '15:00', reminderOffsetMin: 1440 }, '2027-09-09T15:00'],
    [{ time: null, reminderOffsetMin: 0 }, '2027-09-10T09:00'],
    [{ time: null, reminderOffsetMin: 60 }, '2027-09-10T09:00'],
    [{ time: null, reminderOffsetMin: 1440 }, '2027-09-09T09:00'],
  ])('plans %j months ahead at %s', (fields, expectedTime) => {
    const events = [createEvent({ date: '2027-09-10', ...fields })];

    expect(listFireTimes({ events })).toEqual([expectedTime]);
  });

  it.each([{ reminderOffsetMin: null }, { deleted: true }, { reminderOffsetMin: 1440 }])(
    'plans nothing for an event today with %j',
    (patch) => {
      expect(listFireTimes({ events: [createEvent({ reminderOffsetMin: 0, ...patch })] })).toEqual(
        [],
      );
    },
  );

  it('keeps the wall-clock time for one day before across a DST change', () => {
    setTimeZone('America/New_York');
    const event = { date: '2027-03-14', time: '15:00', reminderOffsetMin: 1440 };

    expect(getEventReminderInstant(event)).toEqual(new Date('2027-03-13T15:00'));
  });
});

describe('snoozes', () => {
  const snoozes = [createRoutineSnooze(weekly, '2027-03-01', '2027-03-01T23:55')];
  const input = { routines: [weekly], snoozes, now: '2027-03-02T00:01' };

  it("keeps the snooze of yesterday's reminder, within the limit", () => {
    expect(listFireTimes({ ...input, maxNotificationCount: 1 })).toEqual(['2027-03-02T00:05']);
  });

  it.each<[string, InputOverrides]>([
    ['the occurrence is done', { occurrences: [createOccurrence(weekly, '2027-03-01')] }],
    ['the routine is turned off', { routines: [{ ...weekly, active: false }] }],
    ['the routine is unknown', { routines: [] }],
    ['its time has passed', { now: '2027-03-02T00:06' }],
  ])('drops a snooze when %s', (_name, overrides) => {
    expect(listFireTimes({ ...input, ...overrides })).not.toContain('2027-03-02T00:05');
  });

  it('drops the snooze of an event that moved to another date', () => {
    const event = createEvent({ date: '2027-03-05', reminderOffsetMin: 0 });
    const source = { sourceType: 'event', sourceId: event.id, date: '2027-03-01' } as const;
    const snooze = createSnooze(source, new Date('2027-03-01T09:00'));

    expect(listFireTimes({ events: [event], snoozes: [snooze] })).toEqual(['2027-03-05T09:00']);
  });
});

describe('findFirstUnplannedReminder', () => {
  it.each<[string, InputOverrides, string | undefined]>([
    ['the date range', { routines: [weekly] }, '2027-03-15T18:00:00.000Z'],
    ['the limit', { routines: fiveRoutines, maxNotificationCount: 60 }, '2027-03-13T08:00:00.000Z'],
    ['nothing', { events: [createEvent({ reminderOffsetMin: 0 })] }, undefined],
  ])('finds where %s ends the plan', (_name, overrides, expectedFireAt) => {
    const input = createInput(overrides);

    expect(findFirstUnplannedReminder(input, planReminders(input))?.fireAt).toBe(expectedFireAt);
  });
});

it('finds the date of the next reminder after a completion', () => {
  const occurrences = [createOccurrence(weekly, '2027-03-01')];

  expect(findNextReminderDate(weekly, occurrences, new Date('2027-03-01T10:00'))).toBe(
    '2027-03-08',
  );
});

describe('parseReminderId', () => {
  const source = { sourceType: 'event', sourceId: daily.id, date: '2027-03-01' } as const;

  it.each([getReminderId, getSnoozeId])('inverts %p', (getId) => {
    expect(parseReminderId(getId(source))).toEqual(source);
  });

  it.each(['', 'renewal', 'routine:id:tomorrow', 'task:id:2027-03-01'])('rejects %p', (id) => {
    expect(parseReminderId(id)).toBeNull();
  });
});
