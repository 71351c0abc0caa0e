import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { MINUTE_MS } from '@Constants/time';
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

/** Rows that are clamped in the same millisecond tie. */
const CLOCK_TICK_MS = 2;
const MAX_BODY_BYTES = 2 * 1024 * 1024;

type Changes = Partial<ApiSchemas['Changes']>;

/** The real server clamps a future `updatedAt`, so each one is relative to the real clock. */
function createUpdatedAt(offsetMinutes: number) {
  return { updatedAt: new Date(Date.now() + offsetMinutes * MINUTE_MS).toISOString() };
}

function createPastEvents(eventCount: number) {
  return Array.from({ length: eventCount }, () => createEvent(createUpdatedAt(-60)));
}

function createRoutineRows() {
  const routine = createRoutine(createUpdatedAt(-60));
  const occurrence = createOccurrence(routine, '2027-03-01', createUpdatedAt(-60));
  const record = createRecord(occurrence, {
    ...createUpdatedAt(-60),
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
  const syncChanges = (changes: Changes = {}, since: string | null = null) =>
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
    it('returns the same user at each sign-in, with an access token for one hour', async () => {
      const { user, accessToken } = await signIn(email);
      expect(user).toEqual({ id: grant.user.id, email });
      expect(
        ((jwtDecode(accessToken).exp ?? 0) * 1000 - Date.now()) / (60 * MINUTE_MS),
      ).toBeCloseTo(1, 1);
    });

    it('rejects an invalid ID token', async () => {
      await expect(api.signIn({ idToken: 'invalid', nonceSecret: 'unused' })).rejects.toMatchObject(
        { status: 401, code: 'invalid_id_token' },
      );
    });

    it('rejects an invalid access token', async () => {
      grant.accessToken = 'invalid';
      await expect(syncChanges()).rejects.toMatchObject({
        status: 401,
        code: 'invalid_access_token',
      });
    });

    it('accepts a refresh token repeatedly until logout', async () => {
      const body = { refreshToken: grant.refreshToken };
      await api.refresh(body);
      grant.accessToken = (await api.refresh(body)).accessToken;
      await syncChanges();
      await api.revoke(body);
      await api.revoke(body);
      await expect(api.refresh(body)).rejects.toMatchObject({
        status: 401,
        code: 'invalid_refresh_token',
      });
    });

    it('invalidates both tokens and erases the rows on a repeatable account deletion', async () => {
      await syncChanges({ events: createPastEvents(1) });
      await api.deleteAccount(grant);
      await api.deleteAccount(grant);
      await expect(syncChanges()).rejects.toMatchObject({ status: 401 });
      await expect(api.refresh({ refreshToken: grant.refreshToken })).rejects.toMatchObject({
        status: 401,
      });
      const previousUserId = grant.user.id;
      grant = await signIn(email);
      expect(grant.user.id).not.toBe(previousUserId);
      expect((await syncChanges()).changes).toEqual(createChanges());
    });

    it('shows an account no rows or photos of another', async () => {
      const key = randomUUID();
      await syncChanges({ events: createPastEvents(1) });
      await api.uploadPhoto(grant, key, createPhotoBytes('private'));
      grant = await signIn(generateEmail());
      expect((await syncChanges()).changes).toEqual(createChanges());
      await expect(api.downloadPhoto(grant, key)).rejects.toMatchObject({ status: 404 });
    });
  });

  describe('sync', () => {
    it('stores every collection, and returns the rows only to an earlier cursor', async () => {
      const changes = {
        ...createRoutineRows().changes,
        categories: [createCategory(createUpdatedAt(-60))],
        events: createPastEvents(1),
      };
      const response = await syncChanges(changes);
      expect(response).toMatchObject({
        changes: createChanges(),
        hasMore: false,
        rejectedRows: [],
        purgedRows: [],
      });
      expect((await syncChanges({}, response.serverTime)).changes).toEqual(createChanges());
      expect((await syncChanges()).changes).toEqual(changes);
    });

    it('delivers an old edit that is pushed after the cursor', async () => {
      const { serverTime } = await syncChanges({ events: createPastEvents(1) });
      const events = [createEvent(createUpdatedAt(-10_000))];
      await syncChanges({ events });
      expect((await syncChanges({}, serverTime)).changes.events).toEqual(events);
    });

    it('stores a later edit', async () => {
      const event = createEvent(createUpdatedAt(-60));
      await syncChanges({ events: [event] });
      const events = [{ ...event, ...createUpdatedAt(-1), deleted: true }];
      await syncChanges({ events });
      expect((await syncChanges()).changes.events).toEqual(events);
    });

    it.each([
      ['an earlier', createUpdatedAt(-90)],
      ['an equal', {}],
    ])('answers %s edit with the stored row', async (_description, timestamp) => {
      const event = createEvent(createUpdatedAt(-60));
      const { serverTime } = await syncChanges({ events: [event] });
      const response = await syncChanges(
        { events: [{ ...event, ...timestamp, title: 'Other' }] },
        serverTime,
      );
      expect(response.changes.events).toEqual([event]);
    });

    it('clamps an `updatedAt` only when it is over 5 minutes ahead', async () => {
      const clampedEvent = createEvent(createUpdatedAt(10));
      const { changes, serverClockTime } = await syncChanges({
        events: [createEvent(createUpdatedAt(4)), clampedEvent],
      });
      expect(changes.events.map(({ id }) => id)).toEqual([clampedEvent.id]);
      expect(Date.parse(changes.events[0]?.updatedAt ?? '')).toBeLessThanOrEqual(
        Date.parse(serverClockTime),
      );
    });

    it('does not let the retry of a clamped row overwrite a later edit', async () => {
      const event = createEvent(createUpdatedAt(600));
      const clampedAt = (await syncChanges({ events: [event] })).changes.events[0]?.updatedAt ?? '';
      const events = [
        { ...event, title: 'Later', updatedAt: new Date(Date.parse(clampedAt) + 1).toISOString() },
      ];
      await syncChanges({ events });
      expect((await syncChanges({ events: [event] })).changes.events).toEqual(events);
    });

    it('does not let a delayed row overwrite a later clamped edit', async () => {
      const event = createEvent(createUpdatedAt(600));
      await syncChanges({ events: [{ ...event, ...createUpdatedAt(601), title: 'Later' }] });
      await setTimeout(CLOCK_TICK_MS);
      await syncChanges({ events: [event] });
      expect((await syncChanges()).changes.events).toMatchObject([{ title: 'Later' }]);
    });

    it('stores the edit of a pulled row that a clock further ahead had written', async () => {
      const event = createEvent(createUpdatedAt(1200));
      const { serverTime } = await syncChanges({ events: [event] });
      await setTimeout(CLOCK_TICK_MS);
      await syncChanges(
        { events: [{ ...event, ...createUpdatedAt(600), title: 'Later' }] },
        serverTime,
      );
      expect((await syncChanges()).changes.events).toMatchObject([{ title: 'Later' }]);
    });

    it.each([{ title: 'a\0b' }, { date: '2027-02-30' }])(
      'rejects only the row with %j',
      async (fields) => {
        const invalidEvent = createEvent({ ...createUpdatedAt(-60), ...fields });
        const events = createPastEvents(1);
        const { rejectedRows } = await syncChanges({ events: [invalidEvent, ...events] });
        expect(rejectedRows).toMatchObject([
          { collection: 'events', id: invalidEvent.id, status: 422, code: 'invalid_row' },
        ]);
        expect((await syncChanges()).changes.events).toEqual(events);
      },
    );

    it.each([
      ['too_many_rows', () => createPastEvents(501)],
      ['payload_too_large', () => [createEvent({ note: 'x'.repeat(MAX_BODY_BYTES) })]],
    ])('stores nothing of a request that fails with %s', async (code, createRows) => {
      await expect(syncChanges({ events: createRows() })).rejects.toMatchObject({
        status: 413,
        code,
      });
      expect((await syncChanges()).changes.events).toEqual([]);
    });

    it('ends a page after the push that reaches 2,000 rows', async () => {
      for (let index = 0; index < 6; index++) await syncChanges({ events: createPastEvents(450) });
      const firstPage = await syncChanges();
      const lastPage = await syncChanges({}, firstPage.serverTime);
      expect([firstPage.hasMore, lastPage.hasMore]).toEqual([true, false]);
      expect([firstPage.changes.events.length, lastPage.changes.events.length]).toEqual([
        2250, 450,
      ]);
    });
  });

  describe('purge', () => {
    async function purgeHistory() {
      const history = createRoutineRows();
      const { changes, routine, record } = history;
      await syncChanges(changes);
      await api.uploadPhoto(grant, record.photoRemoteKey ?? '', createPhotoBytes('photo'));
      const { serverTime } = await syncChanges({
        routines: [{ ...routine, ...createUpdatedAt(-30), deleted: true }],
      });
      await backend.purge(email);
      return { ...history, serverTime };
    }

    it('replaces a deleted routine and its children with markers, and erases the photo', async () => {
      const { routine, occurrence, record, serverTime } = await purgeHistory();
      const { changes, purgedRows } = await syncChanges({}, serverTime);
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

    it('answers a push with the marker until the routine is pushed with `isRestore`', async () => {
      const { routine, occurrence, record, changes } = await purgeHistory();
      const { serverTime } = await syncChanges();
      expect((await syncChanges(changes, serverTime)).purgedRows).toHaveLength(3);

      await syncChanges({ ...changes, routines: [{ ...routine, isRestore: true }] });
      const response = await syncChanges();
      expect(response.changes).toEqual(
        createChanges({ routines: [routine], occurrences: [occurrence] }),
      );
      expect(response.purgedRows).toEqual([{ collection: 'records', id: record.id }]);
    });
  });

  describe('photos', () => {
    it('responds with 404 until the upload, and then returns the bytes', async () => {
      const key = randomUUID();
      const bytes = createPhotoBytes('photo');
      await expect(api.downloadPhoto(grant, key)).rejects.toMatchObject({ status: 404 });
      await api.uploadPhoto(grant, key, bytes);
      await api.uploadPhoto(grant, key, bytes);
      expect(await api.downloadPhoto(grant, key)).toEqual(bytes);
    });

    it.each([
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
