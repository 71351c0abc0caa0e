import { respondWith } from '@Test/fakes/FakeNetwork';
import { CAPTURED_PHOTO } from '@Test/fakes/fakePhotoServices';
import { createTestCloud } from '@Test/support/account';
import { createEvent, createOccurrence, createRoutine } from '@Test/support/factories';
import { insertRows, type TestRuntime } from '@Test/support/testRuntime';

import { saveRecord } from '../recordActions';
import { countUnsentChanges } from './accountQueries';

let device: TestRuntime;
let stopAccount: () => void;

async function startDevice(runtime: TestRuntime) {
  device = runtime;
  jest.useFakeTimers();
  stopAccount = device.account.start();
  await jest.advanceTimersByTimeAsync(0);
}

/** The number of sync requests that `action` and the following `durationMs` cause. */
async function countSyncRequests(durationMs: number, action?: () => unknown): Promise<number> {
  const { network } = device.services;
  network.requests.length = 0;
  await action?.();
  await jest.advanceTimersByTimeAsync(durationMs);
  return network.countRequests('POST /sync');
}

const saveEdit = () => insertRows(device, { events: [createEvent()] });

afterEach(() => {
  stopAccount();
  jest.useRealTimers();
});

describe('in local mode', () => {
  it('makes no request', async () => {
    await startDevice(await createTestCloud().createDevice());
    const { lifecycle, network, createUuid } = device.services;

    await saveEdit();
    lifecycle.emit('background');
    lifecycle.emit('foreground');
    network.setOnline(false);
    network.setOnline(true);
    await device.account.downloadPhoto(createUuid());
    await jest.advanceTimersByTimeAsync(600_000);

    expect(network.requests).toEqual([]);
  });

  it('clears the tokens of an earlier installation', async () => {
    const runtime = await createTestCloud().createDevice();
    await runtime.services.tokenStorage.write({ userId: 'u', accessToken: 'a', refreshToken: 'r' });

    await startDevice(runtime);

    expect(await device.services.tokenStorage.read()).toBeNull();
  });
});

describe('signed in', () => {
  beforeEach(async () => startDevice(await createTestCloud().createSignedInDevice()));

  it('syncs once, 2 seconds after the last edit', async () => {
    expect(await countSyncRequests(1_000, saveEdit)).toBe(0);
    expect(await countSyncRequests(1_999, saveEdit)).toBe(0);
    expect(await countSyncRequests(1)).toBe(1);
    expect(await countSyncRequests(600_000)).toBe(0);
  });

  it.each(['foreground', 'background'] as const)('syncs on entering the %s', async (event) => {
    expect(await countSyncRequests(0, () => device.services.lifecycle.emit(event))).toBe(1);
  });

  it('waits while offline and syncs on reconnect', async () => {
    const { network } = device.services;
    network.setOnline(false);

    expect(await countSyncRequests(600_000, saveEdit)).toBe(0);
    expect(await countSyncRequests(0, () => network.setOnline(true))).toBe(1);
  });

  it('backs off from 5 seconds to 5 minutes, also across edits', async () => {
    device.services.network.intercept('POST /sync', respondWith(503), Infinity);
    await device.account.syncNow();

    for (const delaySeconds of [5, 10, 20, 40, 80, 160, 300, 300]) {
      expect(await countSyncRequests(delaySeconds * 1000 - 1, saveEdit)).toBe(0);
      expect(await countSyncRequests(1)).toBe(1);
    }
  });

  it('uploads a failed photo whose retry fell in an offline period', async () => {
    const { network, createUuid } = device.services;
    const routine = createRoutine();
    await insertRows(device, { routines: [routine] });
    const occurrence = createOccurrence(routine, '2027-03-01');
    const changes = { photoBytes: CAPTURED_PHOTO.bytes };
    await saveRecord(device, { recordId: createUuid(), occurrence }, changes);
    network.intercept('PUT /photos', respondWith(503));
    await device.account.syncNow();
    network.setOnline(false);
    await jest.advanceTimersByTimeAsync(60_000);

    network.intercept('POST /sync', respondWith(503));
    network.setOnline(true);
    await jest.advanceTimersByTimeAsync(300_000);

    expect(await countUnsentChanges(device)).toBe(0);
  });

  it('waits for Retry-After', async () => {
    device.services.network.intercept('POST /sync', respondWith(429, {}, { 'retry-after': '42' }));
    await device.account.syncNow();

    expect(await countSyncRequests(41_999)).toBe(0);
    expect(await countSyncRequests(1)).toBe(1);
  });

  it('sets a timeout of 15 seconds on a sync request', () => {
    expect(device.services.network.requests.at(-1)).toMatchObject({
      url: '/sync',
      timeout: 15_000,
    });
  });

  it('reports the launch sync as pending until it ends, also in failure', async () => {
    device.services.network.intercept('POST /sync', respondWith(503));

    device.services.lifecycle.emit('foreground');
    expect(device.account.store.getState().isLaunchSyncPending).toBe(true);

    await jest.advanceTimersByTimeAsync(0);
    expect(device.account.store.getState().isLaunchSyncPending).toBe(false);
  });
});
