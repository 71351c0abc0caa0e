import { readFileSync } from 'node:fs';

import { strToU8, zipSync } from 'fflate';

import en from '../../app/Locales/en.json';
import es from '../../app/Locales/es.json';
import ja from '../../app/Locales/ja.json';
import { openSettingsRow, pickFile } from '../support/backup';
import { captureScreenshot, openApp, test } from '../support/preview';

const BACKUP_FILE = {
  name: 'taproot-backup-2027-03-03.zip',
  bytes: readFileSync('test/fixtures/backup-v1.zip'),
};

const VARIANTS = [
  { language: 'en', text: en, width: 390, appearance: 'light' },
  { language: 'es', text: es, width: 320, appearance: 'light' },
  { language: 'ja', text: ja, width: 390, appearance: 'dark' },
];

function createLoopFile(dates: string[]) {
  const checkmarks = strToU8(dates.map((date) => `${date},2`).join('\n'));
  const habits = 'Position,Name,NumRepetitions,Interval\n1,Meditate,1,1\n2,Swim,2,7';
  const bytes = zipSync({
    'Habits.csv': strToU8(habits),
    '001 Meditate/Checkmarks.csv': checkmarks,
    '002 Swim/Checkmarks.csv': checkmarks,
  });
  return { name: 'Loop Habits CSV 2027-03-18.zip', bytes };
}

for (const { language, text, width, appearance } of VARIANTS) {
  test.describe(language, () => {
    test.use({ viewport: { width, height: width === 320 ? 640 : 844 } });

    test('back up', async ({ page }) => {
      await openApp(page, { seed: 'demo', language, appearance });
      await openSettingsRow(page, text.backup.title);
      await page.getByRole('button', { name: text.backup.create }).click();
      await page.getByText(text.backup.ready.zip.title).waitFor();
      await captureScreenshot(page, `backup-ready-${language}`);
    });

    test('restore and import', async ({ page }) => {
      const { restore } = text;
      await openApp(page, { language, appearance });
      await openSettingsRow(page, restore.title);
      await pickFile(page, restore.choose, createLoopFile(['01/02/2027']));
      await captureScreenshot(page, `restore-refused-${language}`);
      await pickFile(page, restore.chooseAnother, createLoopFile(['2027-03-09', '2027-03-13']));
      await captureScreenshot(page, `restore-loop-${language}`);
      await pickFile(page, restore.chooseAnother, BACKUP_FILE);
      await captureScreenshot(page, `restore-preview-${language}`);
      await page.getByRole('button', { name: restore.backup.confirm, exact: true }).click();
      await captureScreenshot(page, `restore-done-${language}`);
    });
  });
}
