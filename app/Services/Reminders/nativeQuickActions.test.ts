import { getAppIcon } from '@bsky.app/expo-dynamic-app-icon';
import { addListener, setItems } from 'expo-quick-actions';
import { Platform } from 'react-native';

import { createNativeQuickActions } from './nativeQuickActions';

jest.mock('@bsky.app/expo-dynamic-app-icon', () => ({ getAppIcon: jest.fn(() => 'DEFAULT') }));
jest.mock('expo-quick-actions', () => ({
  initial: { id: 'newEvent', title: 'New event' },
  addListener: jest.fn(() => ({ remove: jest.fn() })),
  setItems: jest.fn(),
}));

const titles = { newRoutine: 'Nueva rutina', newEvent: 'Nuevo evento' };
const getPublishedItems = () => jest.mocked(setItems).mock.lastCall?.[0];

it('publishes both actions with their titles', async () => {
  await createNativeQuickActions().setTitles(titles);

  expect(getPublishedItems()).toMatchObject([
    { id: 'newRoutine', title: 'Nueva rutina' },
    { id: 'newEvent', title: 'Nuevo evento' },
  ]);
});

it('publishes the actions under an alternate icon only on iOS', async () => {
  jest.mocked(getAppIcon).mockReturnValueOnce('navy');

  await createNativeQuickActions().setTitles(titles);

  expect(getPublishedItems()).toHaveLength(Platform.OS === 'ios' ? 2 : 0);
});

it('forwards the launch action once, then each known action', () => {
  const quickActions = createNativeQuickActions();
  const listener = jest.fn();
  quickActions.subscribe(listener)();
  quickActions.subscribe(listener);

  const nativeListener = jest.mocked(addListener).mock.lastCall?.[0];
  nativeListener?.({ id: 'unknown', title: '' });
  nativeListener?.({ id: 'newRoutine', title: '' });

  expect(listener.mock.calls).toEqual([['newEvent'], ['newRoutine']]);
});
