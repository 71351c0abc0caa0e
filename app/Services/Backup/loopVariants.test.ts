import { createZip, LOOP_HABITS_HEADER } from '@Test/support/backupFiles';
import Papa from 'papaparse';

import { parseLoopExport } from './loopImport';

const TODAY = '2027-03-31';

const FILES = {
  'Habits.csv': `${LOOP_HABITS_HEADER}
001,"Stretch, then breathe",YES_NO,Did you?,,1,1,#FF8F00,,,,false,"Body, mind"
002,Run,NUMERICAL,How far?,,1,1,#00897B,km,AT_LEAST,2.5,false,
004,아침 산책,YES_NO,,,3,7,#303F9F,,,,true,
`,
  '001 Stretch then breathe/Checkmarks.csv': `Date,Value,Notes
2027-03-02,YES_MANUAL,"Slow, steady, ""calm""
second line; with, many, commas"
2027-03-01,NO,
`,
  '002 Run/Checkmarks.csv': 'Date,Value,Notes\n2027-03-02,2600,\n2027-03-01,2400,\n',
  '004/Checkmarks.csv': 'Date,Value,Notes\n2027-03-05,YES_MANUAL,좋았다\n',
};

type Files = Record<string, string>;

function mapNames(mapName: (name: string) => string): Files {
  return Object.fromEntries(Object.entries(FILES).map(([name, text]) => [mapName(name), text]));
}

function mapTexts(mapText: (text: string) => string): Files {
  return Object.fromEntries(Object.entries(FILES).map(([name, text]) => [name, mapText(text)]));
}

function mapCells(mapRow: (cells: string[]) => string[], delimiter = ','): Files {
  return mapTexts((text) =>
    Papa.unparse(Papa.parse<string[]>(text.trim()).data.map(mapRow), { delimiter }),
  );
}

const expectedRows = parseLoopExport(createZip(FILES), TODAY);

it('reads names with commas, and matches a directory without a name by its number', () => {
  const walk = expectedRows.routines[2];
  expect(expectedRows.routines.map(({ name }) => name)).toEqual([
    'Stretch, then breathe',
    'Run',
    '아침 산책',
  ]);
  expect(expectedRows.occurrences.filter(({ routineId }) => routineId === walk?.id)).toMatchObject([
    { date: '2027-03-05', status: 'done' },
  ]);
});

it('keeps the line breaks and quotes of a note', () => {
  expect(expectedRows.records[0]?.note).toBe(
    'Slow, steady, "calm"\nsecond line; with, many, commas',
  );
});

it.each<[string, Files]>([
  ['an enclosing directory', mapNames((name) => `Loop Habits CSV 2027-03-31/${name}`)],
  ['backslashes', mapNames((name) => `export/${name}`.replaceAll('/', '\\'))],
  [
    '__MACOSX entries',
    { ...mapNames((name) => `__MACOSX/${name}`), '._Habits.csv': 'x', ...FILES },
  ],
  ['a BOM', mapTexts((text) => `\uFEFF${text}`)],
  ['CRLF', mapTexts((text) => text.replaceAll('\n', '\r\n'))],
  ['empty rows', mapTexts((text) => `\n${text.replace('\n', '\n,,\n\n')},,\n`)],
  ['4 for 004', mapTexts((text) => text.replace(/^00/gm, ''))],
  [
    'uppercase booleans',
    mapTexts((text) => text.replace(/true|false/g, (word) => word.toUpperCase())),
  ],
  [
    'semicolons and a decimal comma',
    mapCells((cells) => cells.map((cell) => cell.replace('2.5', '2,5')), ';'),
  ],
  ['reordered columns', mapCells((cells) => cells.reverse())],
  ['an empty last column', mapCells((cells) => [...cells, ''])],
])('gives the same rows for an export with %s', (_, files) => {
  expect(parseLoopExport(createZip(files), TODAY)).toEqual(expectedRows);
});
