import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../src/time.js';
import type { ApiClient } from './support/apiClient.js';
import { createEvent, createEvents, EARLIER_TIME } from './support/factories.js';
import { startServerWithClient, useTestDatabase } from './support/testServer.js';

const databaseUrl = useTestDatabase();

async function pushBatches(client: ApiClient, batchSizes: number[], note: string | null = null) {
  const writer = client.createSecondDevice();
  for (const batchSize of batchSizes)
    await writer.sync({ events: createEvents(batchSize, { note }) });
}

async function pullPageSizes(client: ApiClient): Promise<number[]> {
  const { changes, hasMore } = await client.sync();
  return [changes.events.length, ...(hasMore ? await pullPageSizes(client) : [])];
}

describe('cursor', () => {
  it('delivers an old edit that was uploaded after the last pull', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    await client.sync({ events: [createEvent()] });
    const oldEdit = createEvent({ updatedAt: EARLIER_TIME });
    await client.createSecondDevice().sync({ events: [oldEdit] });
    expect((await client.sync()).changes.events).toEqual([oldEdit]);
  });

  it("delivers a row written after the server's clock moved backward", async () => {
    const { server, client } = await startServerWithClient(databaseUrl);
    await client.sync({ events: [createEvent()] });
    server.clock.advance(-10 * MINUTE_MS);
    const event = createEvent();
    await client.createSecondDevice().sync({ events: [event] });
    expect((await client.sync()).changes.events).toEqual([event]);
  });

  it('does not return accepted rows to the device that pushed them', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    expect((await client.sync({ events: [createEvent()] })).changes.events).toEqual([]);
    expect((await client.sync()).changes.events).toEqual([]);
  });

  it('lists a row once when it is both pulled and the winner of a conflict', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    const event = createEvent();
    await client.createSecondDevice().sync({ events: [event] });
    const response = await client.sync({ events: [{ ...event, updatedAt: EARLIER_TIME }] });
    expect(response.changes.events).toEqual([event]);
  });
});

describe('pagination', () => {
  it('ends a page after 2,000 rows', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    await pushBatches(client, [500, 500, 500, 500, 1]);
    expect(await pullPageSizes(client)).toEqual([2000, 1]);
  });

  it('does not set hasMore when exactly one page remains', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    await pushBatches(client, [500, 500, 500, 500]);
    expect(await pullPageSizes(client)).toEqual([2000]);
  });

  it('never splits the rows of one push', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    await pushBatches(client, [450, 450, 450, 450, 450, 450]);
    expect(await pullPageSizes(client)).toEqual([2250, 450]);
  });

  it('ends a page of long notes after 2 MB', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    await pushBatches(client, [400, 400, 400], '물'.repeat(1000));
    expect(await pullPageSizes(client)).toEqual([800, 400]);
  });

  it('skips no page when the request also pushes', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    await pushBatches(client, [500, 500, 500, 500, 7]);
    await client.sync({ events: [createEvent()] });
    expect(await pullPageSizes(client)).toEqual([8]);
  });
});
