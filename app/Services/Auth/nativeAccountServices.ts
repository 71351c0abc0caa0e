import type { AccountServices } from './accountServices';
import { createNativeGoogleSignIn } from './nativeGoogleSignIn';
import { createNativeNetwork } from './nativeNetwork';
import { nativeTokenStorage } from './nativeTokenStorage';

export function createNativeAccountServices(): AccountServices {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.trim().replace(/\/+$/, '');
  const clientId = process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID?.trim();
  return {
    apiConfig: apiUrl ? { baseURL: apiUrl } : null,
    googleSignIn: apiUrl && clientId ? createNativeGoogleSignIn(apiUrl, clientId) : null,
    tokenStorage: nativeTokenStorage,
    network: createNativeNetwork(),
  };
}
