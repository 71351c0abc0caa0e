import type { AccountServices, GoogleSignIn } from '@Services/Auth/accountServices';
import { createNativeAccountServices } from '@Services/Auth/nativeAccountServices';
import Constants from 'expo-constants';
import { Alert } from 'react-native';

import { createTestCredential, DEFAULT_TEST_EMAIL, DEV_SERVER_PORT } from '../testLogin';

/** The dev server runs on the machine that serves the bundle. */
function getDevServerUrl(): string {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${host}:${DEV_SERVER_PORT}`;
}

/** Offers the test login, and Google too where it is configured. */
function addTestLogin(googleSignIn: GoogleSignIn | null): GoogleSignIn {
  return {
    requestCredential: () =>
      new Promise((resolve) => {
        Alert.alert('Development sign-in', undefined, [
          { text: 'Cancel', style: 'cancel', onPress: () => resolve(null) },
          ...(googleSignIn
            ? [{ text: 'Google', onPress: () => resolve(googleSignIn.requestCredential()) }]
            : []),
          {
            text: DEFAULT_TEST_EMAIL,
            onPress: () => resolve(createTestCredential(DEFAULT_TEST_EMAIL)),
          },
        ]);
      }),
  };
}

export function createPhoneAccountServices(): AccountServices {
  const services = createNativeAccountServices();
  return {
    ...services,
    apiConfig: services.apiConfig ?? { baseURL: getDevServerUrl() },
    googleSignIn: addTestLogin(services.googleSignIn),
  };
}
