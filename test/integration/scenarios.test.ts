import { DAY_MS } from '@Constants/time';
import { createTestCredential } from '@Dev/testLogin';
import { addDays } from '@Domain/dates';
import { getMakeupKey } from '@Domain/missedDays';
import { getRegularKey } from '@Domain/occurrenceId';
import { applyMerge } from '@Services/Backup/mergeRows';
import { deleteEvent } from '@Store/eventActions';
import { markPrompted, moveOccurrence } from '@Store/missedDayActions';
import { completeOccurrence, setOccurrenceStatus, undoCompletion } from '@Store/occurrenceActions';
import { createRecordTarget, saveRecord } from '@Store/recordActions';
import { deleteRoutine, updateRoutine } from '@Store/routineActions';
import type { CompletionRecord, EntityCollections, OccurrenceKey } from '@Types/entities';

import { dropResponse, respondWith } from '../fakes/FakeNetwork';
import { createTask } from '../support/backupFiles';
import { createEvent, createEvents, createRoutine } from '../support/factories';
import { insertRows, readRows } from '../support/testRuntime';
import {
  type Backend,
  createChanges,
  createPhotoBytes,
  generateEmail,
  startRealBackend,
} from './backends';
import { Device, syncUntilIdle } from './Device';

let backend: Backend;
let email: string;
let first: Device;
let second: Device;
/** Yesterday's occurrence of a routine that both devices have. */
let key: OccurrenceKey;

beforeAll(async () => {
  backend = await startRealBackend();
});

afterAll(() => backend.stop());

beforeEach(async () => {
  email = generateEmail();
  first = await Device.create('first', backend.adapter);
  second = await Device.create('second', backend.adapter);
  const routine = createRoutine({ createdAt: addDays(first.getToday(), -7) });
  key = getRegularKey(routine.id, addDays(first.getToday(), -1));
  await insertRows(first.runtime, { routines: [routine] });
  await first.signIn(email);
  await second.signIn(email);
});

const syncBothDevices = () => syncUntilIdle([first, second]);

function writeNote(
  { runtime }: Device,
  occurrence: OccurrenceKey,
  record: CompletionRecord | null,
  note: string,
) {
  const target = createRecordTarget(runtime.services, occurrence, record);
  return saveRecord(runtime, target, { note, photoBytes: createPhotoBytes(note) });
}

function restoreRows({ runtime }: Device, rows: EntityCollections) {
  return runtime.database.write((transaction) => applyMerge(transaction, rows, createTask()));
}

async function expectNotesAfterSync(expectedNotes: string[]): Promise<void> {
  await syncBothDevices();
  expect(await second.readCollections()).toEqual(await first.readCollections());
  expect((await second.readJournal()).map(({ note }) => note).sort()).toEqual(expectedNotes);
}

describe('concurrent edits of one occurrence', () => {
  it('two completions become one occurrence that keeps the note', async () => {
    await writeNote(first, key, await completeOccurrence(first.runtime, key), 'A');
    await completeOccurrence(second.runtime, key);

    await expectNotesAfterSync(['A']);
    expect(await readRows(second.runtime, 'occurrences')).toMatchObject([{ status: 'done' }]);
  });

  it('a later prompt does not override a completion', async () => {
    await completeOccurrence(first.runtime, key);
    await markPrompted(second.runtime, key);
    await second.sync();

    await syncBothDevices();

    expect(await readRows(second.runtime, 'occurrences')).toMatchObject([{ status: 'done' }]);
  });

  it('each device keeps its first note on a shared completion', async () => {
    const record = await completeOccurrence(first.runtime, key);
    await syncBothDevices();

    await writeNote(first, key, record, 'A');
    await writeNote(second, key, record, 'B');

    await expectNotesAfterSync(['A', 'B']);
  });

  it('an undo keeps a note that its device has never shown', async () => {
    const record = await completeOccurrence(first.runtime, key);
    await syncBothDevices();

    await writeNote(first, key, record, 'A');
    await undoCompletion(second.runtime, key);

    await expectNotesAfterSync(['A']);
  });
});

describe.each([
  [
    'a status for the original',
    (device: Device) => setOccurrenceStatus(device.runtime, key, 'rested'),
  ],
  [
    'deactivating the routine',
    (device: Device) => updateRoutine(device.runtime, key.routineId, { active: false }),
  ],
])('%s', (_description, deleteMakeup) => {
  let makeupKey: OccurrenceKey;

  beforeEach(async () => {
    makeupKey = getMakeupKey(key, first.getToday());
    await moveOccurrence(first.runtime, key, makeupKey.date);
    await syncBothDevices();
  });

  it("keeps another device's completion of the makeup", async () => {
    await completeOccurrence(first.runtime, makeupKey);
    await deleteMakeup(second);

    await syncBothDevices();

    const makeups = (await readRows(second.runtime, 'occurrences')).filter(
      ({ isMakeup }) => isMakeup,
    );
    expect(makeups).toMatchObject([{ status: 'done', deleted: false }]);
  });

  it("keeps another device's note on the pending makeup", async () => {
    await writeNote(first, makeupKey, null, 'A');
    await deleteMakeup(second);

    await expectNotesAfterSync(['A']);
  });

  it("keeps the device's own note on the pending makeup", async () => {
    await writeNote(first, makeupKey, null, 'A');

    await deleteMakeup(first);

    expect(await first.readJournal()).toMatchObject([{ note: 'A' }]);
  });
});

it('a pull of several pages survives a lost response, a restart and an edit', async () => {
  await insertRows(first.runtime, { events: createEvents(2600) });
  await first.sync();
  second.services.network.intercept('POST /sync', (forward) => forward());
  second.services.network.intercept('POST /sync', dropResponse);
  await second.sync();
  expect(await readRows(second.runtime, 'events')).toHaveLength(2000);

  await second.restart();
  await writeNote(second, key, null, 'A');

  await expectNotesAfterSync(['A']);
  expect(await readRows(second.runtime, 'events')).toHaveLength(2600);
});

it.each([
  ['merge', ['Local', 'Other account']],
  ['discard', ['Other account']],
] as const)(
  'a response of the previous account is ignored after %s',
  async (choice, expectedTitles) => {
    const otherEmail = generateEmail();
    const otherDevice = await Device.create('other', backend.adapter);
    await insertRows(otherDevice.runtime, { events: [createEvent({ title: 'Other account' })] });
    await otherDevice.signIn(otherEmail);
    await insertRows(second.runtime, { events: [createEvent({ title: 'Previous account' })] });
    await second.sync();
    await insertRows(first.runtime, { events: [createEvent({ title: 'Local' })] });
    first.services.googleSignIn.requestCredential.mockResolvedValue(
      createTestCredential(otherEmail),
    );

    await first.syncWithOperationInFlight(async () => {
      await first.runtime.account.signOut();
      const result = await first.runtime.account.signIn();
      if (result.status === 'choiceRequired') await result.pending[choice]();
    });
    await syncUntilIdle([first, otherDevice]);

    const collections = await first.readCollections();
    expect(collections.events.map(({ title }) => title).sort()).toEqual(expectedTitles);
    expect(await otherDevice.readCollections()).toEqual(collections);
  },
);

describe('after the server has purged a routine', () => {
  let backupRows: EntityCollections;

  beforeEach(async () => {
    await writeNote(first, key, null, 'A');
    await syncBothDevices();
    backupRows = await first.readCollections();
    await deleteRoutine(first.runtime, key.routineId);
    await first.sync();
    await backend.purge(email);
  });

  it('an edit from a device that was offline does not restore it', async () => {
    await updateRoutine(second.runtime, key.routineId, { name: 'Renamed' });

    await syncBothDevices();

    expect(await first.readCollections()).toEqual(createChanges());
    expect(await second.readCollections()).toEqual(createChanges());
  });

  it('a backup restores it with its note', async () => {
    await restoreRows(first, backupRows);

    await expectNotesAfterSync(['A']);
  });
});

it('a restore undoes the deletion of a row whose `updatedAt` the server has clamped', async () => {
  const event = createEvent();
  first.clockSkewMs = DAY_MS;
  await insertRows(first.runtime, { events: [event] });
  const backupRows = await first.readCollections();
  await first.sync();
  await deleteEvent(first.runtime, event.id);
  await first.sync();
  await restoreRows(first, backupRows);
  // Ends the sync if it keeps resending the row.
  first.services.network.intercept('POST /sync', (forward) => forward(), 10);
  first.services.network.intercept('POST /sync', respondWith(429));

  await syncBothDevices();

  expect(await readRows(second.runtime, 'events')).toMatchObject([{ deleted: false }]);
});
