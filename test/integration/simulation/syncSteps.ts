import { DAY_MS } from '@Constants/time';
import { createRandom, sampleItem } from '@Dev/seeds/random';

import { dropRequest, dropResponse, type Interceptor, respondWith } from '../../fakes/FakeNetwork';
import type { Device } from '../Device';
import { CATALOG_STEPS } from './catalogSteps';
import { logStep, sampleStep, type Simulation, type Step, type WeightedSteps } from './context';
import { addRandomPhoto, OCCURRENCE_STEPS } from './occurrenceSteps';

export const INJECTED_COMMIT_ERROR = new Error('Injected commit failure');

const EDIT_STEPS = [...CATALOG_STEPS, ...OCCURRENCE_STEPS];

const NETWORK_FAULTS: [description: string, interceptor: Interceptor][] = [
  ['a lost request', dropRequest],
  ['a lost response', dropResponse],
  ['status 503', respondWith(503)],
  ['status 429', respondWith(429)],
  ['status 401', respondWith(401)],
  ['a captive portal', respondWith(200, '<html></html>')],
  [
    'status 502 after the commit',
    (forward, request) => forward().then(() => respondWith(502)(forward, request)),
  ],
];

export const editRandomRow: Step = (simulation, device) =>
  sampleStep(simulation.random, EDIT_STEPS)(simulation, device);

/** Selects the route for a fault, and queues a photo when it is the upload. */
async function prepareFaultyRoute(simulation: Simulation, device: Device): Promise<string> {
  if (simulation.random.sampleBoolean(0.6)) return 'POST /sync';
  await addRandomPhoto(simulation, device);
  return 'PUT /photos';
}

const syncWithoutFault: Step = (simulation, device) => {
  logStep(simulation, device, 'sync');
  return device.sync();
};

const syncWithNetworkFault: Step = async (simulation, device) => {
  const route = await prepareFaultyRoute(simulation, device);
  const [description, interceptor] = sampleItem(simulation.random, NETWORK_FAULTS);
  logStep(simulation, device, `sync with ${description} on ${route}`);
  return device.syncWithInterceptor(route, interceptor);
};

/** Both edits make the same random choices, so the second usually changes a row of the request. */
const syncWithEditInFlight: Step = async (simulation, device) => {
  const { random, devices } = simulation;
  const seed = random.getInteger(2 ** 31);
  const applyEdit = () => editRandomRow({ ...simulation, random: createRandom(seed) }, device);
  await applyEdit();
  if (random.sampleBoolean(0.5)) {
    // The response to the retry then contains the first edit, which must not replace the second.
    logStep(simulation, device, 'sync with a lost response');
    await device.syncWithInterceptor('POST /sync', dropResponse);
  }
  logStep(simulation, device, 'send a sync request');
  await device.syncWithOperationInFlight(async () => {
    await applyEdit();
    const otherDevice = sampleItem(
      random,
      devices.filter((candidate) => candidate !== device),
    );
    if (random.sampleBoolean(0.5)) await syncWithoutFault(simulation, otherDevice);
    logStep(simulation, device, 'receive the sync response');
  });
};

const syncWithCommitFailure: Step = async (simulation, device) => {
  logStep(simulation, device, 'sync, and fail to commit the response');
  const { sqlite } = device.services;
  await device.syncWithOperationInFlight(async () => {
    sqlite.writeError = INJECTED_COMMIT_ERROR;
  });
  sqlite.writeError = null;
};

const signOutDuringSync: Step = async (simulation, device) => {
  logStep(simulation, device, 'sync, and sign out before the response');
  await device.syncWithOperationInFlight(() => device.runtime.account.signOut());
  if (device.runtime.settingsStore.getState().mode === 'cloud') return;
  await editRandomRow(simulation, device);
  logStep(simulation, device, 'sign in');
  await device.signIn(simulation.email);
};

/** The request never settles, so the previous runtime stops there as a killed process does. */
const restartDuringSync: Step = async (simulation, device) => {
  const route = await prepareFaultyRoute(simulation, device);
  logStep(simulation, device, `sync, and restart before the response to ${route}`);
  const { network } = device.services;
  await new Promise((resolve, reject) => {
    network.intercept(route, (forward) => new Promise(() => void forward().then(resolve, reject)));
    device.sync().then(resolve, reject);
  });
  network.clearInterceptors();
  await device.restart();
};

const syncWithDelayedRequest: Step = (simulation, device) => {
  logStep(simulation, device, 'sync with a request that is delayed past its timeout');
  return device.syncWithInterceptor('POST /sync', (forward, request) => {
    // Closing the session cannot recall a request that is already on the network.
    simulation.delayedRequests.push(() =>
      device.services.network.server({ ...request, signal: undefined }),
    );
    return dropRequest(forward, request);
  });
};

export async function deliverDelayedRequests({ delayedRequests, log }: Simulation): Promise<void> {
  for (const deliver of delayedRequests.splice(0)) {
    log.push('server: receive a delayed request');
    await deliver();
  }
}

const changeConnectivity: Step = async (simulation, device) => {
  const isOnline = simulation.random.sampleBoolean(0.5);
  logStep(simulation, device, isOnline ? 'go online' : 'go offline');
  device.services.network.setOnline(isOnline);
};

export const changeClock: Step = async (simulation, device) => {
  const dayCount = sampleItem(simulation.random, [-1, 0, 0, 1]);
  logStep(simulation, device, `set the clock skew to ${dayCount} days`);
  device.clockSkewMs = dayCount * DAY_MS;
};

export const SIMULATION_STEPS: WeightedSteps = [
  [58, editRandomRow],
  [16, syncWithoutFault],
  [7, syncWithNetworkFault],
  [5, syncWithEditInFlight],
  [1, syncWithCommitFailure],
  [1, signOutDuringSync],
  [3, restartDuringSync],
  [1, syncWithDelayedRequest],
  [2, deliverDelayedRequests],
  [4, changeConnectivity],
  [2, changeClock],
];
