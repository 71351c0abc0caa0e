import { DAY_MS } from '@Constants/time';
import { createRandom, sampleItem } from '@Dev/seeds/random';
import { indexById } from '@Domain/arrays';
import { createApiClient } from '@Services/Api/apiClient';
import { COLLECTIONS, type SyncedEntity } from '@Types/entities';

import { type Backend, createChanges, generateEmail, startRealBackend } from '../backends';
import { Device, syncUntilIdle } from '../Device';
import { createRoutine } from './catalogSteps';
import { logStep, sampleStep, type Simulation } from './context';
import { NoteModel } from './NoteModel';
import {
  changeClock,
  deliverDelayedRequests,
  editRandomRow,
  INJECTED_COMMIT_ERROR,
  SIMULATION_STEPS,
} from './syncSteps';

// A seed fixes the random choices and the IDs. The clocks are real, so a replay can resolve a
// conflict between edits that are milliseconds apart differently.
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 10);
const STEP_COUNT = 80;
const DEVICE_NAMES = ['A', 'B', 'C'];

let backend: Backend;

beforeAll(async () => {
  backend = await startRealBackend();
});

afterAll(() => backend.stop());

/** Two devices have a routine with past due dates, and each has local edits to merge. */
async function addDevices(simulation: Simulation): Promise<void> {
  for (const [index, name] of DEVICE_NAMES.entries()) {
    const device = await Device.create(name, backend.adapter);
    device.services.createUuid = simulation.random.createUuid;
    simulation.devices.push(device);
    device.clockSkewMs = -7 * DAY_MS;
    if (index < 2) await createRoutine(simulation, device);
    await changeClock(simulation, device);
    await editRandomRow(simulation, device);
    logStep(simulation, device, 'sign in');
    await device.signIn(simulation.email);
  }
}

async function expectServerRows(device: Device): Promise<void> {
  const tokens = await device.services.tokenStorage.read();
  const { changes } = await createApiClient({ adapter: backend.adapter }).sync(
    { accessToken: tokens?.accessToken ?? '' },
    { since: null, changes: createChanges() },
  );
  const collections = await device.readCollections();
  for (const name of COLLECTIONS) {
    expect(indexById<SyncedEntity>(collections[name])).toEqual(
      indexById<SyncedEntity>(changes[name]),
    );
  }
}

async function expectPredictedNotes({ noteModel }: Simulation, device: Device): Promise<void> {
  const { events } = await device.readCollections();
  const eventNotes = events.flatMap(({ deleted, note }) =>
    deleted ? [] : { note, photoKey: null },
  );
  expect(noteModel.findViolations([...(await device.readJournal()), ...eventNotes])).toEqual([]);
}

async function expectSamePhotos(devices: readonly Device[]): Promise<void> {
  const photoLists = [];
  for (const device of devices) {
    expect(await device.runtime.account.downloadMissingPhotos()).toEqual({ missingCount: 0 });
    const keys = (await device.readJournal()).flatMap(({ photoKey }) => photoKey ?? []);
    photoLists.push(await Promise.all(keys.map((key) => device.services.photoFiles.read(key))));
    expect(photoLists.at(-1)).toEqual(photoLists[0]);
  }
}

async function runSimulation(simulation: Simulation): Promise<void> {
  const { random, devices } = simulation;
  await addDevices(simulation);
  await syncUntilIdle(devices);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    await sampleStep(random, SIMULATION_STEPS)(simulation, sampleItem(random, devices));
  }

  await deliverDelayedRequests(simulation);
  for (const device of devices) device.services.network.setOnline(true);
  await syncUntilIdle(devices);
  for (const device of devices) {
    logStep(simulation, device, 'check the final state');
    expect(device.reportedErrors.filter((error) => error !== INJECTED_COMMIT_ERROR)).toEqual([]);
    expect(await device.countUnsentItems()).toBe(0);
    await expectServerRows(device);
    await expectPredictedNotes(simulation, device);
  }
  await expectSamePhotos(devices);
}

const seeds = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

it.each(seeds)('three devices converge and lose no note with seed %d', async (seed) => {
  const simulation: Simulation = {
    email: generateEmail(),
    random: createRandom(seed),
    devices: [],
    noteModel: new NoteModel(),
    delayedRequests: [],
    log: [],
  };
  await runSimulation(simulation).catch((error: unknown) => {
    const command = `SIMULATION_FIRST_SEED=${seed} SIMULATION_SEED_COUNT=1 npx jest integration/simulation`;
    const steps = simulation.log.map((line, index) => `${index} ${line}`).join('\n');
    const stack = (error as Partial<Error>).stack ?? String(error);
    throw new Error(`Seed ${seed} failed. Replay: ${command}\n${steps}\n\n${stack}`);
  });
});
