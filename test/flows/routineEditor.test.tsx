import { isScheduledOnDate } from '@Domain/schedule';
import { deleteRoutine, updateRoutine } from '@Store/routineActions';
import { createRoutine } from '@Test/support/factories';
import { enterText, pressControl, renderApp } from '@Test/support/renderApp';
import { readRows } from '@Test/support/testRuntime';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { simulateFullDisk } from '../support/faults';

/** A Monday. */
const NOW = '2027-03-15T09:00';
const routine = createRoutine({ createdAt: '2027-03-15' });

async function openNewRoutine() {
  const runtime = await renderApp({ now: NOW });
  await pressControl('Add');
  await pressControl('Routine');
  return runtime;
}

async function openRoutine(editedRoutine = routine) {
  const runtime = await renderApp({ now: NOW, routines: [editedRoutine] });
  await pressControl('Routines and events');
  await screen.findByRole('button', { name: 'History of Stretch' });
  await pressControl(/^Stretch,/);
  await screen.findByLabelText('Name');
  return runtime;
}

async function waitForEditorToClose() {
  await waitFor(() => expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen());
}

it('acceptance check 1: a new routine is on Today under its new category with streak 0', async () => {
  await openNewRoutine();

  await enterText('Name', 'Stretch');
  await pressControl('New category');
  await enterText('Category name', 'Morning');
  await pressControl('Save');
  expect(await screen.findByRole('radio', { name: 'Morning' })).toBeChecked();
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: /^Stretch,.*streak 0$/ })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Morning' })).toBeOnTheScreen();
});

it('shows each error beside its field and saves nothing', async () => {
  const runtime = await openNewRoutine();

  await pressControl('On chosen days', 'radio');
  await pressControl('Save');
  expect(await screen.findByText("This can't be empty.")).toBeOnTheScreen();
  await enterText('Name', 'a'.repeat(61));

  expect(await screen.findByText('Keep it to 60 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  expect(await readRows(runtime, 'routines')).toEqual([]);
});

it('writes one row for two fast taps on Save', async () => {
  const runtime = await openNewRoutine();
  await enterText('Name', 'Stretch');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  await waitForEditorToClose();
  expect(await readRows(runtime, 'routines')).toHaveLength(1);
});

it('shows an error after a failed write, and keeps the input for a retry', async () => {
  const runtime = await openNewRoutine();
  simulateFullDisk(runtime.services);
  await enterText('Name', 'Stretch');

  await pressControl('Save');
  expect(await screen.findByText(/^Couldn't save that/)).toBeOnTheScreen();
  runtime.services.sqlite.writeError = null;
  await pressControl('Save');

  await waitForEditorToClose();
  expect(await readRows(runtime, 'routines')).toMatchObject([{ name: 'Stretch' }]);
});

it('asks before closing with unsaved changes', async () => {
  const runtime = await openRoutine();
  await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'Yoga'));

  await pressControl('Close');
  await pressControl('Keep editing');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Yoga');
  await pressControl('Close');
  await pressControl('Discard');

  await waitForEditorToClose();
  expect(await readRows(runtime, 'routines')).toMatchObject([{ name: 'Stretch' }]);
});

it('applies a schedule edit from today, and previews the next reminder', async () => {
  const runtime = await openRoutine(createRoutine({ weekdays: [1] }));

  await pressControl('Reminder', 'switch');
  expect(await screen.findByText('Next: Mon, Mar 22')).toBeOnTheScreen();
  await pressControl('Tuesday', 'checkbox');
  expect(await screen.findByText('Next: tomorrow')).toBeOnTheScreen();
  await pressControl('Save');

  await waitForEditorToClose();
  const routines = await readRows(runtime, 'routines');
  const dueTuesdays = ['2027-03-09', '2027-03-16'].filter((date) =>
    routines.some((saved) => isScheduledOnDate(saved, date)),
  );
  expect(dueTuesdays).toEqual(['2027-03-16']);
});

it('keeps a change that arrives while the editor is open', async () => {
  const runtime = await openRoutine();
  await enterText('Name', 'Yoga');

  await act(() => updateRoutine(runtime, routine.id, { reminderTime: '21:00', active: false }));
  await pressControl('Save');

  await waitForEditorToClose();
  expect(await readRows(runtime, 'routines')).toMatchObject([
    { name: 'Yoga', reminderTime: '21:00', active: false },
  ]);
});

it('says so when the routine is deleted elsewhere, and saves the input as a new one', async () => {
  const runtime = await openRoutine();
  await enterText('Name', 'Yoga');

  await act(() => deleteRoutine(runtime, routine.id));
  expect(await screen.findByText('This was deleted on another device')).toBeOnTheScreen();
  await pressControl('Save as new');

  expect(await screen.findByRole('button', { name: 'Yoga, Every day' })).toBeOnTheScreen();
});

it('skips the detail screen of a routine after deleting it', async () => {
  await renderApp({ now: NOW, routines: [routine] });
  await pressControl(/^Stretch,/);
  await pressControl('Edit routine');

  await pressControl('Delete routine');
  await pressControl('Delete');

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
  expect(await screen.findByText('No routines yet')).toBeOnTheScreen();
});
