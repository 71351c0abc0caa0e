import { useIsLaunchSyncPending } from '@Hooks/useIsLaunchSyncPending';
import { doubleTap } from '@Test/support/doubleTap';
import { createDailyOccurrences, createOccurrence, createRoutine } from '@Test/support/factories';
import { pressControl, relaunchApp, renderApp, resumeApp } from '@Test/support/renderApp';
import { insertRows, readRows, type TestRuntime } from '@Test/support/testRuntime';
import { setTimeZone } from '@Test/support/timeZone';
import { act, screen, waitFor } from '@testing-library/react-native';

import { simulateFullDisk } from '../support/faults';

jest.mock('@Hooks/useIsLaunchSyncPending');

const QUESTION = 'How did Stretch go?';
const NOW = '2027-03-10T08:00';
const sinceYesterday = createRoutine({ createdAt: '2027-03-09' });

beforeEach(() => {
  jest.mocked(useIsLaunchSyncPending).mockReturnValue(false);
});

async function listPromptedDates(runtime: TestRuntime): Promise<string[]> {
  const rows = await readRows(runtime, 'occurrences');
  return rows.flatMap(({ date, promptedAt }) => (promptedAt === null ? [] : date)).sort();
}

/** Waits until Today has loaded, also behind an overlay, and asserts that nothing was asked. */
async function expectNoCard(): Promise<void> {
  await screen.findAllByRole('checkbox', { includeHiddenElements: true });
  expect(screen.queryByText(QUESTION, { includeHiddenElements: true })).not.toBeOnTheScreen();
}

it('acceptance check 5: a day moved to tomorrow is a makeup and is not asked again', async () => {
  const firstLaunch = await renderApp({ now: NOW, routines: [sinceYesterday] });
  expect(await screen.findByText(QUESTION)).toBeOnTheScreen();

  await pressControl('Missed it');
  await pressControl(/^Move once/);
  await screen.findByRole('button', { name: 'Tomorrow', disabled: false });
  await pressControl('Tomorrow');
  await screen.findByText('Makeup added for Thu, Mar 11');
  const secondLaunch = await relaunchApp(firstLaunch);
  await expectNoCard();
  await resumeApp(secondLaunch, '2027-03-11T08:00');

  expect(await screen.findByText('Makeup for Tue, Mar 9')).toBeOnTheScreen();
  const [regularRow, makeupRow] = screen.getAllByRole('checkbox');
  expect(regularRow).toHaveAccessibleName('Stretch');
  expect(makeupRow).toHaveAccessibleName('Stretch, makeup for Tue, Mar 9');
});

it('acceptance check 6: resting yesterday keeps a 3-day streak, and today makes it 4', async () => {
  const routine = createRoutine();
  await renderApp({
    now: '2027-03-05T08:00',
    routines: [routine],
    occurrences: createDailyOccurrences(routine, '2027-03-01', '2027-03-03'),
    settings: { isNoteSheetEnabled: false },
  });
  expect(await screen.findByText(/keeps your 3-day streak/)).toBeOnTheScreen();

  await pressControl('Rested');
  await pressControl('Stretch', 'checkbox');

  expect(await screen.findByRole('button', { name: /^Stretch, .*streak 4$/ })).toBeOnTheScreen();
});

it('asks about one occurrence at a time, and marks only the visible one as prompted', async () => {
  const routines = [createRoutine({ createdAt: '2027-03-07' })];
  const runtime = await renderApp({ now: NOW, routines });
  await screen.findByText('Yesterday, Mar 9 · 1 of 3');
  await waitFor(async () => expect(await listPromptedDates(runtime)).toEqual(['2027-03-09']));
  expect(screen.queryByText(/Rested on all/)).not.toBeOnTheScreen();

  await pressControl('Did it');

  expect(await screen.findByText('Mon, Mar 8 · 2 of 3')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await listPromptedDates(runtime)).toEqual(['2027-03-08', '2027-03-09']),
  );
});

it('offers "Rested on all" with more than three waiting', async () => {
  const routines = [createRoutine({ createdAt: '2027-03-06' })];
  const runtime = await renderApp({ now: NOW, routines });

  await pressControl('Rested on all 4');

  await screen.findByText('A fresh start');
  const rows = await readRows(runtime, 'occurrences');
  expect(rows.map(({ status }) => status)).toEqual(Array(4).fill('rested'));
});

it('leaves a dismissed occurrence unsettled and does not ask again', async () => {
  const runtime = await renderApp({ now: NOW, routines: [sinceYesterday] });

  await pressControl('Leave this day blank');
  await relaunchApp(runtime);

  await expectNoCard();
  expect(await readRows(runtime, 'occurrences')).toMatchObject([{ status: 'unsettled' }]);
});

it('keeps missed without a resolution when the choices are closed', async () => {
  const runtime = await renderApp({ now: NOW, routines: [sinceYesterday] });

  await pressControl('Missed it');
  await pressControl('Close');

  await screen.findByText('A fresh start');
  expect(await readRows(runtime, 'occurrences')).toMatchObject([
    { status: 'missed', resolution: null },
  ]);
});

it('picks no date with the second tap of a double tap on "Move once"', async () => {
  const runtime = await renderApp({ now: NOW, routines: [sinceYesterday] });
  await pressControl('Missed it');

  await doubleTap(/^Move once/, 'Tomorrow');

  expect(await readRows(runtime, 'occurrences')).toMatchObject([{ status: 'missed' }]);
});

it('returns to the choices when midnight makes the day too old to move', async () => {
  const wednesdays = createRoutine({ repeatType: 'weekdays', weekdays: [3] });
  const runtime = await renderApp({ now: '2027-03-10T23:59', routines: [wednesdays] });
  await pressControl('Calendar', 'tab');
  await pressControl(/March 3,/, 'radio');
  await pressControl('Stretch, No entry');
  await pressControl('Missed', 'radio');
  await pressControl(/^Move once/);

  await resumeApp(runtime, '2027-03-11T00:01');

  expect(await screen.findByRole('button', { name: /^Pick up next time/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Move once/ })).toBeNull();
});

it('asks nothing more about a routine that is turned off', async () => {
  const runtime = await renderApp({ now: NOW, routines: [createRoutine()] });

  await pressControl('Missed it');
  await pressControl(/^Turn off/);

  expect(await screen.findByText(/Your routines are turned off/)).toBeOnTheScreen();
  expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen();
  expect(await listPromptedDates(runtime)).toEqual(['2027-03-09']);
});

it('closes the card when an answer arrives from elsewhere', async () => {
  const runtime = await renderApp({ now: NOW, routines: [sinceYesterday] });
  await screen.findByText(QUESTION);

  await insertRows(runtime, { occurrences: [createOccurrence(sinceYesterday, '2027-03-09')] });

  expect(await screen.findByText('A fresh start')).toBeOnTheScreen();
});

it('keeps the card and shows an error when the answer cannot be saved', async () => {
  const { services } = await renderApp({ now: NOW, routines: [sinceYesterday] });
  await screen.findByText(QUESTION);
  simulateFullDisk(services);

  await pressControl('Did it');

  expect(await screen.findByText(/Couldn't save that/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Did it' })).toBeEnabled();
});

it('waits for the quote to be dismissed', async () => {
  const settings = { isQuoteEnabled: true };
  const runtime = await renderApp({ now: NOW, routines: [sinceYesterday], settings });
  await expectNoCard();
  expect(await listPromptedDates(runtime)).toEqual([]);

  await pressControl('Dismiss');

  expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
});

it('waits for the launch sync', async () => {
  jest.mocked(useIsLaunchSyncPending).mockReturnValue(true);

  const runtime = await renderApp({ now: NOW, routines: [sinceYesterday] });

  await expectNoCard();
  expect(await listPromptedDates(runtime)).toEqual([]);
});

it('waits until Today is focused', async () => {
  const runtime = await renderApp({ now: '2027-03-09T08:00', routines: [sinceYesterday] });
  await pressControl('Settings', 'tab');
  await resumeApp(runtime, NOW);
  await screen.findByText('Wednesday, March 10', { includeHiddenElements: true });
  expect(screen.queryByText(QUESTION, { includeHiddenElements: true })).not.toBeOnTheScreen();
  expect(await listPromptedDates(runtime)).toEqual([]);

  await pressControl('Today', 'tab');

  expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
});

it('does not prompt when midnight passes in the background', async () => {
  const runtime = await renderApp({ now: '2027-03-09T23:59:59.900', routines: [sinceYesterday] });
  await act(async () => runtime.services.lifecycle.emit('background'));

  runtime.services.clock.setNow('2027-03-10T00:00');

  await screen.findByRole('button', { name: 'Wednesday, March 10, 0 of 1 done' });
  await expectNoCard();
  expect(await listPromptedDates(runtime)).toEqual([]);
});

it.each([
  ['Europe/Berlin', '2027-03-29T00:30', '2027-03-28', 'Yesterday, Mar 28'],
  ['America/Los_Angeles', '2027-02-10T08:00', '2027-02-09', 'Yesterday, Feb 9'],
])('in %s at %s names the blank date %s', async (timeZone, now, createdAt, expectedLabel) => {
  setTimeZone(timeZone);

  await renderApp({ now, routines: [createRoutine({ createdAt })] });

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});
