import { readFile } from 'node:fs/promises';

import { openSettingsRow, pickFile } from './support/backup';
import { expect, openApp, test } from './support/preview';

test('a backup restores on a fresh install, and a second restore has nothing to add', async ({
  page,
}) => {
  await openApp(page, { seed: 'demo' });
  await openSettingsRow(page, 'Back up and export');
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Create backup' }).click();
  const download = await downloadPromise;
  const file = { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };

  await openApp(page);
  await openSettingsRow(page, 'Restore or import');
  await pickFile(page, 'Choose a file', file);
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await page.getByRole('button', { name: 'Go to Today' }).click();
  await expect(page.getByRole('checkbox', { name: 'Stretch' })).toBeVisible();

  await openSettingsRow(page, 'Restore or import');
  await pickFile(page, 'Choose a file', file);
  await expect(page.getByText('Nothing to add')).toBeVisible();
});
