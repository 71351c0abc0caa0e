import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createJpeg,
  createOccurrence,
  createRecord,
  createRoutine,
  createTombstone,
  LATER_TIME,
} from './support/factories.js';
import { startPurgeScenario } from './support/purgeScenario.js';
import { useTestDatabase } from './support/testServer.js';

const databaseUrl = useTestDatabase();
const photoKey = randomUUID();
const record = createRecord({ photoRemoteKey: photoKey });

async function startWithPhoto() {
  const scenario = await startPurgeScenario(databaseUrl);
  await scenario.client.putPhoto(photoKey, createJpeg()).expect(204);

  async function getStatusAfterDays(dayCount: number): Promise<number> {
    await scenario.purgeAfterDays(dayCount);
    return (await scenario.client.getPhoto(photoKey)).status;
  }
  return { ...scenario, getStatusAfterDays };
}

describe('photo retention', () => {
  it('keeps a referenced photo', async () => {
    const { client, getStatusAfterDays } = await startWithPhoto();
    await client.sync({ records: [record] });
    expect(await getStatusAfterDays(100)).toBe(200);
  });

  it('erases a photo that no record referenced within 30 days of its upload', async () => {
    const { getStatusAfterDays } = await startWithPhoto();
    expect(await getStatusAfterDays(29)).toBe(200);
    expect(await getStatusAfterDays(2)).toBe(404);
  });

  it('erases a photo 30 days after its record stopped referencing it', async () => {
    const { client, advanceDays, getStatusAfterDays } = await startWithPhoto();
    await client.sync({ records: [record] });
    await advanceDays(100);
    await client.sync({ records: [{ ...record, photoRemoteKey: null, updatedAt: LATER_TIME }] });
    expect(await getStatusAfterDays(29)).toBe(200);
    expect(await getStatusAfterDays(2)).toBe(404);
  });

  it("keeps a photo as long as its record's tombstone", async () => {
    const { client, advanceDays, getStatusAfterDays } = await startWithPhoto();
    await advanceDays(10);
    await client.sync({ records: [createTombstone(record)] });
    expect(await getStatusAfterDays(29)).toBe(200);
    expect(await getStatusAfterDays(2)).toBe(404);
  });

  it('erases a recent photo together with its routine', async () => {
    const { client, advanceDays, getStatusAfterDays } = await startWithPhoto();
    const routine = createTombstone(createRoutine());
    const occurrence = createOccurrence({ id: record.occurrenceId, routineId: routine.id });
    await client.sync({ routines: [routine], occurrences: [occurrence], records: [record] });
    await advanceDays(29);
    await client.putPhoto(photoKey, createJpeg()).expect(204);
    expect(await getStatusAfterDays(2)).toBe(404);
  });

  it('keeps a photo that a second record references', async () => {
    const { client, getStatusAfterDays } = await startWithPhoto();
    const records = [createTombstone(record), createRecord({ photoRemoteKey: photoKey })];
    await client.sync({ records });
    expect(await getStatusAfterDays(31)).toBe(200);
  });
});
