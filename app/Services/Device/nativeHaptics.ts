import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from './deviceServices';

const IOS_FEEDBACK = {
  completion: () => notificationAsync(NotificationFeedbackType.Success),
  selection: () => selectionAsync(),
  dragStart: () => impactAsync(ImpactFeedbackStyle.Medium),
};

/** `Confirm` needs API level 30; the other constants exist on every supported version. */
function getAndroidFeedback() {
  const hasConfirm = Number(Platform.Version) >= 30;
  return {
    completion: hasConfirm ? AndroidHaptics.Confirm : AndroidHaptics.Virtual_Key,
    selection: AndroidHaptics.Clock_Tick,
    dragStart: AndroidHaptics.Long_Press,
  };
}

export const nativeHaptics: Haptics = {
  play(feedback) {
    const playback =
      Platform.OS === 'android'
        ? performAndroidHapticsAsync(getAndroidFeedback()[feedback])
        : IOS_FEEDBACK[feedback]();
    playback.catch(console.error);
  },
};
