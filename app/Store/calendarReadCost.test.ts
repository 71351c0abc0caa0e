import { generateLargeSeed } from '@Dev/seeds/largeSeed';
import { isInRange } from '@Domain/dates';
import { createTestRuntime, type TestRuntime } from '@Test/support/testRuntime';
import type { JournalFilter } from '@Types/journal';

import { agendaQuery, monthQuery } from './calendarQueries';
import { JOURNAL_PAGE_SIZE, journalPageQuery } from './journalQueries';
import { type DatabaseQuery, loadQuery } from './queries';

const today = '2027-03-18';
const seed = generateLargeSeed(today, { routineCount: 5 });
const routineId = seed.routines[0]?.id;
let runtime: TestRuntime;

beforeAll(async () => {
  runtime = await createTestRuntime(seed);
});

/** The rows that `query` returns from SQLite, and the plan steps of all its statements. */
async function measureQuery<Parameters>(
  query: DatabaseQuery<Parameters, unknown>,
  parameters: Parameters,
) {
  const { sqlite } = runtime.services;
  const querySpy = jest.spyOn(sqlite, 'query');
  sqlite.readRowCount = 0;
  await loadQuery(runtime.database, query, parameters);
  const rowCount = sqlite.readRowCount;
  const statements = [...querySpy.mock.calls];
  querySpy.mockRestore();
  const plans = await Promise.all(
    statements.map(([sql, values]) => sqlite.query(`EXPLAIN QUERY PLAN ${sql}`, values)),
  );
  return { rowCount, planSteps: plans.flat().map((step) => String(step.at(-1))) };
}

const HISTORY_SCAN = expect.stringMatching(/^SCAN (occurrences|records|events)/) as string;

describe('with ten years of history', () => {
  it('a month reads only its own rows', async () => {
    const month = { start: '2022-06-01', end: '2022-06-30' };
    const monthRows = [...seed.occurrences, ...seed.events].filter(({ date }) =>
      isInRange(date, month),
    );

    const { rowCount, planSteps } = await measureQuery(monthQuery, { month, today });

    expect(rowCount).toBe(monthRows.length + seed.routines.length);
    expect(planSteps).not.toContainEqual(HISTORY_SCAN);
  });

  it('a day scans no history table', async () => {
    const { planSteps } = await measureQuery(agendaQuery, { date: '2022-06-15', today });

    expect(planSteps).not.toContainEqual(HISTORY_SCAN);
  });

  const cursor = { date: '2022-06-15', completedAt: '2022-06-15T12:00:00.000Z', recordId: '' };

  it('a journal page reads its own rows and one more', async () => {
    const { rowCount } = await measureQuery(journalPageQuery, { filter: {}, cursor });

    expect(rowCount).toBe(JOURNAL_PAGE_SIZE + 1);
  });

  it.each<[string, JournalFilter]>([
    ['journal_entries_date', {}],
    ['journal_entries_date', { searchQuery: 'cafe' }],
    ['journal_entries_routine', { routineId }],
    ['journal_entries_photo', { isPhotoRequired: true }],
    ['journal_entries_routine_photo', { routineId, isPhotoRequired: true }],
  ])('a journal page seeks to its cursor in %s and sorts nothing', async (indexName, filter) => {
    const { planSteps } = await measureQuery(journalPageQuery, { filter, cursor });

    expect(planSteps).toEqual([
      expect.stringMatching(`^SEARCH journal_entries .*INDEX ${indexName} .*record_id\\)<`),
      expect.stringMatching(/^SEARCH routines .*\(id=\?\)/),
      expect.stringMatching(/^SEARCH records .*\(id=\?\)/),
    ]);
  });
});
