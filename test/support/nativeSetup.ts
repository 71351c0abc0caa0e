import 'react-native-gesture-handler/jestSetup';

import { notifyManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', (): unknown =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no native views, and so no node handles.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// react-native-draggable-flatlist uses the deprecated InteractionManager.
const logWarning = console.warn;
console.warn = (message: unknown, ...details: unknown[]) => {
  if (typeof message === 'string' && message.startsWith('InteractionManager has been')) return;
  logWarning(message, ...details);
};

configure({ asyncUtilTimeout: 15_000 });
notifyManager.setScheduler(queueMicrotask);

// Database reads, timers and animations update the app between a test's steps. Flow tests wait for
// results with `findBy` and `waitFor`, so React's warning about updates outside `act` does not apply.
const logError = console.error;
console.error = (message: unknown, ...details: unknown[]) => {
  if (typeof message === 'string' && message.includes('not wrapped in act')) return;
  logError(message, ...details);
};
