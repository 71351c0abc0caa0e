import { CAPTURED_PHOTO } from '@Test/fakes/fakePhotoServices';
import { createTestCloud, syncInOrder } from '@Test/support/account';
import {
  createEvent,
  createOccurrence,
  createRecord,
  createRoutine,
  PHOTO_KEY,
} from '@Test/support/factories';
import { insertRows, readRows, type TestRuntime } from '@Test/support/testRuntime';

import { purgeLocalData } from './localPurge';

const routine = createRoutine();
const occurrence = createOccurrence(routine, '2027-03-01');
const record = createRecord(occurrence, { note: '10 min', photoRemoteKey: PHOTO_KEY });
const history = { routines: [routine], occurrences: [occurrence], records: [record] };
const deletedHistory = { ...history, routines: [{ ...routine, deleted: true }] };

let cloud: ReturnType<typeof createTestCloud>;

beforeEach(() => {
  cloud = createTestCloud('2027-03-01T08:00');
});

async function purgeOn(device: TestRuntime, date: string) {
  cloud.clock.setNow(`${date}T09:00`);
  await purgeLocalData(device);
}

it('erases a deleted routine with its history after 30 days in local mode', async () => {
  const device = await cloud.createDevice(deletedHistory);

  await purgeOn(device, '2027-03-30');
  expect(await readRows(device, 'records')).toHaveLength(1);

  await purgeOn(device, '2027-03-31');
  for (const collection of ['routines', 'occurrences', 'records'] as const) {
    expect(await readRows(device, collection)).toEqual([]);
  }
});

it('keeps an unsent tombstone while the data belongs to an account', async () => {
  const [sent, unsent] = [createEvent({ deleted: true }), createEvent({ deleted: true })];
  const device = await cloud.createSignedInDevice({ ...history, events: [sent] });
  await device.account.signOut();
  await insertRows(device, { events: [unsent] });

  await purgeOn(device, '2027-06-01');

  expect(await readRows(device, 'events')).toMatchObject([{ id: unsent.id }]);
});

it.each([
  ['signed in', () => Promise.resolve()],
  ['signed out', (device: TestRuntime) => device.account.signOut()],
])(
  'has the history of a routine that comes back after a purge while %s',
  async (_name, prepare) => {
    const device = await cloud.createSignedInDevice(history);
    const otherDevice = await cloud.createSignedInDevice();
    await insertRows(device, deletedHistory);
    await device.account.syncNow();
    await prepare(device);
    await purgeOn(device, '2027-04-05');

    await insertRows(otherDevice, { routines: [{ ...routine, name: 'Edited' }] });
    await device.account.signIn();
    await syncInOrder(otherDevice, device);

    expect(await readRows(device, 'records')).toMatchObject([{ note: '10 min' }]);
  },
);

describe('a photo file without a record', () => {
  let device: TestRuntime;

  beforeEach(async () => {
    device = await cloud.createDevice();
    await device.services.photoFiles.write(PHOTO_KEY, CAPTURED_PHOTO.bytes);
    await purgeOn(device, '2027-03-01');
  });

  it('is removed 7 days after it was found', async () => {
    await purgeOn(device, '2027-03-07');
    expect(await device.services.photoFiles.listKeys()).toEqual([PHOTO_KEY]);

    await purgeOn(device, '2027-03-08');
    expect(await device.services.photoFiles.listKeys()).toEqual([]);
  });

  it('stays once its record is saved', async () => {
    await insertRows(device, history);

    await purgeOn(device, '2027-06-01');

    expect(await device.services.photoFiles.listKeys()).toEqual([PHOTO_KEY]);
  });
});
