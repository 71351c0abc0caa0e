import { createRoutine } from '@Test/support/factories';
import { enterText, pressControl, renderApp, resumeApp } from '@Test/support/renderApp';
import { insertRows, readLiveRows, readRows } from '@Test/support/testRuntime';
import { act, screen, waitFor } from '@testing-library/react-native';

import { simulateFullDisk } from '../support/faults';

const routine = createRoutine();

async function completeAndType(note: string, now?: string) {
  const runtime = await renderApp({ now, routines: [routine] });
  await pressControl(/Stretch/, 'checkbox');
  await enterText('Note', note);
  return runtime;
}

it('saves the note and says why there is no photo when the camera is denied', async () => {
  const runtime = await completeAndType('10 min');
  runtime.services.photoPicker.pick.mockResolvedValue({ status: 'denied' });

  await pressControl('Camera');

  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  expect(await readLiveRows(runtime, 'records')).toMatchObject([
    { note: '10 min', photoRemoteKey: null },
  ]);
});

it('shows an error and keeps the note when the write fails', async () => {
  const { services } = await completeAndType('10 min');
  simulateFullDisk(services);

  await pressControl('Save');

  expect(await screen.findByText(/Couldn't save that/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('10 min');
});

it('says so and keeps the text when the routine was deleted on another device', async () => {
  const runtime = await completeAndType('10 min');
  await act(() => insertRows(runtime, { routines: [{ ...routine, deleted: true }] }));

  await pressControl('Save');

  expect(await screen.findByText('This was deleted on another device')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('10 min');
  expect(await readLiveRows(runtime, 'records')).toMatchObject([{ note: null }]);
});

it('shows the count and an error for a note past the limit', async () => {
  await completeAndType('a'.repeat(1001));

  expect(await screen.findByText('Keep it to 1,000 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByText('1,001 / 1,000')).toBeOnTheScreen();
});

it('asks before skipping a typed note', async () => {
  await completeAndType('10 min');

  await pressControl('Skip');
  await pressControl('Keep editing');

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('10 min');
});

it('saves a note begun before midnight to the earlier day', async () => {
  const runtime = await completeAndType('Just in time', '2027-03-01T23:59');
  await resumeApp(runtime, '2027-03-02T00:01');

  await pressControl('Save');

  const [occurrence] = await readRows(runtime, 'occurrences');
  expect(occurrence?.date).toBe('2027-03-01');
  await waitFor(async () =>
    expect(await readLiveRows(runtime, 'records')).toMatchObject([
      { note: 'Just in time', occurrenceId: occurrence?.id },
    ]),
  );
});
