import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { createTestCredential } from '@Dev/testLogin';
import { type ApiClient, createApiClient } from '@Services/Api/apiClient';
import type { ApiSchemas } from '@Types/account';
import { jwtDecode } from 'jwt-decode';

import {
  createCategory,
  createEvent,
  createOccurrence,
  createRecord,
  createRoutine,
} from '../support/factories';
import {
  type Backend,
  createChanges,
  createPhotoBytes,
  generateEmail,
  startInMemoryBackend,
  startRealBackend,
} from './backends';

const MINUTE_MS = 60_000;
/** Rows that are clamped in the same millisecond tie. */
const CLOCK_TICK_MS = 2;
const MAX_BODY_BYTES = 2 * 1024 * 1024;

type Changes = Partial<ApiSchemas['Changes']>;

/** The real server clamps a future `updatedAt`, so each one is relative to the real clock. */
function getTimestamp(offsetMinutes: number) {
  return { updatedAt: new Date(Date.now() + offsetMinutes * MINUTE_MS).toISOString() };
}

function createEvents(eventCount: number) {
  return Array.from({ length: eventCount }, () => createEvent(getTimestamp(-60)));
}

function createHistory() {
  const routine = createRoutine(getTimestamp(-60));
  const occurrence = createOccurrence(routine, '2027-03-01', getTimestamp(-60));
  const record = createRecord(occurrence, {
    ...getTimestamp(-60),
    note: '좋아요 👨‍👩‍👧',
    photoRemoteKey: randomUUID(),
  });
  return {
    routine,
    occurrence,
    record,
    changes: { routines: [routine], occurrences: [occurrence], records: [record] },
  };
}

describe.each([
  ['in-memory', startInMemoryBackend],
  ['real', startRealBackend],
])('the %s server', (_name, startBackend) => {
  let backend: Backend;
  let api: ApiClient;
  let email: string;
  let grant: ApiSchemas['SignInResponse'];

  const signIn = (address: string) => api.signIn(createTestCredential(address));
  const sync = (changes: Changes = {}, since: string | null = null) =>
    api.sync(grant, { since, changes: createChanges(changes) });

  beforeAll(async () => {
    backend = await startBackend();
    api = createApiClient({ adapter: backend.adapter });
  });

  beforeEach(async () => {
    email = generateEmail();
    grant = await signIn(email);
  });

  afterAll(() => backend.stop());

  describe('authentication', () => {
    test('returns the same user at each sign-in, with an access token for one hour', async () => {
      const { user, accessToken } = await signIn(email);
      expect(user).toEqual({ id: grant.user.id, email });
      expect(
        ((jwtDecode(accessToken).exp ?? 0) * 1000 - Date.now()) / (60 * MINUTE_MS),
      ).toBeCloseTo(1, 1);
    });

    test('rejects an invalid ID token', async () => {
      await expect(api.signIn({ idToken: 'invalid', nonceSecret: 'unused' })).rejects.toMatchObject(
        { status: 401, code: 'invalid_id_token' },
      );
    });

    test('rejects an invalid access token', async () => {
      grant.accessToken = 'invalid';
      await expect(sync()).rejects.toMatchObject({ status: 401, code: 'invalid_access_token' });
    });

    test('accepts a refresh token repeatedly until logout', async () => {
      const body = { refreshToken: grant.refreshToken };
      await api.refresh(body);
      grant.accessToken = (await api.refresh(body)).accessToken;
      await sync();
      await api.revoke(body);
      await api.revoke(body);
      await expect(api.refresh(body)).rejects.toMatchObject({
        status: 401,
        code: 'invalid_refresh_token',
      });
    });

    test('invalidates both tokens and erases the rows on a repeatable account deletion', async () => {
      await sync({ events: createEvents(1) });
      await api.deleteAccount(grant);
      await api.deleteAccount(grant);
      await expect(sync()).rejects.toMatchObject({ status: 401 });
      await expect(api.refresh({ refreshToken: grant.refreshToken })).rejects.toMatchObject({
        status: 401,
      });
      const previousUserId = grant.user.id;
      grant = await signIn(email);
      expect(grant.user.id).not.toBe(previousUserId);
      expect((await sync()).changes).toEqual(createChanges());
    });

    test('shows an account no rows or photos of another', async () => {
      const key = randomUUID();
      await sync({ events: createEvents(1) });
      await api.uploadPhoto(grant, key, createPhotoBytes('private'));
      grant = await signIn(generateEmail());
      expect((await sync()).changes).toEqual(createChanges());
      await expect(api.downloadPhoto(grant, key)).rejects.toMatchObject({ status: 404 });
    });
  });

  describe('sync', () => {
    test('stores every collection, and returns the rows only to an earlier cursor', async () => {
      const changes = {
        ...createHistory().changes,
        categories: [createCategory(getTimestamp(-60))],
        events: createEvents(1),
      };
      const response = await sync(changes);
      expect(response).toMatchObject({
        changes: createChanges(),
        hasMore: false,
        rejectedRows: [],
        purgedRows: [],
      });
      expect((await sync({}, response.serverTime)).changes).toEqual(createChanges());
      expect((await sync()).changes).toEqual(changes);
    });

    test('delivers an old edit that is pushed after the cursor', async () => {
      const { serverTime } = await sync({ events: createEvents(1) });
      const events = [createEvent(getTimestamp(-10_000))];
      await sync({ events });
      expect((await sync({}, serverTime)).changes.events).toEqual(events);
    });

    test('stores a later edit', async () => {
      const event = createEvent(getTimestamp(-60));
      await sync({ events: [event] });
      const events = [{ ...event, ...getTimestamp(-1), deleted: true }];
      await sync({ events });
      expect((await sync()).changes.events).toEqual(events);
    });

    test.each([
      ['an earlier', getTimestamp(-90)],
      ['an equal', {}],
    ])('answers %s edit with the stored row', async (_description, timestamp) => {
      const event = createEvent(getTimestamp(-60));
      const { serverTime } = await sync({ events: [event] });
      const response = await sync(
        { events: [{ ...event, ...timestamp, title: 'Other' }] },
        serverTime,
      );
      expect(response.changes.events).toEqual([event]);
    });

    test('clamps an `updatedAt` only when it is over 5 minutes ahead', async () => {
      const clampedEvent = createEvent(getTimestamp(10));
      const { changes, serverClockTime } = await sync({
        events: [createEvent(getTimestamp(4)), clampedEvent],
      });
      expect(changes.events.map(({ id }) => id)).toEqual([clampedEvent.id]);
      expect(Date.parse(changes.events[0]?.updatedAt ?? '')).toBeLessThanOrEqual(
        Date.parse(serverClockTime),
      );
    });

    test('does not let the retry of a clamped row overwrite a later edit', async () => {
      const event = createEvent(getTimestamp(600));
      const clampedAt = (await sync({ events: [event] })).changes.events[0]?.updatedAt ?? '';
      const events = [
        { ...event, title: 'Later', updatedAt: new Date(Date.parse(clampedAt) + 1).toISOString() },
      ];
      await sync({ events });
      expect((await sync({ events: [event] })).changes.events).toEqual(events);
    });

    test('does not let a delayed row overwrite a later clamped edit', async () => {
      const event = createEvent(getTimestamp(600));
      await sync({ events: [{ ...event, ...getTimestamp(601), title: 'Later' }] });
      await setTimeout(CLOCK_TICK_MS);
      await sync({ events: [event] });
      expect((await sync()).changes.events).toMatchObject([{ title: 'Later' }]);
    });

    test('stores the edit of a pulled row that a clock further ahead had written', async () => {
      const event = createEvent(getTimestamp(1200));
      const { serverTime } = await sync({ events: [event] });
      await setTimeout(CLOCK_TICK_MS);
      await sync({ events: [{ ...event, ...getTimestamp(600), title: 'Later' }] }, serverTime);
      expect((await sync()).changes.events).toMatchObject([{ title: 'Later' }]);
    });

    test.each([{ title: 'a\0b' }, { date: '2027-02-30' }])(
      'rejects only the row with %j',
      async (fields) => {
        const invalidEvent = createEvent({ ...getTimestamp(-60), ...fields });
        const events = createEvents(1);
        const { rejectedRows } = await sync({ events: [invalidEvent, ...events] });
        expect(rejectedRows).toMatchObject([
          { collection: 'events', id: invalidEvent.id, status: 422, code: 'invalid_row' },
        ]);
        expect((await sync()).changes.events).toEqual(events);
      },
    );

    test.each([
      ['too_many_rows', () => createEvents(501)],
      ['payload_too_large', () => [createEvent({ note: 'x'.repeat(MAX_BODY_BYTES) })]],
    ])('stores nothing of a request that fails with %s', async (code, createRows) => {
      await expect(sync({ events: createRows() })).rejects.toMatchObject({ status: 413, code });
      expect((await sync()).changes.events).toEqual([]);
    });

    test('ends a page after the push that reaches 2,000 rows', async () => {
      for (let index = 0; index < 6; index++) await sync({ events: createEvents(450) });
      const firstPage = await sync();
      const lastPage = await sync({}, firstPage.serverTime);
      expect([firstPage.hasMore, lastPage.hasMore]).toEqual([true, false]);
      expect([firstPage.changes.events.length, lastPage.changes.events.length]).toEqual([
        2250, 450,
      ]);
    });
  });

  describe('purge', () => {
    async function purgeHistory() {
      const history = createHistory();
      const { changes, routine, record } = history;
      await sync(changes);
      await api.uploadPhoto(grant, record.photoRemoteKey ?? '', createPhotoBytes('photo'));
      const { serverTime } = await sync({
        routines: [{ ...routine, ...getTimestamp(-30), deleted: true }],
      });
      await backend.purge(email);
      return { ...history, serverTime };
    }

    test('replaces a deleted routine and its children with markers, and erases the photo', async () => {
      const { routine, occurrence, record, serverTime } = await purgeHistory();
      const { changes, purgedRows } = await sync({}, serverTime);
      expect(changes).toEqual(createChanges());
      expect(new Set(purgedRows)).toEqual(
        new Set([
          { collection: 'routines', id: routine.id },
          { collection: 'occurrences', id: occurrence.id },
          { collection: 'records', id: record.id },
        ]),
      );
      await expect(api.downloadPhoto(grant, record.photoRemoteKey ?? '')).rejects.toMatchObject({
        status: 404,
      });
    });

    test('answers a push with the marker until the routine is pushed with `isRestore`', async () => {
      const { routine, occurrence, record, changes } = await purgeHistory();
      const { serverTime } = await sync();
      expect((await sync(changes, serverTime)).purgedRows).toHaveLength(3);

      await sync({ ...changes, routines: [{ ...routine, isRestore: true }] });
      const response = await sync();
      expect(response.changes).toEqual(
        createChanges({ routines: [routine], occurrences: [occurrence] }),
      );
      expect(response.purgedRows).toEqual([{ collection: 'records', id: record.id }]);
    });
  });

  describe('photos', () => {
    test('answers 404 until the upload, and then returns the bytes', async () => {
      const key = randomUUID();
      const bytes = createPhotoBytes('photo');
      await expect(api.downloadPhoto(grant, key)).rejects.toMatchObject({ status: 404 });
      await api.uploadPhoto(grant, key, bytes);
      await api.uploadPhoto(grant, key, bytes);
      expect(await api.downloadPhoto(grant, key)).toEqual(bytes);
    });

    test.each([
      [415, 'unsupported_media_type', () => Uint8Array.of(1, 2, 3)],
      [413, 'payload_too_large', () => createPhotoBytes('x'.repeat(MAX_BODY_BYTES))],
    ])('rejects an upload with %d %s', async (status, code, createBytes) => {
      await expect(api.uploadPhoto(grant, randomUUID(), createBytes())).rejects.toMatchObject({
        status,
        code,
      });
    });
  });
});
