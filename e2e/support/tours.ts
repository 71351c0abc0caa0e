import type en from '@Locales/en.json';
import type { Page } from '@playwright/test';

import { clickButton, clickFirstButton, selectRadio } from './editors';

interface Tour {
  /** Shows Today with the `demo` seed. */
  page: Page;
  /** The strings of the app's language. */
  text: typeof en;
  /** Called on each screen, sheet and dialog. */
  inspect: (name: string) => Promise<unknown>;
}

/** Clicks the topmost button whose name contains `name`. */
function clickLastButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

/** Android Back. */
function closeOverlay(page: Page): Promise<void> {
  return page.keyboard.press('Escape');
}

async function visitToday({ page, text, inspect }: Tour): Promise<void> {
  await page.getByRole('checkbox').first().waitFor();
  await inspect('today');
  await page.getByRole('checkbox', { name: /^Stretch/ }).click();
  await inspect('undo-dialog');
  await clickButton(page, text.undo.keep);
  await page.getByRole('checkbox', { name: /^Read/ }).click();
  await page.getByRole('textbox').waitFor();
  await inspect('note-sheet');
  await clickButton(page, text.note.skip);
  await clickButton(page, text.tabs.add);
  await inspect('create-sheet');
  await closeOverlay(page);
  await page.getByRole('tab', { name: text.tabs.insights }).click();
  await page.getByText(text.insights.load.title).waitFor();
  await inspect('insights');
}

async function visitCalendar({ page, text, inspect }: Tour): Promise<void> {
  await page.getByRole('tab', { name: text.tabs.calendar }).click();
  await inspect('calendar');
  await clickFirstButton(page, /2027/);
  await inspect('month-picker');
  await closeOverlay(page);
  await selectRadio(page, text.journal.title);
  await page.getByTestId('photo').first().locator('img').waitFor();
  await inspect('journal');
  await page.getByTestId('photo').first().click();
  await inspect('photo-viewer');
  await clickButton(page, text.common.close);
  await clickFirstButton(page, /hips felt looser/);
  await page.getByRole('button', { name: text.day.next }).waitFor();
  await inspect('day-detail');
  await clickButton(page, text.day.previous);
  await clickFirstButton(page, /^Strength/);
  await inspect('status-sheet');
  await selectRadio(page, text.common.status.missed);
  await page.getByText(text.missedDay.resolutionTitle).waitFor();
  await inspect('resolution-sheet');
  await clickLastButton(page, text.missedDay.move);
  await inspect('move-sheet');
  await closeOverlay(page);
  await clickFirstButton(page, /^Stretch.*, /);
  await clickLastButton(page, text.day.openHistory);
  await page.getByText(text.routineDetail.seeAll).waitFor();
  await inspect('routine-detail');
}

async function visitEditors({ page, text, inspect }: Tour): Promise<void> {
  await clickButton(page, text.common.routinesAndEvents);
  await inspect('routines');
  await clickFirstButton(page, /^Strength/);
  await inspect('routine-editor');
  await clickButton(page, text.routineEditor.chooseIcon);
  await inspect('icon-sheet');
  await closeOverlay(page);
  await clickButton(page, text.routineEditor.delete);
  await inspect('delete-dialog');
  await clickButton(page, text.common.cancel);
  await clickButton(page, text.common.close);
  await clickLastButton(page, text.categories.title);
  await inspect('categories');
  await clickFirstButton(page, /^Morning/);
  await inspect('category-sheet');
  await closeOverlay(page);
  await clickButton(page, text.common.back);
  await selectRadio(page, text.routinesAndEvents.events);
  await inspect('events');
  await clickFirstButton(page, /^Dentist/);
  await inspect('event-editor');
}

async function visitSettings({ page, text, inspect }: Tour): Promise<void> {
  const { account, settings } = text;
  await page.getByRole('tab', { name: text.tabs.settings }).click();
  await inspect('settings');
  for (const [name, rowTitle] of [
    ['language-sheet', settings.language],
    ['delete-data-sheet', account.deleteData.action],
  ] as const) {
    await clickLastButton(page, rowTitle);
    await inspect(name);
    await closeOverlay(page);
  }
  for (const [name, rowTitle] of [
    ['account', account.signIn.cardTitle],
    ['backup', settings.backup],
    ['restore', settings.restore],
  ] as const) {
    await clickLastButton(page, rowTitle);
    await inspect(name);
    await clickButton(page, text.common.back);
  }
  await clickLastButton(page, settings.about);
  await inspect('about');
  await clickLastButton(page, text.about.licenses);
  await inspect('licenses');
}

/** Together they open every screen and the main sheets, in any language. */
export const TOURS = {
  today: visitToday,
  calendar: visitCalendar,
  editors: visitEditors,
  settings: visitSettings,
};
