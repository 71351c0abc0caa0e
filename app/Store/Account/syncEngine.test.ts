import { upsertStoredRows } from '@Database/storedRows';
import { getMakeupKey } from '@Domain/missedDays';
import { FixedClock } from '@Test/fakes/fakeDeviceServices';
import { dropResponse, respondWith } from '@Test/fakes/FakeNetwork';
import { createTestCloud, runBeforeResponse, syncInOrder } from '@Test/support/account';
import {
  createEvent,
  createEvents,
  createOccurrence,
  createRoutine,
} from '@Test/support/factories';
import { insertRows, readRows, type TestRuntime } from '@Test/support/testRuntime';

import { markPrompted, moveOccurrence } from '../missedDayActions';
import { completeOccurrence, setOccurrenceStatus } from '../occurrenceActions';
import { saveRecord } from '../recordActions';
import { countUnsentChanges, failedItemsQuery } from './accountQueries';

const routine = createRoutine();
const event = createEvent();
const march1 = createOccurrence(routine, '2027-03-01');

let cloud: ReturnType<typeof createTestCloud>;
let deviceA: TestRuntime;
let deviceB: TestRuntime;

beforeEach(async () => {
  cloud = createTestCloud();
  deviceA = await cloud.createSignedInDevice({ routines: [routine] });
  deviceB = await cloud.createSignedInDevice();
});

async function completeWithNote(device: TestRuntime, note: string, occurrence = march1) {
  const { id } = await completeOccurrence(device, occurrence);
  await saveRecord(device, { recordId: id, occurrence }, { note });
}

describe('conflicts', () => {
  it('keeps one occurrence and the note when both devices complete a day offline', async () => {
    await completeWithNote(deviceA, '10 min');
    cloud.clock.setNow('2027-03-01T09:00');
    await completeOccurrence(deviceB, march1);

    await syncInOrder(deviceA, deviceB, deviceA);

    for (const device of [deviceA, deviceB]) {
      expect(await readRows(device, 'occurrences')).toMatchObject([{ status: 'done' }]);
      expect((await readRows(device, 'records')).map(({ note }) => note)).toContain('10 min');
    }
  });

  it("does not let a dismissed prompt override another device's earlier completion", async () => {
    await completeOccurrence(deviceA, march1);
    cloud.clock.setNow('2027-03-02T08:00');
    await markPrompted(deviceB, march1);

    await syncInOrder(deviceB, deviceA, deviceB);

    expect(await readRows(deviceA, 'occurrences')).toMatchObject([{ status: 'done' }]);
    expect(await readRows(deviceB, 'occurrences')).toMatchObject([{ status: 'done' }]);
  });

  it('keeps the later edit when the device that made it has a clock a day behind', async () => {
    await insertRows(deviceA, { events: [event] });
    const services = { ...cloud.createServices(), clock: new FixedClock('2027-02-28T08:00') };
    await deviceA.account.syncNow();
    const lateDevice = await cloud.createSignedInDevice({ services });
    cloud.clock.setNow('2027-03-01T08:10');
    await insertRows(deviceA, { events: [{ ...event, title: 'Earlier' }] });
    cloud.clock.setNow('2027-03-01T08:20');
    services.clock.setNow('2027-02-28T08:20');
    await insertRows(lateDevice, { events: [{ ...event, title: 'Later' }] });

    await syncInOrder(deviceA, lateDevice, deviceA);

    expect(await readRows(deviceA, 'events')).toMatchObject([{ title: 'Later' }]);
  });

  it('lets a restored row with an old timestamp undo a deletion', async () => {
    cloud.clock.setNow('2027-03-01T09:00');
    await insertRows(deviceA, { events: [{ ...event, deleted: true }] });
    const restoredRow = {
      ...event,
      updatedAt: new Date(0).toISOString(),
      revision: 1,
      dirty: true,
      isRestore: true,
      failureCode: null,
    };
    await deviceB.database.write((transaction) =>
      upsertStoredRows(transaction, 'events', [restoredRow]),
    );

    await syncInOrder(deviceA, deviceB, deviceA);

    expect(await readRows(deviceA, 'events')).toMatchObject([{ deleted: false }]);
  });

  it('erases a routine that the server has purged, although it was edited offline', async () => {
    await insertRows(deviceA, { routines: [{ ...routine, deleted: true }] });
    await deviceA.account.syncNow();
    cloud.serverAccount.purge();
    await insertRows(deviceB, { routines: [{ ...routine, name: 'Edited' }] });

    await deviceB.account.syncNow();

    expect(await readRows(deviceB, 'routines')).toEqual([]);
  });
});

describe('a moved occurrence', () => {
  const makeup = { ...march1, ...getMakeupKey(march1, '2027-03-02') };
  const findMakeup = async (device: TestRuntime) =>
    (await readRows(device, 'occurrences')).find(({ isMakeup }) => isMakeup);

  beforeEach(async () => {
    cloud.clock.setNow('2027-03-02T08:00');
    await setOccurrenceStatus(deviceA, march1, 'missed');
    await moveOccurrence(deviceA, march1, '2027-03-02');
    cloud.clock.setNow('2027-03-02T08:10');
  });

  it('loses its pending makeup when another device completes the original', async () => {
    await completeOccurrence(deviceB, march1);

    await syncInOrder(deviceB, deviceA, deviceB);

    expect(await findMakeup(deviceA)).toMatchObject({ deleted: true });
    expect(await findMakeup(deviceB)).toMatchObject({ deleted: true });
  });

  it('keeps a makeup with a note that another device deleted as pending', async () => {
    await syncInOrder(deviceA, deviceB);
    await completeWithNote(deviceA, 'Made up', makeup);
    cloud.clock.setNow('2027-03-02T08:20');
    await completeOccurrence(deviceB, makeup);
    await setOccurrenceStatus(deviceB, makeup, 'unsettled');
    await setOccurrenceStatus(deviceB, march1, 'rested');

    await syncInOrder(deviceB, deviceA, deviceB);

    expect(await findMakeup(deviceB)).toMatchObject({ deleted: false });
  });
});

describe('the queue', () => {
  it('sends an edit made while a request is in flight next', async () => {
    await insertRows(deviceA, { events: [event] });
    runBeforeResponse(deviceA, 'POST /sync', () =>
      insertRows(deviceA, { events: [{ ...event, title: 'Edited' }] }),
    );

    await deviceA.account.syncNow();

    expect(cloud.serverAccount.listRows('events')).toMatchObject([{ title: 'Edited' }]);
  });

  it.each([
    ['a 503', respondWith(503)],
    ['a 413', respondWith(413)],
    ['a 429', respondWith(429)],
    ['a lost response', dropResponse],
    ["a captive portal's 200", respondWith(200, '<html>')],
  ])('keeps the queue and the last-sync time after %s', async (_name, interceptor) => {
    const { lastSyncAt } = deviceA.settingsStore.getState();
    cloud.clock.setNow('2027-03-01T08:30');
    await insertRows(deviceA, { events: [event] });
    deviceA.services.network.intercept('POST /sync', interceptor);

    await deviceA.account.syncNow();

    expect(await countUnsentChanges(deviceA)).toBe(1);
    expect(await deviceA.database.read(failedItemsQuery.load)).toEqual([]);
    expect(deviceA.settingsStore.getState()).toMatchObject({ mode: 'cloud', lastSyncAt });
  });

  it('still pulls when the account is full', async () => {
    await insertRows(deviceB, { events: [event] });
    await deviceB.account.syncNow();
    await completeOccurrence(deviceA, march1);
    const refusal = respondWith(413, { code: 'storage_limit_exceeded' });
    deviceA.services.network.intercept('POST /sync', refusal);

    await deviceA.account.syncNow();

    expect(await readRows(deviceA, 'events')).toHaveLength(1);
    expect(deviceA.account.rowSyncStore.getState().failure?.reason).toBe('storageFull');
  });

  it.each([
    ['invalid_row', { date: '2027-02-30' }],
    ['payload_too_large', { note: `a${'\u0301'.repeat(300_000)}` }],
  ])('marks one row with %s and sends the rest', async (failureCode, fields) => {
    await insertRows(deviceA, { events: [createEvent(fields), event] });

    await deviceA.account.syncNow();

    expect(cloud.serverAccount.listRows('events')).toMatchObject([{ id: event.id }]);
    expect(await deviceA.database.read(failedItemsQuery.load)).toMatchObject([
      { kind: 'events', title: 'Dentist', failureCode },
    ]);
  });

  it('splits long notes so that no request exceeds the size limit', async () => {
    const events = createEvents(500).map((row) => ({ ...row, note: '👨‍👩‍👧'.repeat(300) }));
    await insertRows(deviceA, { events });

    await deviceA.account.syncNow();

    expect(cloud.serverAccount.listRows('events')).toHaveLength(500);
  });

  it('resumes an interrupted pull, and sets the last-sync time after the final page', async () => {
    const { lastSyncAt } = deviceB.settingsStore.getState();
    cloud.clock.setNow('2027-03-01T08:30');
    cloud.server.pageSize = 500;
    await insertRows(deviceA, { events: createEvents(1200) });
    await deviceA.account.syncNow();
    deviceB.services.network.intercept('POST /sync', (forward) => forward());
    deviceB.services.network.intercept('POST /sync', dropResponse);

    await deviceB.account.syncNow();
    expect(await readRows(deviceB, 'events')).toHaveLength(500);
    expect(deviceB.settingsStore.getState().lastSyncAt).toBe(lastSyncAt);

    await deviceB.account.syncNow();
    expect(await readRows(deviceB, 'events')).toHaveLength(1200);
    expect(deviceB.settingsStore.getState().lastSyncAt).toBe('2027-03-01T08:30:00.000Z');
  });

  it('does not advance the cursor when the rows cannot be committed', async () => {
    await insertRows(deviceA, { events: [event] });
    await deviceA.account.syncNow();
    const { sqlite, reportError } = deviceB.services;
    reportError.mockImplementation(() => undefined);
    runBeforeResponse(
      deviceB,
      'POST /sync',
      async () => (sqlite.writeError = new Error('SQLITE_FULL')),
    );
    await deviceB.account.syncNow();
    sqlite.writeError = null;

    await deviceB.account.syncNow();

    expect(await readRows(deviceB, 'events')).toHaveLength(1);
  });
});
