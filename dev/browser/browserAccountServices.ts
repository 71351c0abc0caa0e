import type {
  AccountServices,
  Network,
  Tokens,
  TokenStorage,
} from '@Services/Auth/accountServices';

import { createTestCredential, DEFAULT_TEST_EMAIL, DEV_SERVER_PORT } from '../testLogin';
import { getPreviewOption } from './previewOptions';

/** Each seed has its own database, and so its own session. */
function createBrowserTokenStorage(): TokenStorage {
  const storageKey = `taproot-tokens/${getPreviewOption('seed') ?? ''}`;
  return {
    read: async () => JSON.parse(localStorage.getItem(storageKey) ?? 'null') as Tokens | null,
    write: async (tokens) => localStorage.setItem(storageKey, JSON.stringify(tokens)),
    clear: async () => localStorage.removeItem(storageKey),
  };
}

const browserNetwork: Network = {
  subscribe(listener) {
    const abortController = new AbortController();
    const notifyListener = () => listener(navigator.onLine);
    window.addEventListener('online', notifyListener, { signal: abortController.signal });
    window.addEventListener('offline', notifyListener, { signal: abortController.signal });
    notifyListener();
    return () => abortController.abort();
  },
};

/** `?api=` sets the server address, or `none`; `?account=` sets the test login's email. */
export function createBrowserAccountServices(): AccountServices {
  const baseURL =
    getPreviewOption('api') ??
    process.env.EXPO_PUBLIC_API_URL ??
    `http://127.0.0.1:${DEV_SERVER_PORT}`;
  const email = getPreviewOption('account') ?? DEFAULT_TEST_EMAIL;
  return {
    apiConfig: baseURL === 'none' ? null : { baseURL },
    googleSignIn: { requestCredential: async () => createTestCredential(email) },
    tokenStorage: createBrowserTokenStorage(),
    network: browserNetwork,
  };
}
