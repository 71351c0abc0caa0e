import { DEFAULT_THEME_NAME } from '@Types/settings';
import { type Action, addListener, initial, setItems } from 'expo-quick-actions';
import { Platform } from 'react-native';

import { nativeAppIcon } from '../Device/nativeAppIcon';
import { QUICK_ACTION_IDS, type QuickActions } from './reminderServices';

/** The Android resources come from the expo-quick-actions plugin in app.config.ts. */
const ICONS =
  Platform.OS === 'ios'
    ? { newRoutine: 'symbol:repeat', newEvent: 'symbol:calendar.badge.plus' }
    : { newRoutine: 'shortcut_routine', newEvent: 'shortcut_event' };

/** On Android a shortcut starts MainActivity, which is disabled while an alternate icon is set. */
function canShortcutsLaunchApp(): boolean {
  return Platform.OS !== 'android' || nativeAppIcon.hasIcon(DEFAULT_THEME_NAME);
}

export function createNativeQuickActions(): QuickActions {
  let launchAction = initial;
  return {
    async setTitles(titles) {
      const ids = canShortcutsLaunchApp() ? QUICK_ACTION_IDS : [];
      await setItems(ids.map((id) => ({ id, title: titles[id], icon: ICONS[id] })));
    },

    subscribe(listener) {
      function forwardAction(action: Action | undefined) {
        const id = QUICK_ACTION_IDS.find((knownId) => knownId === action?.id);
        if (id) listener(id);
      }
      const subscription = addListener(forwardAction);
      forwardAction(launchAction);
      launchAction = undefined;
      return () => subscription.remove();
    },
  };
}
