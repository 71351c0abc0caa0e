import { createTestCredential } from '@Dev/testLogin';
import { dropRequest, dropResponse, respondWith } from '@Test/fakes/FakeNetwork';
import { CAPTURED_PHOTO } from '@Test/fakes/fakePhotoServices';
import { createTestCloud, runBeforeResponse } from '@Test/support/account';
import { createEvent, createOccurrence, createRoutine } from '@Test/support/factories';
import { silenceErrorReports } from '@Test/support/faults';
import { insertRows, readRows, type TestRuntime } from '@Test/support/testRuntime';

import { saveRecord } from '../recordActions';
import { getRuntime } from '../runtime';
import { countUnsentChanges } from './accountQueries';

const OTHER_EMAIL = 'other@example.com';
const routine = createRoutine();

let cloud: ReturnType<typeof createTestCloud>;
let device: TestRuntime;

beforeEach(async () => {
  cloud = createTestCloud();
  device = await cloud.createSignedInDevice({ routines: [routine], settings: { theme: 'navy' } });
  const occurrence = createOccurrence(routine, '2027-03-01');
  const target = { recordId: device.services.createUuid(), occurrence };
  await saveRecord(device, target, { note: '10 min', photoBytes: CAPTURED_PHOTO.bytes });
  await device.account.syncNow();
});

const getMode = () => device.settingsStore.getState().mode;

async function switchAccount() {
  await device.account.signOut();
  const { requestCredential } = device.services.googleSignIn;
  requestCredential.mockResolvedValue(createTestCredential(OTHER_EMAIL));
  return device.account.signIn();
}

async function getPendingSwitch() {
  const result = await switchAccount();
  if (result.status !== 'choiceRequired') throw new Error(`Unexpected status ${result.status}`);
  return result.pending;
}

describe('tokens', () => {
  it('refreshes an expired access token before the request', async () => {
    const { requests } = device.services.network;
    requests.length = 0;
    cloud.clock.setNow('2027-03-01T10:00');

    await device.account.syncNow();

    expect(requests.map(({ url }) => url)).toEqual(['/auth/refresh', '/sync']);
  });

  it('switches to local mode with the data and the queue when the refresh is rejected', async () => {
    await insertRows(device, { events: [createEvent()] });
    cloud.server.revokeAllTokens();

    await device.account.syncNow();

    expect(device.settingsStore.getState()).toMatchObject({
      mode: 'local',
      isSessionExpired: true,
    });
    expect(await readRows(device, 'records')).toMatchObject([{ note: '10 min' }]);
    expect(await device.services.photoFiles.listKeys()).toHaveLength(1);
    expect(await countUnsentChanges(device)).toBe(1);
  });

  it.each([
    ['a 503', respondWith(503)],
    ['a timeout', dropResponse],
  ])('stays signed in when the refresh gets %s', async (_name, interceptor) => {
    cloud.server.expireAccessTokens();
    device.services.network.intercept('POST /auth/refresh', interceptor);

    await device.account.syncNow();

    expect(getMode()).toBe('cloud');
  });

  it('stays signed in when the token storage cannot be read', async () => {
    silenceErrorReports(device.services);
    device.services.tokenStorage.read.mockRejectedValueOnce(
      new Error('errSecInteractionNotAllowed'),
    );
    const { account, settingsStore } = await getRuntime({ ...device.services });

    await account.syncNow();
    await account.syncNow();

    expect(settingsStore.getState().mode).toBe('cloud');
    expect(account.rowSyncStore.getState().failure).toBeNull();
  });

  it('asks to sign in again on a phone that was restored without its tokens', async () => {
    await device.services.tokenStorage.clear();
    const { account, settingsStore } = await getRuntime({ ...device.services });

    await account.syncNow();

    expect(settingsStore.getState().isSessionExpired).toBe(true);
  });
});

describe('signing in', () => {
  it('resumes the same account without a question, and sends the queue', async () => {
    await device.account.signOut();
    await insertRows(device, { events: [createEvent()] });

    expect(await device.account.signIn()).toEqual({ status: 'signedIn' });
    await device.account.syncNow();

    expect(cloud.serverAccount.listRows('events')).toHaveLength(1);
  });

  it('merges every row and photo into another account', async () => {
    const pending = await getPendingSwitch();
    expect(pending.counts).toMatchObject({ routineCount: 1, noteCount: 1, photoCount: 1 });

    await pending.merge();
    await device.account.syncNow();

    const otherAccount = cloud.server.getAccount(OTHER_EMAIL);
    expect(otherAccount.listRows('records')).toMatchObject([{ note: '10 min' }]);
    expect(otherAccount.photos.size).toBe(1);
  });

  it('discards the local data without sending a row', async () => {
    await (await getPendingSwitch()).discard();
    await device.account.syncNow();

    expect(await readRows(device, 'routines')).toEqual([]);
    expect(await device.services.photoFiles.listKeys()).toEqual([]);
    expect(cloud.server.getAccount(OTHER_EMAIL).listRows('routines')).toEqual([]);
  });

  it('discards nothing when the pull fails', async () => {
    const pending = await getPendingSwitch();
    device.services.network.intercept('POST /sync', dropRequest);

    await expect(pending.discard()).rejects.toThrow('got no response');

    expect(await readRows(device, 'records')).toHaveLength(1);
    expect(getMode()).toBe('local');
  });

  it('sends no tombstones to another account from a device that has no live rows', async () => {
    await insertRows(device, { routines: [{ ...routine, deleted: true }] });

    expect(await switchAccount()).toEqual({ status: 'signedIn' });
    await device.account.syncNow();

    expect(cloud.server.getAccount(OTHER_EMAIL).listRows('routines')).toEqual([]);
  });
});

describe('signing out', () => {
  it('revokes and clears the tokens', async () => {
    await device.account.signOut();

    expect(await device.services.tokenStorage.read()).toBeNull();
    expect(device.services.network.countRequests('POST /auth/logout')).toBe(1);
  });

  it('ignores a response that arrives afterwards', async () => {
    await cloud.createSignedInDevice({ events: [createEvent()] });
    runBeforeResponse(device, 'POST /sync', device.account.deleteAllData);

    await device.account.syncNow();

    expect(await readRows(device, 'events')).toEqual([]);
    expect(device.settingsStore.getState().syncCursor).toBeNull();
  });
});

describe('deleting all data', () => {
  it('empties every table, the photos and the reminders, and keeps the theme', async () => {
    const { sqlite, photoFiles, reminderScheduler } = device.services;

    await device.account.deleteAllData();

    const tableNames = await sqlite.query(
      "select name from sqlite_master where type = 'table' and name <> 'settings'",
    );
    for (const [name] of tableNames) {
      expect([name, await sqlite.query(`select * from ${String(name)}`)]).toEqual([name, []]);
    }
    expect(await photoFiles.listKeys()).toEqual([]);
    expect(reminderScheduler.cancelAll).toHaveBeenCalled();
    expect(device.settingsStore.getState()).toMatchObject({ userId: null, theme: 'navy' });
    expect(cloud.serverAccount.listRows('routines')).toMatchObject([{ deleted: false }]);
  });

  it('keeps the photos and the session when the transaction fails', async () => {
    device.services.sqlite.writeError = new Error('SQLITE_IOERR');

    await expect(device.account.deleteAllData()).rejects.toThrow('SQLITE_IOERR');

    expect(await device.services.photoFiles.listKeys()).toHaveLength(1);
    expect(await device.services.tokenStorage.read()).not.toBeNull();
  });
});

describe('deleting the account', () => {
  it('deletes nothing local when the server fails', async () => {
    device.services.network.intercept('DELETE /account', respondWith(500));

    expect(await device.account.deleteAccount()).toBe('failed');
    expect(await readRows(device, 'records')).toHaveLength(1);
  });

  it('resolves a lost response on retry, although a sync was triggered in between', async () => {
    device.services.network.intercept('DELETE /account', dropResponse);
    expect(await device.account.deleteAccount()).toBe('unconfirmed');
    await device.account.syncNow();

    expect(await device.account.deleteAccount()).toBe('deleted');

    expect(await readRows(device, 'records')).toEqual([]);
    expect(getMode()).toBe('local');
  });
});
