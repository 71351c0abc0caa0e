import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../src/time.js';
import {
  createCategory,
  createEvent,
  createOccurrence,
  createRecord,
  createRoutine,
  createTombstone,
  DEFAULT_TIME,
  EARLIER_TIME,
  LATER_TIME,
} from './support/factories.js';
import { startServerWithClient, useTestDatabase } from './support/testServer.js';

const databaseUrl = useTestDatabase();

describe('merge', () => {
  it('delivers every collection to another device unchanged', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    const previousSchedules = [
      { endDate: '2020-03-01', repeatType: 'weekdays' as const, weekdays: [0, 6], active: false },
    ];
    const changes = {
      categories: [createCategory({ sortIndex: -2048 })],
      routines: [createRoutine({ previousSchedules })],
      occurrences: [createOccurrence({ updatedAt: new Date(0).toISOString() })],
      records: [createRecord({ note: ` 물 마시기 👨‍👩‍👧‍👦 '"; -- $1 \\u0000\n` })],
      events: [createEvent()],
    };
    await client.sync(changes);
    expect((await client.pullFromStart()).changes).toEqual(changes);
  });

  it('stores neither isRestore nor unknown fields', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    const record = createRecord();
    await client.sync({
      records: [{ ...record, isRestore: true, photoLocalUri: 'file:///a.jpg' }],
    });
    expect((await client.pullFromStart()).changes.records).toEqual([record]);
  });

  it('replaces a row with a later version', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    const event = createEvent();
    const laterEvent = { ...event, title: 'Edited', updatedAt: LATER_TIME };
    await client.sync({ events: [event] });
    await client.sync({ events: [laterEvent] });
    expect((await client.pullFromStart()).changes.events).toEqual([laterEvent]);
  });

  it.each([
    ['an earlier', EARLIER_TIME],
    ['an equal', DEFAULT_TIME],
  ])('keeps and returns the stored row for %s updatedAt', async (_name, updatedAt) => {
    const { client } = await startServerWithClient(databaseUrl);
    const event = createEvent();
    await client.sync({ events: [event] });
    const response = await client.sync({ events: [{ ...event, title: 'Edited', updatedAt }] });
    expect(response.changes.events).toEqual([event]);
    expect((await client.pullFromStart()).changes.events).toEqual([event]);
  });

  it('keeps the latest of several versions in one request', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    const event = createEvent();
    const laterEvent = { ...event, title: 'Edited', updatedAt: LATER_TIME };
    await client.sync({ events: [event, laterEvent, event] });
    expect((await client.pullFromStart()).changes.events).toEqual([laterEvent]);
  });

  it('keeps rows of different collections that share an ID', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    const event = createEvent();
    const changes = { events: [event], routines: [createRoutine({ id: event.id })] };
    await client.sync(changes);
    expect((await client.pullFromStart()).changes).toMatchObject(changes);
  });

  it('replaces an occurrence tombstone with a later completion', async () => {
    const { server, client } = await startServerWithClient(databaseUrl);
    const occurrence = createOccurrence({ updatedAt: server.clock.formatTime() });
    await client.sync({ occurrences: [createTombstone(occurrence)] });
    await client.sync({ occurrences: [occurrence] });
    expect((await client.pullFromStart()).changes.occurrences).toEqual([occurrence]);
  });
});

describe('clock skew', () => {
  it('keeps an updatedAt that is 5 minutes ahead', async () => {
    const { server, client } = await startServerWithClient(databaseUrl);
    const event = createEvent({ updatedAt: server.clock.formatTime(5 * MINUTE_MS) });
    await client.sync({ events: [event] });
    expect((await client.pullFromStart()).changes.events).toEqual([event]);
  });

  it('clamps a later updatedAt to now and returns the stored row', async () => {
    const { server, client } = await startServerWithClient(databaseUrl);
    const event = createEvent({ updatedAt: server.clock.formatTime(5 * MINUTE_MS + 1) });
    const response = await client.sync({ events: [event] });
    expect(response.changes.events).toEqual([{ ...event, updatedAt: server.clock.formatTime() }]);
  });

  it("reports the server's clock", async () => {
    const { server, client } = await startServerWithClient(databaseUrl);
    expect((await client.sync()).serverClockTime).toBe(server.clock.formatTime());
  });
});

describe('retry after a lost response', () => {
  it.each([
    ['an ordinary', 0],
    ['a clamped', DAY_MS],
  ])('changes nothing for %s row', async (_name, skewMs) => {
    const { server, client } = await startServerWithClient(databaseUrl);
    const changes = { events: [createEvent({ updatedAt: server.clock.formatTime(skewMs) })] };
    await client.postSync(changes).expect(200);
    const { serverTime, changes: storedChanges } = await client.pullFromStart();

    server.clock.advance(MINUTE_MS);
    await client.sync(changes);

    expect(await client.pullFromStart()).toMatchObject({ serverTime, changes: storedChanges });
  });

  it('does not let a clamped row overwrite an edit made in between', async () => {
    const { server, client } = await startServerWithClient(databaseUrl);
    const event = createEvent({ updatedAt: server.clock.formatTime(DAY_MS) });
    await client.postSync({ events: [event] }).expect(200);
    server.clock.advance(MINUTE_MS);
    const editedEvent = { ...event, title: 'Edited', updatedAt: server.clock.formatTime() };
    await client.createSecondDevice().sync({ events: [editedEvent] });

    server.clock.advance(MINUTE_MS);
    const response = await client.sync({ events: [event] });

    expect(response.changes.events).toEqual([editedEvent]);
  });
});
