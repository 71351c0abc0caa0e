import * as SecureStore from 'expo-secure-store';

import type { Tokens, TokenStorage } from './accountServices';

const STORAGE_KEY = 'tokens';
/** Readable by a sync that runs while the phone is locked, and never restored to another phone. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeTokenStorage: TokenStorage = {
  async read() {
    const json = await SecureStore.getItemAsync(STORAGE_KEY, OPTIONS);
    return json === null ? null : (JSON.parse(json) as Tokens);
  },
  write: (tokens) => SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(tokens), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
};
