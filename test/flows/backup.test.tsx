import { createLoopZip } from '@Test/support/backupFiles';
import { createOccurrence, createRecord, createRoutine, PHOTO_KEY } from '@Test/support/factories';
import { pressControl, renderApp } from '@Test/support/renderApp';
import { readAllRows, readRows } from '@Test/support/testRuntime';
import { act, screen, waitFor } from '@testing-library/react-native';

const PHOTO = Uint8Array.of(0xff, 0xd8, 0xff, 1);
const routine = createRoutine();
const occurrence = createOccurrence(routine, '2027-03-01');
const record = createRecord(occurrence, { note: '첫째 줄\n둘째 줄', photoRemoteKey: PHOTO_KEY });
const rows = { routines: [routine], occurrences: [occurrence], records: [record] };
const LOOP_HABIT = 'Swim,YES_NO,,,1,7,#000000,,,,false,';

async function openSettingsRow(name: RegExp): Promise<void> {
  await pressControl('Settings', 'tab');
  await pressControl(name);
}

it('restores every row and photo after all data is deleted', async () => {
  const runtime = await renderApp(rows);
  const { backupFiles, photoFiles } = runtime.services;
  await photoFiles.write(PHOTO_KEY, PHOTO);
  const expectedRows = await readAllRows(runtime);

  await openSettingsRow(/Back up and export/);
  await pressControl('Create backup');
  await screen.findByText('taproot-backup-2027-03-01.zip');
  backupFiles.selection = backupFiles.sharedFiles[0] ?? null;
  await pressControl('Done');
  await act(() => runtime.account.deleteAllData());
  await screen.findByText('Nothing to back up yet');
  await pressControl('Restore or import');
  await pressControl('Choose a file');
  await pressControl('Restore');
  await pressControl('Go to Today');

  expect(await screen.findByRole('checkbox', { name: 'Stretch' })).toBeChecked();
  expect(await readAllRows(runtime)).toEqual(expectedRows);
  expect(await photoFiles.read(PHOTO_KEY)).toEqual(PHOTO);
  expect(backupFiles.openFileCount).toBe(0);
});

it('says how many photos are missing, and backs up the rest on request', async () => {
  const { services } = await renderApp(rows);
  await openSettingsRow(/Back up and export/);
  await pressControl('Create backup');
  await screen.findByText("1 photo isn't on this phone");
  expect(services.backupFiles.sharedFiles).toEqual([]);

  await pressControl('Back up the rest');
  await waitFor(() => expect(services.backupFiles.sharedFiles).toHaveLength(1));
});

it.each([[['Cancel']], [['Back', 'Stop']]])('leaves no file after %j', async (buttonNames) => {
  const { services } = await renderApp(rows);
  await services.photoFiles.write(PHOTO_KEY, PHOTO);
  let finishRead = (_bytes: Uint8Array): void => undefined;
  jest
    .spyOn(services.photoFiles, 'read')
    .mockReturnValue(new Promise((resolve) => (finishRead = resolve)));
  await openSettingsRow(/Back up and export/);
  await pressControl('Create backup');
  await screen.findByRole('progressbar', { name: 'Creating your backup' });
  for (const name of buttonNames) await pressControl(name);
  finishRead(PHOTO);

  await waitFor(() => expect(services.backupFiles.chunksByFileName.size).toBe(0));
  await waitFor(() => expect(screen.queryByRole('progressbar', { name: /backup/ })).toBeNull());
  expect(services.backupFiles.sharedFiles).toEqual([]);
});

it('names an ambiguous date, then imports the corrected file after a failed save', async () => {
  const runtime = await renderApp();
  const { backupFiles, sqlite, reportError } = runtime.services;
  backupFiles.selection = { name: 'Loop.zip', bytes: createLoopZip(LOOP_HABIT, ['01/02/2027,2,']) };
  await openSettingsRow(/Restore or import/);
  await pressControl('Choose a file');
  await screen.findByText(/^Row 2 of 001 Habit\/Checkmarks.csv has “01\/02\/2027”/);

  backupFiles.selection = { name: 'Loop.zip', bytes: createLoopZip(LOOP_HABIT, ['2027-02-01,2,']) };
  await pressControl('Choose another file');
  await screen.findByText('Once in 7 days in Loop. Continues on Mon.');
  reportError.mockImplementation(() => undefined);
  sqlite.writeError = new Error('SQLITE_FULL');
  await pressControl('Import');
  await screen.findByText('Nothing on this phone was changed.');
  sqlite.writeError = null;
  await pressControl('Try again');

  await screen.findByText('Your habits are here');
  expect(await readRows(runtime, 'routines')).toMatchObject([{ name: 'Swim' }]);
});
