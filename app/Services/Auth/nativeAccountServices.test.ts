import type * as NodeCrypto from 'node:crypto';
import { createHash } from 'node:crypto';

import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { createNativeAccountServices } from './nativeAccountServices';
import { createNativeGoogleSignIn } from './nativeGoogleSignIn';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual<object>('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual<typeof NodeCrypto>('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (algorithm: string, text: string) =>
      crypto.createHash(algorithm).update(text).digest('hex'),
  };
});
// The library's JavaScript is real. iOS reports no reachability, which is when netinfo would probe.
jest.mock('@react-native-community/netinfo/src/internal/nativeInterface', () => ({
  configure: jest.fn(),
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  eventEmitter: { addListener: () => ({ remove: jest.fn() }) },
}));

describe('Google sign-in', () => {
  const googleSignIn = createNativeGoogleSignIn('https://api.example.com', 'client-id');

  function returnWith(query: string) {
    jest.mocked(openAuthSessionAsync).mockImplementation(async (url) => {
      const state = new URL(url).searchParams.get('state') ?? '';
      return { type: 'success', url: `taproot://auth?state=${state}&${query}` };
    });
  }

  it("sends Google to the server's callback and waits for the app's URL", async () => {
    returnWith('id_token=token');

    const credential = await googleSignIn.requestCredential();

    const [url = '', returnUrl] = jest.mocked(openAuthSessionAsync).mock.lastCall ?? [];
    const nonce = createHash('sha256').update(credential?.nonceSecret ?? '');
    expect(credential?.idToken).toBe('token');
    expect(returnUrl).toBe('taproot://auth');
    expect(Object.fromEntries(new URL(url).searchParams)).toMatchObject({
      client_id: 'client-id',
      redirect_uri: 'https://api.example.com/auth/google/callback',
      response_type: 'id_token',
      response_mode: 'form_post',
      nonce: nonce.digest('hex'),
    });
  });

  it('resolves to null when the user closes the browser', async () => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL });

    expect(await googleSignIn.requestCredential()).toBeNull();
  });

  it('resolves to null when the user declines', async () => {
    returnWith('error=access_denied');

    expect(await googleSignIn.requestCredential()).toBeNull();
  });

  it("rejects another request's result", async () => {
    returnWith('state=other&id_token=token');

    await expect(googleSignIn.requestCredential()).rejects.toThrow('state_mismatch');
  });
});

it('has no sign-in without a server address and a client ID', () => {
  expect(createNativeAccountServices()).toMatchObject({ apiConfig: null, googleSignIn: null });
});

it('reports the connection without a reachability request', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected fetch'));

  const isOnline = await new Promise(createNativeAccountServices().network.subscribe);

  expect(isOnline).toBe(true);
  expect(fetchSpy).not.toHaveBeenCalled();
});

it('stores the tokens for this device only, readable after the first unlock', async () => {
  const { tokenStorage } = createNativeAccountServices();
  const tokens = { userId: 'user', accessToken: 'access', refreshToken: 'refresh' };

  await tokenStorage.write(tokens);
  const [, json = null, options] = jest.mocked(SecureStore.setItemAsync).mock.lastCall ?? [];
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue(json);

  expect(options?.keychainAccessible).toBe(SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY);
  expect(await tokenStorage.read()).toEqual(tokens);
});
