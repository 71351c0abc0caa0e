import { getCalendars, getLocales } from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, AppState, type AppStateStatus } from 'react-native';

import { createNativeDeviceServices } from './nativeDeviceServices';

jest.mock('@bsky.app/expo-dynamic-app-icon', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(() => Promise.resolve()) }));

const services = createNativeDeviceServices();

function setCalendar(calendar: { timeZone?: string; uses24hourClock?: boolean | null }) {
  jest.mocked(getCalendars).mockReturnValue([calendar] as never);
}

it('opens the database file that installed releases have written', async () => {
  await services.openSqlite();

  expect(openDatabaseAsync).toHaveBeenCalledWith('taproot.db');
});

it('lists the language codes in order, without a locale that has none', () => {
  const locales = ['ko', null, 'en'].map((languageCode) => ({ languageCode }));
  jest.mocked(getLocales).mockReturnValue(locales as never);

  expect(services.getLanguageCodes()).toEqual(['ko', 'en']);
});

it('reads the time zone from the system on each call', () => {
  setCalendar({ timeZone: 'Asia/Seoul' });
  expect(services.clock.getTimeZone()).toBe('Asia/Seoul');

  setCalendar({ timeZone: 'Europe/Madrid' });
  expect(services.clock.getTimeZone()).toBe('Europe/Madrid');
});

it.each([
  [false, false],
  [null, true],
])('maps a uses24hourClock of %s to %s', (uses24hourClock, expected) => {
  setCalendar({ uses24hourClock });

  expect(services.clock.uses24HourClock()).toBe(expected);
});

it('reports foreground and background, and ignores the inactive state of iOS', () => {
  const listener = jest.fn();
  services.lifecycle.subscribe(listener);
  const emitState = jest.mocked(AppState).addEventListener.mock.lastCall?.[1];
  const states: AppStateStatus[] = ['inactive', 'background', 'active'];

  states.forEach((state) => emitState?.(state));

  expect(listener.mock.calls).toEqual([['background'], ['foreground']]);
});

it.each([
  ['dark', 'dark'],
  [null, 'unspecified'],
] as const)('applies the color scheme %s as %s', (colorScheme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  services.systemAppearance.apply({ colorScheme, backgroundColor: 'black' });

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
  expect(setBackgroundColorAsync).toHaveBeenLastCalledWith('black');
});
