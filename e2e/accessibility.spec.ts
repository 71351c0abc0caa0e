import AxeBuilder from '@axe-core/playwright';
import en from '@Locales/en.json';
import type { Page } from '@playwright/test';

import { expect, openApp, test, waitForContent } from './support/preview';
import { TOURS } from './support/tours';

/** Runs the rules in `ruleIds`, or every rule without it. */
async function listViolations(page: Page, ruleIds?: string[]): Promise<string[]> {
  // The legacy mode opens no second page, and the app has no frames.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await (ruleIds ? axe.withRules(ruleIds) : axe).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Changes the system's color scheme, and waits for the app to render with it. */
async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))),
  );
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [tourName, runTour] of Object.entries(TOURS)) {
  test(`the ${tourName} tour has no axe violation in light or dark`, async ({ page }) => {
    async function inspectScreen(name: string) {
      await waitForContent(page);
      // Polling outlasts a transition, during which the colors are not final.
      await expect.poll(() => listViolations(page), `${name} in light`).toEqual([]);
      await setColorScheme(page, 'dark');
      await expect
        .poll(() => listViolations(page, ['color-contrast']), `${name} in dark`)
        .toEqual([]);
      await setColorScheme(page, 'light');
    }

    await openApp(page, { seed: 'demo' });
    await runTour({ page, text: en, inspectScreen });
  });
}
