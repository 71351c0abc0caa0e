import { createTestCredential, DEFAULT_TEST_EMAIL } from '@Dev/testLogin';
import type { AccountServices, GoogleSignIn, Tokens } from '@Services/Auth/accountServices';

import { FakeNetwork } from './FakeNetwork';
import { InMemoryApiServer } from './InMemoryApiServer';

function createFakeTokenStorage() {
  let storedTokens: Tokens | null = null;
  return {
    read: jest.fn(async () => storedTokens),
    write: jest.fn(async (tokens: Tokens) => {
      storedTokens = tokens;
    }),
    clear: jest.fn(async () => {
      storedTokens = null;
    }),
  };
}

/** The device has a server of its own until `network.server` is set to a shared one. */
export function createFakeAccountServices() {
  const network = new FakeNetwork(new InMemoryApiServer().adapter);
  const requestCredential: GoogleSignIn['requestCredential'] = async () =>
    createTestCredential(DEFAULT_TEST_EMAIL);
  return {
    apiConfig: { adapter: network.adapter } as AccountServices['apiConfig'],
    googleSignIn: { requestCredential: jest.fn(requestCredential) },
    tokenStorage: createFakeTokenStorage(),
    network,
  } satisfies AccountServices;
}
