import { DEFAULT_TEST_EMAIL } from '@Dev/testLogin';
import { InMemoryApiServer } from '@Test/fakes/InMemoryApiServer';
import { signInAndSync } from '@Test/support/account';
import {
  createLoopZip,
  createTask,
  exportToBytes,
  restoreFromBytes,
} from '@Test/support/backupFiles';
import {
  createDailyOccurrences,
  createOccurrence,
  createRecord,
  createRoutine,
  PHOTO_KEY,
} from '@Test/support/factories';
import {
  createTestRuntime,
  insertRows,
  readAllRows,
  readRows,
  type TestRuntime,
} from '@Test/support/testRuntime';

import { fetchMissingPhotos } from './exportActions';

const PHOTO = Uint8Array.of(0xff, 0xd8, 0xff, 1);
const routine = createRoutine({ createdAt: '2025-01-01' });
const occurrence = createOccurrence(routine, '2027-03-01');
/** More than one push holds, so that rows are still queued when the first response arrives. */
const occurrences = [...createDailyOccurrences(routine, '2025-01-01', '2026-12-31'), occurrence];
const record = createRecord(occurrence, { note: 'Kept', photoRemoteKey: PHOTO_KEY });

/** A signed-in device whose rows are on the server and in `backup`. */
async function createScenario() {
  const server = new InMemoryApiServer(() => new Date('2027-03-10T08:00'));
  async function createDevice() {
    const device = await createTestRuntime({ now: '2027-03-10T08:00' });
    device.services.network.server = server.adapter;
    return device;
  }
  const device = await createDevice();
  device.services.clock.setNow('2027-03-01T08:00');
  await insertRows(device, { routines: [routine], occurrences, records: [record] });
  await device.services.photoFiles.write(PHOTO_KEY, PHOTO);
  const backup = await exportToBytes(device);
  await signInAndSync(device);
  return { account: server.getAccount(DEFAULT_TEST_EMAIL), device, backup, createDevice };
}

type Scenario = Awaited<ReturnType<typeof createScenario>>;

async function deleteRoutines(device: TestRuntime): Promise<void> {
  const routines = await readRows(device, 'routines');
  await insertRows(device, { routines: routines.map((row) => ({ ...row, deleted: true })) });
  await device.account.syncNow();
}

async function expectRestoredOnAllDevices({ createDevice }: Scenario, device: TestRuntime) {
  const otherDevice = await createDevice();
  await signInAndSync(otherDevice);
  const rows = await readAllRows(otherDevice);
  expect(rows).toMatchObject({ routines: [{ deleted: false }], records: [{ note: 'Kept' }] });
  expect(rows.occurrences).toHaveLength(occurrences.length);
  expect(await readAllRows(device)).toEqual(rows);
  expect(await otherDevice.account.downloadPhoto(PHOTO_KEY)).toBe('available');
}

describe.each([
  ['before', false],
  ['after', true],
])("a restore of a deleted routine %s the server's purge", (_, isPurged) => {
  async function createDeletedScenario() {
    const scenario = await createScenario();
    await deleteRoutines(scenario.device);
    if (isPurged) scenario.account.purge();
    return scenario;
  }

  it.each([
    ['has not synced since', false],
    ['is up to date', true],
  ])('survives the next sync on a device that %s', async (_label, syncsFirst) => {
    const scenario = await createDeletedScenario();
    const { device, backup } = scenario;
    if (syncsFirst) await device.account.syncNow();
    await restoreFromBytes(device, backup);
    await device.account.syncNow();
    await expectRestoredOnAllDevices(scenario, device);
  });

  it('survives the first sign-in of a new device', async () => {
    const scenario = await createDeletedScenario();
    const newDevice = await scenario.createDevice();
    await restoreFromBytes(newDevice, scenario.backup);
    await signInAndSync(newDevice);
    await expectRestoredOnAllDevices(scenario, newDevice);
  });
});

it("never overwrites another device's newer edit", async () => {
  const { device, backup, createDevice, account } = await createScenario();
  await insertRows(device, { records: [{ ...record, note: 'Newer' }] });
  await device.account.syncNow();
  const newDevice = await createDevice();
  await restoreFromBytes(newDevice, backup);
  await signInAndSync(newDevice);
  expect(account.listRows('records')).toMatchObject([{ note: 'Newer' }]);
  expect(await readRows(newDevice, 'records')).toMatchObject([{ note: 'Newer' }]);
});

it('syncs a Loop habit that is imported again after its purge', async () => {
  const { device, account } = await createScenario();
  const zip = createLoopZip('Floss,YES_NO,,,1,1,#000,,,,false,', ['2027-03-01,2,From Loop']);
  await restoreFromBytes(device, zip);
  await deleteRoutines(device);
  account.purge();
  await restoreFromBytes(device, zip);
  await device.account.syncNow();
  expect(account.listRows('routines')).toMatchObject([{ name: 'Floss', deleted: false }]);
  expect(account.listRows('records')).toMatchObject([{ note: 'From Loop' }]);
});

it.each([
  ['downloads the photos that a signed-in device lacks', true, 0],
  ['counts the photos that an offline device cannot download', false, 1],
])('%s', async (_, isOnline, expectedMissingCount) => {
  const device = await (await createScenario()).createDevice();
  await signInAndSync(device);
  device.services.network.setOnline(isOnline);
  expect(await fetchMissingPhotos(device, createTask())).toBe(expectedMissingCount);
});
