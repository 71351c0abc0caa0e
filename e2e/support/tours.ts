import type en from '@Locales/en.json';
import type { Page } from '@playwright/test';

import { clickButton, clickFirstButton, selectRadio } from './editors';

interface Tour {
  /** Shows Today with the `demo` seed. */
  page: Page;
  /** The strings of the app's language. */
  text: typeof en;
  /** Called on each screen, sheet and dialog. */
  inspectScreen: (name: string) => Promise<unknown>;
}

/** Clicks the topmost button whose name contains `name`. */
function clickLastButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

/** Android Back. */
function closeOverlay(page: Page): Promise<void> {
  return page.keyboard.press('Escape');
}

async function visitToday({ page, text, inspectScreen }: Tour): Promise<void> {
  await page.getByRole('checkbox').first().waitFor();
  await inspectScreen('today');
  await page.getByRole('checkbox', { name: /^Stretch/ }).click();
  await inspectScreen('undo-dialog');
  await clickButton(page, text.undo.keep);
  await page.getByRole('checkbox', { name: /^Read/ }).click();
  await page.getByRole('textbox').waitFor();
  await inspectScreen('note-sheet');
  await clickButton(page, text.note.skip);
  await clickButton(page, text.tabs.add);
  await inspectScreen('create-sheet');
  await closeOverlay(page);
  await page.getByRole('tab', { name: text.tabs.insights }).click();
  await page.getByText(text.insights.load.title).waitFor();
  await inspectScreen('insights');
}

async function visitCalendar({ page, text, inspectScreen }: Tour): Promise<void> {
  await page.getByRole('tab', { name: text.tabs.calendar }).click();
  await inspectScreen('calendar');
  await clickFirstButton(page, /2027/);
  await inspectScreen('month-picker');
  await closeOverlay(page);
  await selectRadio(page, text.journal.title);
  await page.getByTestId('photo').first().locator('img').waitFor();
  await inspectScreen('journal');
  await page.getByTestId('photo').first().click();
  await inspectScreen('photo-viewer');
  await clickButton(page, text.common.close);
  await clickFirstButton(page, /hips felt looser/);
  await page.getByRole('button', { name: text.day.next }).waitFor();
  await inspectScreen('day-detail');
  await clickButton(page, text.day.previous);
  await clickFirstButton(page, /^Strength/);
  await inspectScreen('status-sheet');
  await selectRadio(page, text.common.status.missed);
  await page.getByText(text.missedDay.resolutionTitle).waitFor();
  await inspectScreen('resolution-sheet');
  await clickLastButton(page, text.missedDay.move);
  await inspectScreen('move-sheet');
  await closeOverlay(page);
  await clickFirstButton(page, /^Stretch.*, /);
  await clickLastButton(page, text.day.openHistory);
  await page.getByText(text.routineDetail.seeAll).waitFor();
  await inspectScreen('routine-detail');
}

async function visitEditors({ page, text, inspectScreen }: Tour): Promise<void> {
  await clickButton(page, text.common.routinesAndEvents);
  await inspectScreen('routines');
  await clickFirstButton(page, /^Strength/);
  await inspectScreen('routine-editor');
  await clickButton(page, text.routineEditor.chooseIcon);
  await inspectScreen('icon-sheet');
  await closeOverlay(page);
  await clickButton(page, text.routineEditor.delete);
  await inspectScreen('delete-dialog');
  await clickButton(page, text.common.cancel);
  await clickButton(page, text.common.close);
  await clickLastButton(page, text.categories.title);
  await inspectScreen('categories');
  await clickFirstButton(page, /^Morning/);
  await inspectScreen('category-sheet');
  await closeOverlay(page);
  await clickButton(page, text.common.back);
  await selectRadio(page, text.routinesAndEvents.events);
  await inspectScreen('events');
  await clickFirstButton(page, /^Dentist/);
  await inspectScreen('event-editor');
}

async function visitSettings({ page, text, inspectScreen }: Tour): Promise<void> {
  const { account, settings } = text;
  await page.getByRole('tab', { name: text.tabs.settings }).click();
  await inspectScreen('settings');
  for (const [name, rowTitle] of [
    ['language-sheet', settings.language],
    ['delete-data-sheet', account.deleteData.action],
  ] as const) {
    await clickLastButton(page, rowTitle);
    await inspectScreen(name);
    await closeOverlay(page);
  }
  for (const [name, rowTitle] of [
    ['account', account.signIn.cardTitle],
    ['backup', settings.backup],
    ['restore', settings.restore],
  ] as const) {
    await clickLastButton(page, rowTitle);
    await inspectScreen(name);
    await clickButton(page, text.common.back);
  }
  await clickLastButton(page, settings.about);
  await inspectScreen('about');
  await clickLastButton(page, text.about.licenses);
  await inspectScreen('licenses');
}

/** Together they open every screen and the main sheets, in any language. */
export const TOURS = {
  today: visitToday,
  calendar: visitCalendar,
  editors: visitEditors,
  settings: visitSettings,
};
