import {
  createDailyOccurrences,
  createOccurrence,
  createRecord,
  createRoutine,
} from '@Test/support/factories';
import { createTestRuntime, insertRows, type TestRuntime } from '@Test/support/testRuntime';
import type { JournalCursor, JournalEntry, JournalFilter } from '@Types/journal';

import { JOURNAL_PAGE_SIZE, journalPageQuery } from './journalQueries';
import { loadQuery } from './queries';

const stretch = createRoutine();
const walk = createRoutine({ name: 'Walk' });
const occurrence = createOccurrence(stretch, '2027-03-02');
const record = createRecord(occurrence, { note: '10 min' });

function loadPage({ database }: TestRuntime, filter: JournalFilter = {}, cursor?: JournalCursor) {
  return loadQuery(database, journalPageQuery, { filter, cursor });
}

async function listNotes(runtime: TestRuntime, filter?: JournalFilter) {
  return (await loadPage(runtime, filter)).entries.map(({ note }) => note);
}

function createRuntimeWithRecords(records = [record]) {
  return createTestRuntime({ routines: [stretch], occurrences: [occurrence], records });
}

describe('search', () => {
  const notes = [
    '아침 산책을 하고 나니 기분이 좋았다.',
    '今日は公園まで散歩しました。',
    '今天读完了第三章，很有收获。',
    'Stopped at the Café Über',
    'Gave it 100% today',
    'Ran 1000 m',
    'Renamed day_one',
    'Finished day one',
    "It's C:\\temp",
    'ガス代',
  ];

  it.each([
    ['산책', [0]],
    ['散歩', [1]],
    ['收获', [2]],
    ['cafe', [3]],
    ['CAFÉ', [3]],
    ['uber stopped', [3]],
    ['ｃａｆｅ', [3]],
    ['%', [4]],
    ['100%', [4]],
    ['_', [6]],
    ['day_one', [6]],
    ["'s c:\\", [8]],
    ['ｶﾞｽ', [9]],
    ['カス', []],
    ['사', []],
    ['cafe kayak', []],
  ])('for %j finds the notes at %j', async (searchQuery, expectedIndexes) => {
    const records = notes.map((note) => createRecord(occurrence, { note }));
    const runtime = await createRuntimeWithRecords(records);

    expect(await listNotes(runtime, { searchQuery })).toEqual(
      expectedIndexes.map((index) => notes[index]),
    );
  });
});

describe('paging', () => {
  it('lists every entry once, newest first, when sort keys tie across a page boundary', async () => {
    const occurrences = createDailyOccurrences(stretch, '2027-03-01', '2027-03-09');
    const records = occurrences.flatMap((row) =>
      ['a', 'b', 'c'].map((note) => createRecord(row, { note })),
    );
    const runtime = await createTestRuntime({ routines: [stretch], occurrences, records });

    let page = await loadPage(runtime);
    const entries: JournalEntry[] = [...page.entries];
    while (page.nextCursor) {
      page = await loadPage(runtime, {}, page.nextCursor);
      entries.push(...page.entries);
    }

    expect(new Set(entries.map(({ recordId }) => recordId)).size).toBe(records.length);
    expect(entries.map(({ date }) => date)).toEqual(
      occurrences.flatMap(({ date }) => [date, date, date]).reverse(),
    );
  });

  it('has no next page when the entries fill exactly one', async () => {
    const records = Array.from({ length: JOURNAL_PAGE_SIZE }, () =>
      createRecord(occurrence, { note: 'a' }),
    );

    expect((await loadPage(await createRuntimeWithRecords(records))).nextCursor).toBeNull();
  });

  it('sorts a note written later by the date of its occurrence', async () => {
    const earlier = createOccurrence(stretch, '2027-03-01');
    const runtime = await createRuntimeWithRecords();
    await insertRows(runtime, {
      occurrences: [earlier],
      records: [createRecord(earlier, { note: 'Late', completedAt: '2027-03-09T08:00:00.000Z' })],
    });

    expect(await listNotes(runtime)).toEqual(['10 min', 'Late']);
  });
});

describe('filters', () => {
  it.each<[JournalFilter, string[]]>([
    [{ routineId: walk.id }, ['Walk photo', 'Walk']],
    [{ isPhotoRequired: true }, ['Stretch photo', 'Walk photo']],
    [{ routineId: walk.id, isPhotoRequired: true }, ['Walk photo']],
    [{ isPhotoRequired: true, searchQuery: 'stretch' }, ['Stretch photo']],
  ])('combine (%#)', async (filter, expectedNotes) => {
    const first = createOccurrence(walk, '2027-02-27');
    const second = createOccurrence(walk, '2027-02-28');
    const runtime = await createTestRuntime({
      routines: [stretch, walk],
      occurrences: [occurrence, first, second],
      records: [
        createRecord(occurrence, { note: 'Stretch' }),
        createRecord(occurrence, { note: 'Stretch photo', photoRemoteKey: 'a' }),
        createRecord(first, { note: 'Walk' }),
        createRecord(second, { note: 'Walk photo', photoRemoteKey: 'b' }),
      ],
    });

    expect(await listNotes(runtime, filter)).toEqual(expectedNotes);
  });
});

describe('after a write', () => {
  it('lists a photo without a note, and omits an empty record', async () => {
    const records = [createRecord(occurrence), createRecord(occurrence, { photoRemoteKey: 'a' })];

    const { entries } = await loadPage(await createRuntimeWithRecords(records));

    expect(entries).toMatchObject([{ note: null, photoKey: 'a' }]);
  });

  it('searches the edited text', async () => {
    const runtime = await createRuntimeWithRecords();
    await insertRows(runtime, { records: [{ ...record, note: 'Yoga' }] });

    expect(await listNotes(runtime, { searchQuery: 'yoga' })).toEqual(['Yoga']);
    expect(await listNotes(runtime, { searchQuery: 'min' })).toEqual([]);
  });

  it('lists a record that arrived before its occurrence', async () => {
    const runtime = await createTestRuntime({ routines: [stretch], records: [record] });
    await insertRows(runtime, { occurrences: [occurrence] });

    expect(await listNotes(runtime)).toEqual(['10 min']);
  });

  it('keeps the note when the status changes', async () => {
    const runtime = await createRuntimeWithRecords();
    await insertRows(runtime, { occurrences: [{ ...occurrence, status: 'missed' }] });

    expect(await listNotes(runtime)).toEqual(['10 min']);
  });

  it('follows an occurrence to another date', async () => {
    const runtime = await createRuntimeWithRecords();
    await insertRows(runtime, { occurrences: [{ ...occurrence, date: '2027-03-05' }] });

    expect((await loadPage(runtime)).entries).toMatchObject([{ date: '2027-03-05' }]);
  });

  it.each([
    ['cleared note', { records: [{ ...record, note: null }] }],
    ['deleted record', { records: [{ ...record, deleted: true }] }],
    ['deleted occurrence', { occurrences: [{ ...occurrence, deleted: true }] }],
    ['deleted routine', { routines: [{ ...stretch, deleted: true }] }],
  ])('drops the entry of a %s, and lists it again once restored', async (_, rows) => {
    const runtime = await createRuntimeWithRecords();

    await insertRows(runtime, rows);
    expect(await listNotes(runtime)).toEqual([]);

    await insertRows(runtime, {
      routines: [stretch],
      occurrences: [occurrence],
      records: [record],
    });
    expect(await listNotes(runtime)).toEqual(['10 min']);
  });
});
