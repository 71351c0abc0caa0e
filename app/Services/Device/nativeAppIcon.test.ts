import { getAppIcon, setAppIcon } from '@bsky.app/expo-dynamic-app-icon';

import { nativeAppIcon } from './nativeAppIcon';

jest.mock('@bsky.app/expo-dynamic-app-icon', () => ({
  getAppIcon: jest.fn(),
  setAppIcon: jest.fn(),
}));

async function setIconAndWait(theme: 'burgundy' | 'navy'): Promise<boolean> {
  const result = nativeAppIcon.setIcon(theme);
  await jest.runAllTimersAsync();
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(getAppIcon).mockReturnValue('DEFAULT');
  jest.mocked(setAppIcon).mockImplementation((name) => name ?? 'DEFAULT');
});

afterEach(() => jest.useRealTimers());

it('selects the primary icon for Burgundy', async () => {
  await setIconAndWait('burgundy');

  expect(setAppIcon).toHaveBeenLastCalledWith(null);
});

it('waits for a change that applies after a delay', async () => {
  setTimeout(() => jest.mocked(getAppIcon).mockReturnValue('navy'), 500);

  expect(await setIconAndWait('navy')).toBe(true);
});

it('reports a refusal when the icon does not change, as on iOS', async () => {
  expect(await setIconAndWait('navy')).toBe(false);
});

it('reports a refusal when the library returns false, as on Android', async () => {
  jest.mocked(setAppIcon).mockReturnValue(false);
  jest.mocked(getAppIcon).mockReturnValue('navy');

  expect(await setIconAndWait('navy')).toBe(false);
});
