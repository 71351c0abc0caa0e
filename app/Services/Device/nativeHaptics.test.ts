import { notificationAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { nativeHaptics } from './nativeHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  notificationAsync: jest.fn(() => Promise.resolve()),
  performAndroidHapticsAsync: jest.fn(() => Promise.resolve()),
}));

it("plays the platform's own feedback for a completion", () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);

  nativeHaptics.play('completion');

  const calls = [
    jest.mocked(notificationAsync).mock.calls,
    jest.mocked(performAndroidHapticsAsync).mock.calls,
  ];
  expect(calls).toEqual(Platform.OS === 'ios' ? [[['success']], []] : [[], [['confirm']]]);
});
