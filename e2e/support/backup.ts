import type { Page } from '@playwright/test';

export async function openSettingsRow(page: Page, name: string): Promise<void> {
  await page.getByRole('tab').last().click();
  await page.getByRole('button', { name }).click();
}

/** Taps a button that opens the file picker, and picks `file`. */
export async function pickFile(
  page: Page,
  buttonName: string,
  file: { name: string; bytes: Uint8Array },
): Promise<void> {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  const buffer = Buffer.from(file.bytes);
  await (await chooserPromise).setFiles({ name: file.name, mimeType: 'application/zip', buffer });
}
