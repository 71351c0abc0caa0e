import { createTheme } from '@Constants/theme';
import { selectDailyQuote } from '@Locales/dailyQuote';
import { createFakeServices } from '@Test/fakes/fakeServices';
import { pressControl, relaunchApp, renderApp, resumeApp } from '@Test/support/renderApp';
import { setTimeZone } from '@Test/support/timeZone';
import { screen, waitFor } from '@testing-library/react-native';

const NAVY_ACCENT = createTheme('navy', 'light').colors.accent;

function getQuoteText(language: 'en' | 'ja', date: string): string {
  return selectDailyQuote(language, date)?.text ?? '';
}

async function selectNavy(services = createFakeServices()) {
  const runtime = await renderApp({ services });
  await pressControl('Settings', 'tab');
  await pressControl('Navy', 'radio');
  return runtime;
}

describe('theme', () => {
  it('acceptance check 9: changes the colors and the app icon', async () => {
    const { services } = await selectNavy();

    await waitFor(() => expect(services.appIcon.setIcon).toHaveBeenCalledWith('navy'));
    expect(screen.getByRole('button', { name: 'Add' })).toHaveStyle({
      backgroundColor: NAVY_ACCENT,
    });
  });

  it('applies and explains when the platform refuses the icon', async () => {
    const services = createFakeServices();
    services.appIcon.setIcon.mockResolvedValue(false);

    await selectNavy(services);

    expect(await screen.findByText(/didn't allow the icon to change/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Navy' })).toBeChecked();
  });

  it('is saved before asking, where changing the icon closes the app', async () => {
    const services = createFakeServices();
    services.appIcon.closesAppOnChange = true;

    const { settingsStore } = await selectNavy(services);
    await pressControl('Keep this icon');

    expect(settingsStore.getState().theme).toBe('navy');
    expect(services.appIcon.setIcon).not.toHaveBeenCalled();
  });

  it('passes a dark appearance on to the system', async () => {
    const { services } = await renderApp();

    await pressControl('Settings', 'tab');
    await pressControl('Dark', 'radio');

    const backgroundColor = createTheme('burgundy', 'dark').colors.background;
    await waitFor(() =>
      expect(services.systemAppearance.apply).toHaveBeenLastCalledWith({
        colorScheme: 'dark',
        backgroundColor,
      }),
    );
  });
});

describe('language', () => {
  it('follows the device on the first launch', async () => {
    const services = createFakeServices();
    services.getLanguageCodes.mockReturnValue(['es']);

    await renderApp({ services });

    expect(screen.getByRole('tab', { name: 'Hoy' })).toBeOnTheScreen();
  });

  it('acceptance check 10: shows all tabs and the quote in Japanese', async () => {
    const runtime = await renderApp({
      settings: { isQuoteEnabled: true, lastQuoteDate: '2027-03-01' },
    });

    await pressControl('Settings', 'tab');
    await pressControl(/Language/);
    await pressControl('日本語', 'radio');
    for (const name of ['今日', 'カレンダー', '分析', '設定']) {
      expect(await screen.findByRole('tab', { name })).toBeOnTheScreen();
    }

    await relaunchApp(runtime, '2027-03-02T08:00');
    expect(await screen.findByText(getQuoteText('ja', '2027-03-02'))).toBeOnTheScreen();
  });
});

describe('launch quote', () => {
  it('appears once a day', async () => {
    const runtime = await renderApp({ settings: { isQuoteEnabled: true } });
    await pressControl('Dismiss');

    await relaunchApp(runtime, '2027-03-01T20:00');

    expect(screen.queryByText(getQuoteText('en', '2027-03-01'))).toBeNull();
  });

  it('waits for an open editor to close', async () => {
    const runtime = await renderApp({
      settings: { isQuoteEnabled: true, lastQuoteDate: '2027-03-01' },
    });
    await pressControl('Add');
    await pressControl('Routine');

    await resumeApp(runtime, '2027-03-02T08:00');
    expect(
      screen.queryByText(getQuoteText('en', '2027-03-02'), { includeHiddenElements: true }),
    ).toBeNull();

    await pressControl('Close');
    expect(await screen.findByText(getQuoteText('en', '2027-03-02'))).toBeOnTheScreen();
  });
});

it('reloads after a time-zone change, once no editor is open', async () => {
  const runtime = await renderApp();
  await pressControl('Add');
  await pressControl('Routine');

  setTimeZone('Asia/Singapore');
  await resumeApp(runtime);
  expect(runtime.services.lifecycle.reloadApp).not.toHaveBeenCalled();

  await pressControl('Close');
  await waitFor(() => expect(runtime.services.lifecycle.reloadApp).toHaveBeenCalled());
});
