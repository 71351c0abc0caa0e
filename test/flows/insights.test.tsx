import { generateDemoSeed } from '@Dev/seeds/demoSeed';
import { doubleTap } from '@Test/support/doubleTap';
import { createOccurrence, createRoutine } from '@Test/support/factories';
import { createHistory } from '@Test/support/histories';
import { pressControl, relaunchApp, renderApp } from '@Test/support/renderApp';
import { insertRows, readRows } from '@Test/support/testRuntime';
import { act, screen } from '@testing-library/react-native';

async function openInsights(pattern: string, now: string) {
  const { routine, occurrences } = createHistory(pattern);
  const runtime = await renderApp({ now, routines: [routine], occurrences });
  await pressControl('Insights', 'tab');
  return runtime;
}

it('shows the empty state while no occurrence is settled', async () => {
  await openInsights('', '2027-03-01T08:00');
  expect(
    await screen.findByText('Complete routines for a week to see insights.'),
  ).toBeOnTheScreen();
});

it('acceptance check 12: with 3 days of data the suggestion needs 7 days', async () => {
  await openInsights('xxx', '2027-03-04T08:00');
  expect(await screen.findByText('A suggestion needs 7 days')).toBeOnTheScreen();
  expect(screen.getByText(/^4 days to go/)).toBeOnTheScreen();
  expect(screen.getByText('3 of 4 completed · 1 left today')).toBeOnTheScreen();
});

it('shows the counts of a tapped bar, with a dash for a zero denominator', async () => {
  await openInsights('xrx', '2027-03-04T08:00');
  await pressControl('Tuesday, March 2: 1 rested');
  expect(screen.getByText('Tue, Mar 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Completion rate —')).toBeOnTheScreen();
});

it('applies the suggestion, keeps it applied over a relaunch, and undoes it', async () => {
  const runtime = await openInsights('xxxx.xx '.repeat(4), '2027-03-29T08:00');
  const evidence = 'You did 0 of the last 4 Fridays, and 24 of 28 days overall.';
  expect(await screen.findByText(evidence)).toBeOnTheScreen();
  await pressControl('Remove Friday');
  await screen.findByText('Stretch is lighter now');

  await relaunchApp(runtime);
  await pressControl('Insights', 'tab');
  await pressControl('Undo');
  expect(await screen.findByText('Take Friday off Stretch')).toBeOnTheScreen();
});

it('does not undo the suggestion with the second tap of a double tap', async () => {
  const runtime = await openInsights('xxxx.xx '.repeat(4), '2027-03-29T08:00');

  await doubleTap('Remove Friday', 'Undo');

  expect(await readRows(runtime, 'routines')).toMatchObject([{ weekdays: [0, 1, 2, 3, 4, 6] }]);
});

it("explains why Routine detail's rate is below the trend's while today is pending", async () => {
  await openInsights('xxx', '2027-03-04T08:00');
  await pressControl(/^Stretch, Steady, 100%/);

  await screen.findByText('This week');
  expect(screen.getByText('75%')).toBeOnTheScreen();
  expect(screen.getByText('1 left today')).toBeOnTheScreen();
});

it('returns to the current period after all data is deleted', async () => {
  const runtime = await openInsights('xxxxxxx xxx', '2027-03-10T20:00');
  await pressControl('Previous week');
  await screen.findByText('7 of 7 completed');
  const routine = createRoutine({ createdAt: '2027-03-10' });
  const occurrences = [createOccurrence(routine, '2027-03-10')];

  await act(() => runtime.account.deleteAllData());
  await act(() => insertRows(runtime, { routines: [routine], occurrences }));

  expect(await screen.findByText('1 of 1 completed')).toBeOnTheScreen();
});

it('shows a suggestion and all three labels for the demo seed', async () => {
  await renderApp({ now: '2027-03-18T09:41', ...generateDemoSeed('2027-03-18') });
  await pressControl('Insights', 'tab');
  expect(await screen.findByText('Take Friday off Strength')).toBeOnTheScreen();
  for (const label of ['Taking root', 'Steady', 'Slipping']) {
    expect(screen.getAllByText(label)).not.toHaveLength(0);
  }
});

it("opens Routine detail with the label of an earlier period's row", async () => {
  await openInsights('xxxxxxx xxx.... xxxxxxx', '2027-03-21T20:00');
  await pressControl('Previous week');
  await pressControl(/^Stretch, Slipping/);
  await screen.findByRole('button', { name: 'Back' });
  expect(await screen.findByText('Slipping')).toBeOnTheScreen();
});
