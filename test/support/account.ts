import { DEFAULT_TEST_EMAIL } from '@Dev/testLogin';
import type { Runtime } from '@Store/runtime';
import type { AxiosResponse } from 'axios';

import { createFakeServices, type FakeServices } from '../fakes/fakeServices';
import { InMemoryApiServer } from '../fakes/InMemoryApiServer';
import { createTestRuntime, type TestRuntime, type TestRuntimeOptions } from './testRuntime';

/** Signs in, merges any local data into the account, and resolves after the first sync. */
export async function signInAndSync({ account }: Runtime): Promise<void> {
  const result = await account.signIn();
  if (result.status === 'choiceRequired') await result.pending.merge();
  await account.syncNow();
}

/** A server with the default test account, and any number of devices that share its clock. */
export function createTestCloud(now = '2027-03-01T08:00') {
  const { clock } = createFakeServices(now);
  const server = new InMemoryApiServer(clock.getNow);

  function createServices(): FakeServices {
    const services = { ...createFakeServices(), clock };
    services.network.server = server.adapter;
    return services;
  }

  function createDevice(options: TestRuntimeOptions = {}): Promise<TestRuntime> {
    return createTestRuntime({ services: createServices(), ...options });
  }

  /** Signs in, merges the given rows and syncs. The triggers are not started. */
  async function createSignedInDevice(options?: TestRuntimeOptions): Promise<TestRuntime> {
    const device = await createDevice(options);
    await signInAndSync(device);
    return device;
  }

  const serverAccount = server.getAccount(DEFAULT_TEST_EMAIL);
  return { clock, server, serverAccount, createServices, createDevice, createSignedInDevice };
}

/** Runs `action` after the server has processed the next request and before its response arrives. */
export function runBeforeResponse(
  { services }: TestRuntime,
  route: string,
  action: () => Promise<unknown>,
): void {
  services.network.intercept(route, async (forward): Promise<AxiosResponse> => {
    const response = await forward();
    await action();
    return response;
  });
}

export async function syncInOrder(...devices: TestRuntime[]): Promise<void> {
  for (const { account } of devices) await account.syncNow();
}
