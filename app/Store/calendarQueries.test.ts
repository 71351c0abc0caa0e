import {
  createEvent,
  createOccurrence,
  createRecord,
  createRoutine,
} from '@Test/support/factories';
import { createTestRuntime, type TestRuntimeOptions } from '@Test/support/testRuntime';

import { agendaQuery, monthQuery } from './calendarQueries';
import { type DatabaseQuery, loadQuery } from './queries';
import { heatmapQuery, routineHistoryQuery } from './routineHistoryQueries';

const today = '2027-03-10';
const month = { start: '2027-03-01', end: '2027-03-31' };
const stretch = createRoutine();
const walk = createRoutine({ name: 'Walk', weekdays: [1, 3, 5], sortIndex: 1 });

async function runQuery<Parameters, Result>(
  query: DatabaseQuery<Parameters, Result>,
  parameters: Parameters,
  rows: TestRuntimeOptions,
): Promise<Result> {
  const { database } = await createTestRuntime({ routines: [stretch, walk], ...rows });
  return loadQuery(database, query, parameters);
}

describe('monthQuery', () => {
  it('fills a ring by done over due minus rested, and leaves future days without one', async () => {
    const occurrences = [
      createOccurrence(stretch, '2027-03-01'),
      createOccurrence(walk, '2027-03-01', { status: 'rested' }),
      createOccurrence(stretch, '2027-03-02', { status: 'rested' }),
      createOccurrence(stretch, '2027-03-03'),
    ];

    const days = await runQuery(monthQuery, { month, today }, { occurrences });

    const rates = ['01', '02', '03', '04', '11'].map(
      (day) => days[`2027-03-${day}`]?.completion.completionRate,
    );
    expect(rates).toEqual([1, null, 0.5, 0, null]);
  });

  it('counts the events and pending makeups of a future day', async () => {
    const date = '2027-03-13';
    const days = await runQuery(
      monthQuery,
      { month, today },
      {
        occurrences: [
          createOccurrence(walk, date, { originalDate: '2027-03-08', status: 'unsettled' }),
        ],
        events: [
          createEvent({ date }),
          createEvent({ date }),
          createEvent({ date, deleted: true }),
        ],
      },
    );

    expect(days[date]).toMatchObject({ eventCount: 2, pendingMakeupCount: 1 });
  });
});

describe('agendaQuery', () => {
  it('lists every non-empty record of an occurrence', async () => {
    const occurrence = createOccurrence(stretch, '2027-03-02');
    const records = [{}, { note: 'From the tablet' }, { photoRemoteKey: 'a' }].map((fields, hour) =>
      createRecord(occurrence, { ...fields, completedAt: `2027-03-02T0${hour}:00:00.000Z` }),
    );

    const { items } = await runQuery(
      agendaQuery,
      { date: occurrence.date, today },
      { occurrences: [occurrence], records },
    );

    expect(items[0]?.notes).toMatchObject([{ note: 'From the tablet' }, { photoRemoteKey: 'a' }]);
  });

  it('shows a note on a date that is no longer due, without counting it', async () => {
    const occurrence = createOccurrence(walk, '2027-03-02', { status: 'unsettled' });

    const { items, completion } = await runQuery(
      agendaQuery,
      { date: occurrence.date, today },
      { occurrences: [occurrence], records: [createRecord(occurrence, { note: 'Rain' })] },
    );

    expect(items.map(({ routine }) => routine.name)).toEqual(['Stretch', 'Walk']);
    expect(completion.dueCount).toBe(1);
  });
});

describe('routine history', () => {
  const occurrences = [
    createOccurrence(walk, '2027-03-01', { status: 'moved', movedToDate: '2027-03-04' }),
    createOccurrence(walk, '2027-03-03'),
    createOccurrence(walk, '2027-03-04', { originalDate: '2027-03-01' }),
    createOccurrence(walk, '2027-03-05', { status: 'rested' }),
    createOccurrence(walk, '2027-03-10'),
  ];

  it('gives each due date a heatmap status', async () => {
    const range = { start: month.start, end: today };

    const { statuses } = await runQuery(
      heatmapQuery,
      { routineId: walk.id, range },
      { occurrences },
    );

    expect(statuses).toEqual({
      '2027-03-01': 'notDone',
      '2027-03-03': 'done',
      '2027-03-04': 'done',
      '2027-03-05': 'rested',
      '2027-03-08': 'notDone',
      '2027-03-10': 'done',
    });
  });

  it('gives the streaks, and the rate of the requested period', async () => {
    const period = { kind: 'week', offset: -1 } as const;

    const history = await runQuery(
      routineHistoryQuery,
      { routineId: walk.id, period, today },
      { occurrences },
    );

    expect(history).toMatchObject({
      streak: { currentStreak: 1, bestStreak: 2 },
      completion: { completionRate: 2 / 3, pendingCount: 0 },
    });
  });
});
