import { APPEARANCES, LANGUAGES, THEME_NAMES } from '@Types/settings';

import { captureScreenshot, openApp, test } from '../support/preview';

const TAB_NAMES = ['today', 'calendar', 'insights', 'settings'];

const VARIANTS: Record<string, string>[] = [
  ...LANGUAGES.map((language) => ({ language })),
  ...THEME_NAMES.flatMap((theme) =>
    APPEARANCES.filter((appearance) => appearance !== 'system').map((appearance) => ({
      theme,
      appearance,
    })),
  ),
];

for (const variant of VARIANTS) {
  const variantName = Object.values(variant).join('-');

  test(`tabs in ${variantName}`, async ({ page }) => {
    await openApp(page, { seed: 'demo', ...variant });
    for (const [index, tabName] of TAB_NAMES.entries()) {
      await page.getByRole('tab').nth(index).click();
      await captureScreenshot(page, `tabs/${variantName}-${tabName}`);
    }
  });
}

test('settings details', async ({ page }) => {
  await openApp(page, { quote: 'show' });
  await captureScreenshot(page, 'settings-quote');
  await page.getByRole('button', { name: 'Dismiss' }).click();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'About Taproot' }).evaluate((row) => row.scrollIntoView());
  await captureScreenshot(page, 'settings-end');
});
