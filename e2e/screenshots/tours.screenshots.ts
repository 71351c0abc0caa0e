import en from '@Locales/en.json';
import es from '@Locales/es.json';
import ja from '@Locales/ja.json';

import { captureScreenshot, openApp, test } from '../support/preview';
import { TOURS } from '../support/tours';

/** `en-US` gives 12-hour times. */
const VARIANTS = [
  { language: 'en', text: en, appearance: 'light', locale: 'en-GB', width: 390, height: 844 },
  { language: 'es', text: es, appearance: 'light', locale: 'en-US', width: 320, height: 640 },
  { language: 'ja', text: ja, appearance: 'dark', locale: 'en-US', width: 430, height: 932 },
];

for (const { language, text, appearance, locale, width, height } of VARIANTS) {
  test.describe(`${language}, ${appearance}, ${width} wide`, () => {
    test.use({ locale, viewport: { width, height } });

    for (const [tourName, runTour] of Object.entries(TOURS)) {
      test(tourName, async ({ page }) => {
        const inspectScreen = (name: string) => captureScreenshot(page, `${language}/${name}`);
        await openApp(page, { seed: 'demo', language, appearance });
        await runTour({ page, text, inspectScreen });
      });
    }
  });
}
