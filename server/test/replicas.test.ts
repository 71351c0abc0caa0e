import { expect, it, onTestFinished } from 'vitest';
import { signIn, type ApiClient } from './support/apiClient.js';
import { createEvents } from './support/factories.js';
import { startServerProcess } from './support/serverProcess.js';
import { useTestDatabase } from './support/testServer.js';

const WRITER_COUNT = 8;
const REQUESTS_PER_WRITER = 30;

const databaseUrl = useTestDatabase();

async function startReplica(): Promise<string> {
  const { baseUrl, stop } = await startServerProcess({
    DATABASE_URL: databaseUrl,
    ACCOUNT_REQUESTS_PER_MINUTE: '1000000',
  });
  onTestFinished(stop);
  return baseUrl;
}

/** Pushes batches of varying size, so that transactions overlap unevenly. */
async function writeEvents(writer: ApiClient): Promise<string[]> {
  const ids = [];
  for (let requestIndex = 0; requestIndex < REQUESTS_PER_WRITER; requestIndex += 1) {
    const events = createEvents(requestIndex % 5 === 0 ? 50 : 1);
    await writer.sync({ events });
    ids.push(...events.map(({ id }) => id));
  }
  return ids;
}

async function pollEvents(reader: ApiClient, isWriting: () => boolean): Promise<string[]> {
  const ids = [];
  let isComplete = false;
  while (!isComplete) {
    const wasWriting = isWriting();
    const { changes, hasMore } = await reader.sync();
    ids.push(...changes.events.map(({ id }) => id));
    isComplete = !wasWriting && !hasMore;
  }
  return ids;
}

it('delivers each row of eight writers on two processes to a polling reader once', async () => {
  const baseUrls = await Promise.all([startReplica(), startReplica()]);
  const reader = await signIn(baseUrls[0]);
  const writers = Array.from({ length: WRITER_COUNT }, (_, index) =>
    reader.createSecondDevice(baseUrls[index % 2]),
  );

  let isWriting = true;
  const [writtenIds, receivedIds] = await Promise.all([
    Promise.all(writers.map(writeEvents)).finally(() => (isWriting = false)),
    pollEvents(reader, () => isWriting),
  ]);

  expect(receivedIds.toSorted()).toEqual(writtenIds.flat().toSorted());
});
