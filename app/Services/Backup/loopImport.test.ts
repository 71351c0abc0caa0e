import { calculateStreak } from '@Domain/streak';
import { measureLength } from '@Domain/text';
import {
  captureProblem,
  createLoopZip,
  createZip,
  LOOP_HABITS_HEADER,
} from '@Test/support/backupFiles';

import { rowSchemas } from './backupFormat';
import { parseLoopExport } from './loopImport';

/** A Wednesday. */
const TODAY = '2027-03-31';
const DAILY_HABIT = 'Floss,YES_NO,,,1,1,#000000,,,,false,';

function importHabit(habitLine: string, checkmarkLines: string[]) {
  const rows = parseLoopExport(createLoopZip(habitLine, checkmarkLines), TODAY);
  const settled = rows.occurrences.filter(({ status }) => status !== 'unsettled');
  return {
    ...rows,
    routine: rows.routines[0],
    statuses: settled.map(({ status }) => status),
    settledDates: settled.map(({ date }) => date),
    blanks: rows.occurrences.filter(({ status }) => status === 'unsettled'),
    notes: rows.records.map(({ note }) => note),
  };
}

function createLines(values: string[]): string[] {
  return values.map((value, index) => `2027-03-0${index + 1},${value},`);
}

describe('values', () => {
  it.each([
    [['YES_MANUAL', 'YES_AUTO', 'SKIP', 'NO', 'UNKNOWN']],
    [['2', '1', '3', '0', '-1']],
    [['2.0', '1.00', '3E+00', '0.0', '-1.0']],
  ])('maps %j to statuses', (values) => {
    const { statuses } = importHabit(DAILY_HABIT, createLines(values));
    expect(statuses).toEqual(['done', 'rested', 'rested', 'missed']);
  });

  it('reads the headerless files of Loop before 2.3.1', () => {
    const zip = createZip({
      'Habits.csv':
        'Position,Name,Description,NumRepetitions,Interval,Color\n001,Floss,,1,1,#000\n',
      '001 Floss/Checkmarks.csv': '2027-03-31,2\n2027-03-30,1\n2027-03-29,2\n2027-03-28,0\n',
      'Checkmarks.csv': 'not,read',
      '001 Floss/Scores.csv': 'not,read',
    });
    const { routines, occurrences } = parseLoopExport(zip, TODAY);
    const streaks = routines.map((routine) => calculateStreak(routine, occurrences, TODAY));
    expect(streaks).toEqual([{ currentStreak: 2, bestStreak: 2 }]);
  });

  it('drops rows after today', () => {
    const { settledDates } = importHabit(DAILY_HABIT, ['2027-04-01,2,Later', '2027-03-31,2,']);
    expect(settledDates).toEqual([TODAY]);
  });

  it.each([
    ['at least 2.5 a day', '1,1,#000,km,AT_LEAST,2.5', ['missed', 'missed', 'done', 'done']],
    ['at most 2.5 a day', '1,1,#000,km,AT_MOST,2.5', ['done', 'done', 'done', 'missed']],
    ['at most 0 a day', '1,1,#000,km,AT_MOST,0.0', ['done', 'missed', 'missed', 'missed']],
    ['a weekly target', '1,7,#000,km,AT_LEAST,20.0', ['missed', 'done', 'done', 'done']],
  ])('settles a numerical habit with %s', (_, columns, expectedStatuses) => {
    const lines = createLines(['NO', '2499', '2500', '10000']);
    const { statuses, notes } = importHabit(`Run,NUMERICAL,,,${columns},false,`, lines);
    expect(statuses).toEqual(expectedStatuses);
    expect(notes).toEqual(['0 km', '2.499 km', '2.5 km', '10 km']);
  });

  describe('a numerical habit with a note and a skipped day', () => {
    const habitLine = 'Run,NUMERICAL,,,1,1,#000,km,AT_LEAST,2,false,';
    const lines = ['2027-03-01,5000,Windy', '2027-03-02,SKIP,'];

    it('puts the amount above the note', () => {
      expect(importHabit(habitLine, lines).notes).toEqual(['5 km\nWindy']);
    });

    it('marks the skipped day as rested', () => {
      expect(importHabit(habitLine, lines).statuses).toEqual(['done', 'rested']);
    });
  });
});

describe('notes and names', () => {
  it('keeps a note on any status, including a day without a value', () => {
    const { notes, records, occurrences } = importHabit(DAILY_HABIT, [
      '2027-03-01,NO,Sick',
      '2027-03-02,UNKNOWN,Forgot',
    ]);
    expect(notes).toEqual(['Sick', 'Forgot']);
    expect(occurrences.find(({ id }) => id === records[1]?.occurrenceId)?.status).toBe('unsettled');
  });

  it('continues a note above the length limit in further records', () => {
    const note = '👨‍👩‍👧'.repeat(1001);
    const { notes } = importHabit(DAILY_HABIT, [`2027-03-01,2,${note}`]);
    expect(notes.map((part) => measureLength(part ?? ''))).toEqual([1000, 1]);
    expect(notes.join('')).toBe(note);
  });

  it('produces only rows that the editors accept', () => {
    const longName = `"${'가'.repeat(40)}\n${'나'.repeat(40)}"`;
    const rows = importHabit(`${longName},YES_NO,,,2,7,#000,,,,false,${longName}`, [
      '2027-03-01,2,a\0b',
    ]);
    expect(rows.routine?.name).toBe(`${'가'.repeat(40)} ${'나'.repeat(18)}…`);
    for (const collection of ['categories', 'routines', 'occurrences', 'records'] as const) {
      expect(rows[collection].map((row) => rowSchemas[collection].parse(row))).toEqual(
        rows[collection],
      );
    }
  });

  it('creates one category for names that differ only in case', () => {
    const lines = ['1,A,YES_NO,,,1,1,,,,,false,Health', '2,B,YES_NO,,,1,1,,,,,false,health'];
    const zip = createZip({ 'Habits.csv': [LOOP_HABITS_HEADER, ...lines].join('\n') });
    const { categories, routines } = parseLoopExport(zip, TODAY);
    expect(categories.map(({ name }) => name)).toEqual(['Health']);
    expect(routines.map(({ categoryId }) => categoryId)).toEqual([
      categories[0]?.id,
      categories[0]?.id,
    ]);
  });
});

describe('schedules', () => {
  it('starts a habit without rows today', () => {
    const { routine, occurrences } = importHabit(DAILY_HABIT, []);
    expect(routine).toMatchObject({ createdAt: TODAY, previousSchedules: [] });
    expect(occurrences).toEqual([]);
  });

  it('continues 2 times in 7 days on the two most often completed weekdays', () => {
    const dates = ['03-02', '03-09', '03-07', '03-14', '03-01'];
    const lines = dates.map((date) => `2027-${date},YES_MANUAL,`);
    expect(importHabit('Swim,YES_NO,,,2,7,#000,,,,false,', lines).routine).toMatchObject({
      createdAt: '2027-03-01',
      repeatType: 'weekdays',
      weekdays: [0, 2],
      previousSchedules: [{ endDate: '2027-03-30', repeatType: 'daily', active: true }],
    });
  });

  it('gives a monthly habit one weekday', () => {
    const { routine } = importHabit('Budget,YES_NO,,,1,30,#000,,,,false,', ['2027-03-05,2,']);
    expect(routine?.weekdays).toEqual([5]);
  });

  it('ends an archived habit after its last row', () => {
    const { routine, blanks } = importHabit(
      'Floss,YES_NO,,,1,1,#000,,,,true,',
      createLines(['2', '2']),
    );
    expect(routine).toMatchObject({
      active: false,
      previousSchedules: [{ endDate: '2027-03-02', active: true }],
    });
    expect(blanks).toEqual([]);
  });

  it('marks the blanks of the last 7 days as prompted', () => {
    const { blanks } = importHabit(DAILY_HABIT, ['2027-03-01,2,', '2027-03-27,2,']);
    expect(blanks.map(({ date }) => date.slice(-2))).toEqual(['24', '25', '26', '28', '29', '30']);
    expect(blanks.map(({ promptedAt }) => promptedAt)).not.toContain(null);
  });
});

describe('dates', () => {
  it.each([
    ['2027/3/2', '2027/3/25'],
    ['2027. 3. 2.', '2027. 3. 25.'],
    ['3/2/2027', '3/25/2027'],
    ['02.03.2027', '25.03.2027'],
    ['3/2/27', '3/25/27'],
    ['2027-03-02 00:00:00', '2027-03-25T00:00'],
  ])('reads %s beside %s', (first, second) => {
    const { settledDates } = importHabit(DAILY_HABIT, [`${first},2,`, `${second},2,`]);
    expect(settledDates).toEqual(['2027-03-02', '2027-03-25']);
  });
});

describe('invalid files', () => {
  const entryName = '001 Habit/Checkmarks.csv';

  it.each([
    ['01/02/2027,2,', { code: 'ambiguousDate', value: '01/02/2027' }],
    ['25/03/27,2,', { code: 'ambiguousDate', value: '25/03/27' }],
    ['2027-02-30,2,', { code: 'invalidDate', value: '2027-02-30' }],
    ['46447,2,', { code: 'invalidDate', value: '46447' }],
    ['2027-03-01,0,', { code: 'duplicateValue', value: '2027-03-01' }],
    ['2027-03-02,MAYBE,', { code: 'invalidValue', value: 'MAYBE' }],
    ['2027-03-02,5000,', { code: 'invalidValue', value: '5000' }],
    ['2027-03-02,,', { code: 'malformedRow' }],
    ['2027-03-02,2,Tired, but fine', { code: 'malformedRow' }],
    ['2027-03-02,2,"Unclosed', { code: 'malformedRow' }],
  ])('names the row of %s', async (line, expected) => {
    const problem = await captureProblem(() =>
      importHabit(DAILY_HABIT, ['2027-03-01,2,', '', line]),
    );
    expect(problem).toEqual({ entryName, rowNumber: 4, ...expected });
  });

  it('rejects a target whose separator could group thousands', async () => {
    const habitLine = 'Walk,NUMERICAL,,,1,1,#000,steps,AT_LEAST,"10,000",false,';
    expect(await captureProblem(() => importHabit(habitLine, []))).toMatchObject({
      code: 'invalidValue',
      value: '10,000',
    });
  });

  it.each([
    ['missingColumn', { 'Habits.csv': 'Name,NumRepetitions,Interval\nFloss,1,1' }],
    [
      'duplicateValue',
      { 'Habits.csv': `${LOOP_HABITS_HEADER}\n1,${DAILY_HABIT}\n001,${DAILY_HABIT}` },
    ],
    ['notUtf8', { 'Habits.csv': Uint8Array.of(0x43, 0x61, 0x66, 0xe9, 0x0a) }],
    ['duplicateEntry', { 'Habits.csv': '', '001/Checkmarks.csv': '', '1 copy/Checkmarks.csv': '' }],
    ['unlistedEntry', { 'Habits.csv': LOOP_HABITS_HEADER, '001/Checkmarks.csv': '' }],
    ['tooLarge', { 'Habits.csv': new Uint8Array(10_000_001) }],
    ['unknownKind', { 'Notes.csv': '' }],
  ])('reports %s', async (code, files) => {
    expect(await captureProblem(() => parseLoopExport(createZip(files), TODAY))).toMatchObject({
      code,
    });
  });
});
