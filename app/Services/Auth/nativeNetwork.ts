import NetInfo from '@react-native-community/netinfo';

import type { Network } from './accountServices';

export function createNativeNetwork(): Network {
  // By default netinfo polls a Google URL on iOS, and local mode must make no request.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
