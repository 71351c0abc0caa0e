import { AuthRequest, Prompt, ResponseType } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { GoogleSignIn } from './accountServices';

const GOOGLE_DISCOVERY = { authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth' };
/** The server's callback redirects to this fixed URL. */
const APP_RETURN_URL = 'taproot://auth';

/**
 * Google does not allow a custom-scheme redirect on Android, so it posts the ID token to the server,
 * which relays it to the app. The token's nonce is the hash of a secret that only this call knows,
 * so another app that intercepts the return URL cannot use the token.
 */
export function createNativeGoogleSignIn(apiUrl: string, clientId: string): GoogleSignIn {
  return {
    async requestCredential() {
      const nonceSecret = `${randomUUID()}${randomUUID()}`;
      const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonceSecret);
      const authorizationRequest = new AuthRequest({
        clientId,
        redirectUri: `${apiUrl}/auth/google/callback`,
        responseType: ResponseType.IdToken,
        scopes: ['openid', 'email'],
        prompt: Prompt.SelectAccount,
        usePKCE: false,
        extraParams: { nonce, response_mode: 'form_post' },
      });
      const url = await authorizationRequest.makeAuthUrlAsync(GOOGLE_DISCOVERY);

      // `promptAsync` waits for its request's `redirectUri`, which must be the app's URL.
      const { state } = authorizationRequest;
      const returnRequest = new AuthRequest({ clientId, redirectUri: APP_RETURN_URL, state });
      const result = await returnRequest.promptAsync(GOOGLE_DISCOVERY, { url });

      if (result.type !== 'success' && result.type !== 'error') return null;
      if (result.error?.code === 'access_denied') return null;
      const idToken = result.params.id_token;
      if (result.type === 'error' || !idToken) {
        throw new Error(`Google sign-in failed with ${result.error?.code ?? 'no id_token'}`);
      }
      return { idToken, nonceSecret };
    },
  };
}
