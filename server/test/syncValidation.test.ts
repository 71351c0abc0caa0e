import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { Collection } from '../src/sync/rowSchemas.js';
import { expectProblem } from './support/assertions.js';
import {
  createCategory,
  createEvent,
  createEvents,
  createOccurrence,
  createRecord,
  createRoutine,
} from './support/factories.js';
import { startServerWithClient, useTestDatabase } from './support/testServer.js';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

const databaseUrl = useTestDatabase();

describe('row validation', () => {
  it('rejects only the invalid row among 499 valid ones', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    const invalidEvent = createEvent({ date: '2027-02-30' });
    const events = createEvents(499).toSpliced(250, 0, invalidEvent);

    const { rejectedRows } = await client.sync({ events });

    expect(rejectedRows).toMatchObject([
      { collection: 'events', id: invalidEvent.id, status: 422, code: 'invalid_row' },
    ]);
    expect((await client.pullFromStart()).changes.events).toHaveLength(499);
  });

  it.each<[string, Collection, object, string]>([
    ['a NUL character', 'records', createRecord({ note: 'a\0b' }), 'note'],
    ['a lone high surrogate', 'events', createEvent({ title: 'a\ud83d' }), 'title'],
    ['a lone low surrogate', 'routines', createRoutine({ iconName: '\udc00' }), 'iconName'],
    ['Feb 29 of a common year', 'occurrences', createOccurrence({ date: '2027-02-29' }), 'date'],
    [
      'an impossible updatedAt',
      'events',
      createEvent({ updatedAt: '2027-13-01T00:00:00.000Z' }),
      'updatedAt',
    ],
    ['the time 24:00', 'events', createEvent({ time: '24:00' }), 'time'],
    ['a blank name', 'categories', createCategory({ name: '  ' }), 'name'],
    ['a name of 61 graphemes', 'routines', createRoutine({ name: 'a'.repeat(61) }), 'name'],
    ['a title of 81 graphemes', 'events', createEvent({ title: 'a'.repeat(81) }), 'title'],
    ['a note of 1,001 graphemes', 'records', createRecord({ note: 'a'.repeat(1001) }), 'note'],
    ['weekday 7', 'routines', createRoutine({ weekdays: [7] }), 'weekdays.0'],
    ['a fractional sortIndex', 'categories', createCategory({ sortIndex: 0.5 }), 'sortIndex'],
    ['an ID that is not a UUID', 'events', createEvent({ id: '42' }), 'id'],
    ['an unknown status', 'occurrences', { ...createOccurrence(), status: 'late' }, 'status'],
  ])('rejects %s and names the field', async (_name, collection, row, expectedField) => {
    const { client } = await startServerWithClient(databaseUrl);
    const { rejectedRows } = await client.sync({ [collection]: [row] });
    expect(rejectedRows.map(({ detail }) => detail?.split(':')[0])).toEqual([expectedField]);
  });

  it('reports a null ID for rows that have none', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    const { rejectedRows } = await client.sync({ events: [null, 'text', { id: 7 }] });
    expect(rejectedRows.map(({ id }) => id)).toEqual([null, null, null]);
  });

  it.each<[string, Collection, object]>([
    ['60 family emoji', 'routines', createRoutine({ name: FAMILY_EMOJI.repeat(60) })],
    ['1,000 family emoji', 'records', createRecord({ note: FAMILY_EMOJI.repeat(1000) })],
    ['spaces around a full name', 'categories', createCategory({ name: ` ${'a'.repeat(60)} ` })],
    ['a sortIndex beyond 32 bits', 'categories', createCategory({ sortIndex: -(2 ** 40) })],
    ['Feb 29 of a leap year', 'events', createEvent({ date: '2028-02-29' })],
    ['the year 0', 'events', createEvent({ updatedAt: '0000-01-01T00:00:00.000Z' })],
    ['a photo that is not uploaded yet', 'records', createRecord({ photoRemoteKey: randomUUID() })],
  ])('stores %s', async (_name, collection, row) => {
    const { client } = await startServerWithClient(databaseUrl);
    await client.sync({ [collection]: [row] });
    expect((await client.pullFromStart()).changes[collection]).toEqual([row]);
  });

  it('adds milliseconds to a timestamp that has none', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    await client.sync({ events: [createEvent({ updatedAt: '2020-03-01T08:00:00Z' })] });
    const { changes } = await client.pullFromStart();
    expect(changes.events[0]?.updatedAt).toBe('2020-03-01T08:00:00.000Z');
  });
});

describe('request validation', () => {
  it('rejects 501 rows and stores none', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    const response = await client.postSync({
      events: createEvents(500),
      records: [createRecord()],
    });
    expectProblem(response, 413, 'too_many_rows');
    expect((await client.pullFromStart()).changes.events).toEqual([]);
  });

  it('rejects a body over 2 MB', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    const response = await client.postSync({
      events: createEvents(1, { note: 'a'.repeat(2 ** 21) }),
    });
    expectProblem(response, 413, 'payload_too_large');
  });

  it.each(['/sync', '/auth/google', '/auth/refresh', '/auth/logout'])(
    'rejects malformed JSON on %s',
    async (path) => {
      const { client } = await startServerWithClient(databaseUrl);
      const response = await client.request('post', path).type('json').send('{"since":');
      expectProblem(response, 400, 'malformed_json');
    },
  );

  it.each([
    ['an invalid cursor', { since: 'yesterday', changes: {} }],
    ['no changes', { since: null }],
    ['a collection that is not an array', { since: null, changes: { events: {} } }],
    ['an unknown collection', { since: null, changes: { settings: [] } }],
    ['an array', []],
  ])('rejects a body with %s', async (_name, body) => {
    const { client } = await startServerWithClient(databaseUrl);
    expectProblem(await client.request('post', '/sync').send(body), 400, 'invalid_request');
  });

  it.each(['text/plain', 'application/json; charset=latin1'])('rejects %s', async (type) => {
    const { client } = await startServerWithClient(databaseUrl);
    const response = await client.request('post', '/sync').type(type).send('{}');
    expectProblem(response, 415, 'unsupported_media_type');
  });

  it('rejects a body that is not the gzip data it claims to be', async () => {
    const { client } = await startServerWithClient(databaseUrl);
    const response = await client.postSync().set('Content-Encoding', 'gzip');
    expectProblem(response, 400, 'invalid_request');
  });
});
