import { useRuntime } from '@Contexts/RuntimeProvider';
import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import type { QuickActionId } from '@Services/Reminders/reminderServices';
import type { RootStackParamList } from '@Types/navigation';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

type RootNavigation = NavigationContainerRef<RootStackParamList>;

const QUICK_ACTION_SCREENS: Record<QuickActionId, keyof RootStackParamList> = {
  newRoutine: 'RoutineEditor',
  newEvent: 'EventEditor',
};

/** Pushes, because `navigate` would replace the parameters of an open editor and lose its input. */
function openScreen(navigation: RootNavigation, name: keyof RootStackParamList, params = {}) {
  const route = navigation.getCurrentRoute();
  const isShown =
    route?.name === name && JSON.stringify(route.params ?? {}) === JSON.stringify(params);
  if (!isShown) navigation.dispatch(StackActions.push(name, params));
}

/** Opens the destination of a tapped notification or a launcher quick action. */
export function useExternalNavigation(navigation: RootNavigation, isReady: boolean): void {
  const { t } = useTranslation();
  const { services, reminders } = useRuntime();
  const { quickActions, reportError } = services;
  const destination = useStore(reminders.store, (state) => state.destination);

  useEffect(() => {
    if (!isReady || !destination) return;
    reminders.store.setState({ destination: null });
    openScreen(navigation, destination.name, destination.params);
  }, [isReady, destination, navigation, reminders]);

  useEffect(() => {
    if (!isReady) return;
    return quickActions.subscribe((id) => openScreen(navigation, QUICK_ACTION_SCREENS[id]));
  }, [isReady, navigation, quickActions]);

  // Android needs an activity for this, so it cannot run with the background replan.
  useEffect(() => {
    quickActions
      .setTitles({
        newRoutine: t('reminders.quickActions.newRoutine'),
        newEvent: t('reminders.quickActions.newEvent'),
      })
      .catch(reportError);
  }, [t, quickActions, reportError]);
}
