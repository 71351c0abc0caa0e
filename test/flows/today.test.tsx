import { RoutineIcon } from '@Components/RoutineIcon';
import { generateLargeSeed } from '@Dev/seeds/largeSeed';
import {
  createCategory,
  createEvent,
  createOccurrence,
  createRecord,
  createRoutine,
} from '@Test/support/factories';
import {
  enterText,
  pressControl,
  relaunchApp,
  renderApp,
  resumeApp,
} from '@Test/support/renderApp';
import { readLiveRows, readRows } from '@Test/support/testRuntime';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { silenceErrorReports, simulateFullDisk } from '../support/faults';

// Every render of a row renders its icon, so these calls identify the rendered rows.
jest.mock('@Components/RoutineIcon', () => ({ RoutineIcon: jest.fn(() => null) }));

const stretch = createRoutine();
const WITHOUT_NOTE_SHEET = { isNoteSheetEnabled: false };

function listRowNames(): unknown[] {
  return screen
    .getAllByRole('checkbox')
    .map(({ props }): unknown => props.accessibilityLabel ?? props['aria-label']);
}

function listRenderedRoutineIds(): unknown[] {
  const { calls } = jest.mocked(RoutineIcon).mock;
  return [...new Set(calls.map(([{ routine }]): unknown => Reflect.get(routine, 'id')))];
}

async function moveRow(name: string, actionName: 'moveUp' | 'moveDown'): Promise<void> {
  const row = await screen.findByRole('button', { name: new RegExp(`^${name}, `) });
  await act(async () => fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }));
}

it('acceptance check 3: a Monday and Wednesday routine is not listed on Tuesday', async () => {
  const routine = createRoutine({ weekdays: [1, 3], createdAt: '2027-03-02' });
  await renderApp({ now: '2027-03-02T08:00', routines: [routine] });

  expect(await screen.findByText('Nothing due today')).toBeOnTheScreen();
  expect(screen.getByText(/Stretch is next, on Wednesday, March 3/)).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
});

it('acceptance check 4: B moved above A stays there after a relaunch', async () => {
  const category = createCategory();
  const routines = ['A', 'B'].map((name, sortIndex) =>
    createRoutine({ name, sortIndex, categoryId: category.id }),
  );
  const runtime = await renderApp({ categories: [category], routines });

  await moveRow('B', 'moveUp');
  await relaunchApp(runtime);

  await waitFor(() => expect(listRowNames()).toEqual(['B', 'A']));
});

it('moves a routine into the next category', async () => {
  const morning = createCategory();
  const evening = createCategory({ name: 'Evening', sortIndex: 1 });
  const routines = [
    createRoutine({ name: 'A', categoryId: morning.id }),
    createRoutine({ name: 'B', categoryId: evening.id }),
  ];
  await renderApp({ categories: [morning, evening], routines });

  await moveRow('A', 'moveDown');

  expect(await screen.findByText('0 of 2')).toBeOnTheScreen();
  expect(screen.queryByText('Morning')).not.toBeOnTheScreen();
  expect(listRowNames()).toEqual(['A', 'B']);
});

it('opens the editor with the name of a starter idea', async () => {
  await renderApp();

  await pressControl('Drink water');

  expect(await screen.findByDisplayValue('Drink water')).toBeOnTheScreen();
});

it('treats two fast taps on a checkbox as one completion', async () => {
  const runtime = await renderApp({ routines: [stretch] });
  const checkbox = await screen.findByRole('checkbox', { name: 'Stretch' });

  await act(async () => {
    fireEvent.press(checkbox);
    fireEvent.press(checkbox);
  });

  expect(await screen.findByText('Stretch is done')).toBeOnTheScreen();
  expect(await readRows(runtime, 'occurrences')).toMatchObject([{ status: 'done' }]);
  expect(await readRows(runtime, 'records')).toHaveLength(1);
  expect(runtime.services.haptics.play.mock.calls).toEqual([['completion']]);
});

it('does not offer undo for a second tap that follows the saved completion at once', async () => {
  await renderApp({ routines: [stretch], settings: WITHOUT_NOTE_SHEET });
  const checkbox = await screen.findByRole('checkbox', { name: 'Stretch' });
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'] });

  try {
    await act(async () => fireEvent.press(checkbox));
    expect(checkbox).toBeChecked();
    await act(async () => fireEvent.press(checkbox));

    expect(screen.queryByText('Undo Stretch?')).not.toBeOnTheScreen();
  } finally {
    jest.useRealTimers();
  }
});

it('celebrates the last completion, and opens no sheet when the note sheet is off', async () => {
  await renderApp({ routines: [stretch], settings: WITHOUT_NOTE_SHEET });

  await pressControl('Stretch', 'checkbox');

  expect(await screen.findByTestId('celebration')).toBeOnTheScreen();
  expect(screen.getByText('All done for today')).toBeOnTheScreen();
  expect(screen.queryByText('Stretch is done')).not.toBeOnTheScreen();
});

it('mentions the note and photo before an undo', async () => {
  const occurrence = createOccurrence(stretch, '2027-03-01');
  const record = createRecord(occurrence, { note: '10 min', photoRemoteKey: 'photo-key' });
  await renderApp({ routines: [stretch], occurrences: [occurrence], records: [record] });

  await pressControl('Stretch', 'checkbox');
  expect(await screen.findByText(/its note and photo will be deleted/)).toBeOnTheScreen();
  await pressControl('Undo');

  expect(await screen.findByRole('checkbox', { checked: false })).toBeOnTheScreen();
  expect(screen.queryByText('10 min')).not.toBeOnTheScreen();
});

it('saves a note opened at 23:59 to that day after Today has advanced', async () => {
  const occurrence = createOccurrence(stretch, '2027-03-01');
  const runtime = await renderApp({
    now: '2027-03-01T23:59:59.900',
    routines: [stretch],
    occurrences: [occurrence],
    records: [createRecord(occurrence)],
  });
  await pressControl('Add a note to Stretch');
  await enterText('Note', 'Late');

  runtime.services.clock.setNow('2027-03-02T00:01');
  await screen.findByText('Tuesday, March 2', { includeHiddenElements: true });
  await pressControl('Save');

  expect(await screen.findByRole('checkbox', { checked: false })).toBeOnTheScreen();
  expect(await readLiveRows(runtime, 'records')).toMatchObject([
    { occurrenceId: occurrence.id, note: 'Late' },
  ]);
});

it("shows the new day's events by time on resume", async () => {
  const events = [
    createEvent({ title: 'Dinner', date: '2027-03-02', time: '19:00' }),
    createEvent({ title: 'Dentist', date: '2027-03-02', time: '09:30' }),
  ];
  const runtime = await renderApp({ events });

  await resumeApp(runtime, '2027-03-02T07:00');

  const [first, second] = await screen.findAllByText(/^(Dentist|Dinner)$/);
  expect(first).toHaveTextContent('Dentist');
  expect(second).toHaveTextContent('Dinner');
});

it("offers none of the previous day's rows while the new day loads", async () => {
  const runtime = await renderApp({ routines: [stretch] });
  await screen.findByRole('checkbox', { name: 'Stretch' });
  let releaseDatabase: () => void = jest.fn();
  void runtime.database.read(() => new Promise<void>((resolve) => (releaseDatabase = resolve)));

  await resumeApp(runtime, '2027-03-02T08:00');
  expect(screen.queryByRole('checkbox')).toBeNull();

  releaseDatabase();
  expect(await screen.findByRole('checkbox', { name: 'Stretch' })).toBeOnTheScreen();
});

it('shows an error and stays unchecked when the write fails', async () => {
  const { services } = await renderApp({ routines: [stretch] });
  await screen.findByRole('checkbox');
  simulateFullDisk(services);

  await pressControl('Stretch', 'checkbox');

  expect(await screen.findByText(/Couldn't save that/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox')).not.toBeChecked();
  expect(services.haptics.play).not.toHaveBeenCalled();
});

it('offers a retry when the read fails', async () => {
  const runtime = await renderApp({ routines: [stretch] });
  await screen.findByRole('checkbox');
  silenceErrorReports(runtime.services);
  const querySpy = jest.spyOn(runtime.services.sqlite, 'query');
  querySpy.mockRejectedValue(new Error('SQLITE_IOERR'));
  await resumeApp(runtime, '2027-03-02T07:00');
  await screen.findByText("Couldn't load this");
  querySpy.mockRestore();

  await pressControl('Try again');

  expect(await screen.findByRole('checkbox', { name: 'Stretch' })).toBeOnTheScreen();
});

it('re-renders only the completed row of the large seed', async () => {
  const seed = generateLargeSeed('2027-03-18', { routineCount: 50, dayCount: 30 });
  await renderApp({ now: '2027-03-18T08:00', ...seed, settings: WITHOUT_NOTE_SHEET });
  const [checkbox] = await screen.findAllByRole('checkbox', { checked: false });
  if (!checkbox) throw new Error('the seed has no pending routine');
  const mountedIds = listRenderedRoutineIds();
  jest.mocked(RoutineIcon).mockClear();

  await act(async () => fireEvent.press(checkbox));
  await waitFor(() => expect(checkbox).toBeChecked());

  expect(mountedIds.length).toBeGreaterThan(5);
  expect(listRenderedRoutineIds().filter((id) => mountedIds.includes(id))).toHaveLength(1);
});
