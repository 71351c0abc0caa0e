import { respondWith } from '@Test/fakes/FakeNetwork';
import { CAPTURED_PHOTO } from '@Test/fakes/fakePhotoServices';
import { createTestCloud, runBeforeResponse } from '@Test/support/account';
import { createOccurrence, createRoutine } from '@Test/support/factories';
import type { TestRuntime } from '@Test/support/testRuntime';

import { saveRecord } from '../recordActions';
import { countUnsentChanges, failedItemsQuery } from './accountQueries';

const routine = createRoutine();
const occurrence = createOccurrence(routine, '2027-03-01');

let cloud: ReturnType<typeof createTestCloud>;
let sender: TestRuntime;

beforeEach(async () => {
  cloud = createTestCloud();
  sender = await cloud.createSignedInDevice({ routines: [routine] });
});

async function addPhoto(
  photoBytes = CAPTURED_PHOTO.bytes,
  recordId = sender.services.createUuid(),
) {
  await saveRecord(sender, { recordId, occurrence }, { photoBytes });
  return (await sender.services.photoFiles.listKeys()).at(-1) ?? '';
}

it('shows a photo as waiting until its upload succeeds', async () => {
  const key = await addPhoto();
  sender.services.network.intercept('PUT /photos', respondWith(503));
  await sender.account.syncNow();
  const receiver = await cloud.createSignedInDevice();
  expect(await receiver.account.downloadPhoto(key)).toBe('waitingForUpload');

  await sender.account.syncNow();

  expect(await receiver.account.downloadPhoto(key)).toBe('available');
  expect(await receiver.services.photoFiles.read(key)).toEqual(CAPTURED_PHOTO.bytes);
});

it('lists a rejected photo and uploads the others', async () => {
  await addPhoto(Uint8Array.of(1, 2, 3));
  const key = await addPhoto();

  await sender.account.syncNow();

  expect([...cloud.serverAccount.photos.keys()]).toEqual([key]);
  expect(await sender.database.read(failedItemsQuery.load)).toMatchObject([
    { kind: 'photos', title: 'Stretch', date: '2027-03-01', failureCode: 'unsupported_media_type' },
  ]);
});

it('does not upload a photo that was replaced before the sync', async () => {
  const recordId = sender.services.createUuid();
  await addPhoto(CAPTURED_PHOTO.bytes, recordId);
  const key = await addPhoto(CAPTURED_PHOTO.bytes, recordId);

  await sender.account.syncNow();

  expect([...cloud.serverAccount.photos.keys()]).toEqual([key]);
  expect(await countUnsentChanges(sender)).toBe(0);
});

describe('on another device', () => {
  let key: string;
  let receiver: TestRuntime;

  beforeEach(async () => {
    key = await addPhoto();
    await addPhoto();
    await sender.account.syncNow();
    receiver = await cloud.createSignedInDevice();
  });

  it('shares one download between two views', async () => {
    await Promise.all([receiver.account.downloadPhoto(key), receiver.account.downloadPhoto(key)]);

    expect(receiver.services.network.countRequests('GET /photos')).toBe(1);
  });

  it('counts the photos that could not be downloaded', async () => {
    receiver.services.network.intercept('GET /photos', respondWith(200, '<html>'));

    expect(await receiver.account.downloadMissingPhotos()).toEqual({ missingCount: 1 });
    expect(await receiver.account.downloadMissingPhotos()).toEqual({ missingCount: 0 });
  });

  it('writes no file for a download that ends after the data was deleted', async () => {
    runBeforeResponse(receiver, 'GET /photos', receiver.account.deleteAllData);

    expect(await receiver.account.downloadPhoto(key)).toBe('unavailable');
    expect(await receiver.services.photoFiles.listKeys()).toEqual([]);
  });

  it('refreshes the token once for five parallel 401s', async () => {
    const { network, createUuid } = receiver.services;
    cloud.server.expireAccessTokens();

    const downloads = [key, createUuid(), createUuid(), createUuid()].map(
      receiver.account.downloadPhoto,
    );
    await Promise.all([...downloads, receiver.account.syncNow()]);

    expect(network.countRequests('GET /photos')).toBe(8);
    expect(network.countRequests('POST /auth/refresh')).toBe(1);
    expect(receiver.account.rowSyncStore.getState().failure).toBeNull();
  });
});
