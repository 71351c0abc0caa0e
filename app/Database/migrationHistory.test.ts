import { createOccurrence, createRecord, createRoutine } from '@Test/support/factories';
import { TestSqlite } from '@Test/support/sqlite';

import { openDatabase } from './database';
import { applyMigrations, MIGRATIONS } from './migrate';

const routine = createRoutine();
const occurrence = createOccurrence(routine, '2027-03-01');
const record = createRecord(occurrence);
const syncState = {
  updated_at: routine.updatedAt,
  deleted: 0,
  revision: 2,
  dirty: 1,
  is_restore: 0,
};

/** One row for each table of the first migration, in that migration's columns. */
const ROW_BY_TABLE = {
  categories: { ...syncState, id: 'category', name: '아침', color: 'amber', sort_index: 0 },
  routines: {
    ...syncState,
    id: routine.id,
    name: 'Stretch',
    icon_name: 'body',
    repeat_type: 'weekdays',
    weekdays: '[1,3]',
    active: 1,
    sort_index: 0,
    created_at: '2027-03-01',
    previous_schedules: '[]',
  },
  occurrences: {
    ...syncState,
    id: occurrence.id,
    routine_id: routine.id,
    date: '2027-03-01',
    status: 'done',
    is_makeup: 0,
  },
  records: {
    ...syncState,
    id: record.id,
    occurrence_id: occurrence.id,
    note: '10 min',
    search_text: '10 min',
    completed_at: record.completedAt,
  },
  events: { ...syncState, id: 'event', title: 'Dentist', date: '2027-03-02' },
  settings: { key: 'theme', value: '"navy"' },
  photo_uploads: { key: 'photo' },
};

async function upgradeFrom(schemaVersion: number): Promise<TestSqlite> {
  const sqlite = new TestSqlite();
  await applyMigrations(sqlite, MIGRATIONS.slice(0, schemaVersion));
  for (const [table, row] of Object.entries(ROW_BY_TABLE)) {
    const values = Object.values(row);
    const placeholders = values.map(() => '?').join();
    await sqlite.query(
      `insert into ${table} (${Object.keys(row).join()}) values (${placeholders})`,
      values,
    );
  }
  await openDatabase(sqlite, () => new Date());
  return sqlite;
}

const earlierVersions = MIGRATIONS.slice(1).map((_, index) => index + 1);

describe.each(earlierVersions)('a database at schema version %i', (schemaVersion) => {
  it('opens with its rows intact', async () => {
    const sqlite = await upgradeFrom(schemaVersion);
    expect(await sqlite.query('PRAGMA user_version')).toEqual([[MIGRATIONS.length]]);
    for (const [table, row] of Object.entries(ROW_BY_TABLE)) {
      const storedRows = await sqlite.query(`select ${Object.keys(row).join()} from ${table}`);
      expect(storedRows).toEqual([Object.values(row)]);
    }
  });

  it('has its notes in the journal', async () => {
    const sqlite = await upgradeFrom(schemaVersion);
    expect(await sqlite.query('select record_id from journal_entries')).toEqual([[record.id]]);
  });
});
