import { calculateCompletion } from '@Domain/completion';
import { listDates } from '@Domain/dates';
import { listUnsettledOccurrences } from '@Domain/missedDays';
import { createEvent } from '@Test/support/factories';
import { createTestRuntime, readRows } from '@Test/support/testRuntime';

import { applySeed } from './applySeed';
import { generateDemoSeed } from './demoSeed';
import { generateLargeSeed } from './largeSeed';

const THURSDAY = '2027-03-18';
const JPEG_SIGNATURE = Uint8Array.of(0xff, 0xd8, 0xff);

describe('demo seed', () => {
  const { routines, occurrences } = generateDemoSeed(THURSDAY);

  it('has Today at 2 of 4 on a Thursday', () => {
    const range = { start: THURSDAY, end: THURSDAY };

    expect(calculateCompletion(routines, occurrences, range, THURSDAY)).toMatchObject({
      doneCount: 2,
      dueCount: 4,
    });
  });

  it.each(listDates({ start: '2027-03-15', end: '2027-03-21' }))(
    'has no missed day to ask about when generated on %s',
    (today) => {
      const seed = generateDemoSeed(today);

      expect(listUnsettledOccurrences(seed.routines, seed.occurrences, today)).toEqual([]);
    },
  );

  it('has two missed days to ask about one day later', () => {
    expect(listUnsettledOccurrences(routines, occurrences, '2027-03-19')).toHaveLength(2);
  });
});

describe('large seed', () => {
  const options = { routineCount: 8, dayCount: 30 };

  it('is deterministic', () => {
    expect(generateLargeSeed(THURSDAY, options)).toEqual(generateLargeSeed(THURSDAY, options));
  });

  it('has a row for every due date of the requested routines and days', () => {
    const { routines, occurrences } = generateLargeSeed(THURSDAY, options);
    const range = { start: '2027-02-16', end: '2027-03-17' };

    expect(routines).toHaveLength(8);
    expect(occurrences).toHaveLength(calculateCompletion(routines, [], range, THURSDAY).dueCount);
  });
});

describe('applySeed', () => {
  it('writes a JPEG for every record that has a photo', async () => {
    const runtime = await createTestRuntime({ now: `${THURSDAY}T09:41` });

    await applySeed(runtime, 'demo');

    const keys = (await readRows(runtime, 'records')).flatMap((row) => row.photoRemoteKey ?? []);
    const files = await Promise.all(keys.map((key) => runtime.services.photoFiles.read(key)));
    expect(keys.length).toBeGreaterThan(5);
    expect(files.map((bytes) => bytes?.slice(0, 3))).toEqual(keys.map(() => JPEG_SIGNATURE));
  });

  it('leaves a database that has a row as it is', async () => {
    const runtime = await createTestRuntime({ events: [createEvent()] });

    await applySeed(runtime, 'demo');

    expect(await readRows(runtime, 'routines')).toEqual([]);
  });

  it('names the valid seeds when given another', async () => {
    await expect(applySeed(await createTestRuntime(), 'tiny')).rejects.toThrow('demo, large');
  });
});
