import { act, screen, waitFor } from '@testing-library/react-native';

import { createOccurrence, createRecord, createRoutine } from '../support/factories';
import { silenceErrorReports } from '../support/faults';
import { enterText, pressControl, renderApp, resumeApp } from '../support/renderApp';
import { insertRows, readRows } from '../support/testRuntime';

const now = '2027-03-18T09:41';
const stretch = createRoutine({ createdAt: '2027-03-18' });
/** Due only on March 1 and 2, so that Today asks about no missed day. */
const walk = createRoutine({
  name: 'Walk',
  active: false,
  previousSchedules: [{ endDate: '2027-03-02', repeatType: 'daily', weekdays: [], active: true }],
});
const walkOccurrence = createOccurrence(walk, '2027-03-02');
const walkRecord = createRecord(walkOccurrence, { note: 'Stopped at the Café' });
const history = {
  now,
  routines: [stretch, walk],
  occurrences: [walkOccurrence],
  records: [walkRecord],
};

async function openDay(date: RegExp) {
  await pressControl('Calendar', 'tab');
  await pressControl(date, 'radio');
}

describe('month view', () => {
  it('acceptance check 2: a completion shows its note, its photo and a full ring', async () => {
    const { services } = await renderApp({ now, routines: [stretch] });

    await pressControl('Stretch', 'checkbox');
    await enterText('Note', '10 min');
    await pressControl('Library');
    await screen.findByRole('button', { name: 'Remove photo' });
    await pressControl('Save');
    await pressControl('Calendar', 'tab');

    expect(services.haptics.play).toHaveBeenCalledWith('completion');
    expect(await screen.findByRole('radio', { name: /March 18, 1 of 1 done/ })).toBeChecked();
    expect(await screen.findByRole('button', { name: 'Stretch, Done, 10 min' })).toBeVisible();
    expect(screen.getByRole('button', { name: /^Photo for Stretch/ })).toBeVisible();
    expect(await screen.findByTestId('photo')).toBeOnTheScreen();
  });

  it.each([
    ['Missed', 'Walk, Missed, Stopped at the Café'],
    ['No entry', 'Walk, No entry, Stopped at the Café'],
  ])('keeps the note visible when a past day changes to %s', async (status, expectedLabel) => {
    await renderApp(history);
    await openDay(/March 2,/);

    await pressControl(/^Walk, Done/);
    await pressControl(status, 'radio');

    expect(await screen.findByRole('button', { name: expectedLabel })).toBeVisible();
    expect(await screen.findByRole('radio', { name: /March 2, 0 of 1 done/ })).toBeVisible();
  });

  it('edits one of several notes of a past day', async () => {
    const second = createRecord(walkOccurrence, {
      note: 'From the tablet',
      completedAt: '2027-03-02T20:00:00.000Z',
    });
    await renderApp({ ...history, records: [walkRecord, second] });
    await openDay(/March 2,/);

    await pressControl(/^Walk, Done/);
    await pressControl('Edit note 2');
    await enterText('Note', 'Corrected');
    await pressControl('Save');

    expect(await screen.findByText('Corrected')).toBeVisible();
    expect(await screen.findByText('Stopped at the Café')).toBeVisible();
  });

  describe('with a note being typed', () => {
    async function typeNote() {
      const runtime = await renderApp({ now: '2027-03-18T23:59', routines: [stretch] });
      await pressControl('Calendar', 'tab');
      await pressControl('Stretch, To do');
      await pressControl('Add a note or photo');
      await enterText('Note', 'Late');
      return runtime;
    }

    it('saves it to its own day after the selection has advanced at midnight', async () => {
      await resumeApp(await typeNote(), '2027-03-19T00:01');
      // Today's title, and then the agenda's.
      await waitFor(() =>
        expect(
          screen.getAllByText('Friday, March 19', { includeHiddenElements: true }),
        ).toHaveLength(2),
      );

      await pressControl('Save');
      await pressControl(/March 18,/, 'radio');

      expect(await screen.findByRole('button', { name: 'Stretch, No entry, Late' })).toBeVisible();
    });

    it('keeps the text when another device turns the routine off', async () => {
      const runtime = await typeNote();

      await act(() => insertRows(runtime, { routines: [{ ...stretch, active: false }] }));
      await screen.findByText(/^No routines or events/, { includeHiddenElements: true });

      expect(screen.getByLabelText('Note')).toHaveDisplayValue('Late');
    });
  });

  it('marks today as rested', async () => {
    const runtime = await renderApp({ now, routines: [stretch] });
    await pressControl('Calendar', 'tab');

    await pressControl('Stretch, To do');
    await pressControl('Rested', 'radio');

    expect(await screen.findByRole('radio', { name: /March 18, Rested/ })).toBeVisible();
    expect(await readRows(runtime, 'occurrences')).toMatchObject([{ status: 'rested' }]);
  });

  it('offers no status for a future date', async () => {
    await renderApp({ now, routines: [stretch] });
    await openDay(/March 19/);

    await pressControl('Stretch, Planned');

    expect(await screen.findByText(/when the day comes/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Done' })).toBeNull();
  });

  it('shows a placeholder for a missing photo file, also in the viewer', async () => {
    await renderApp({ ...history, records: [{ ...walkRecord, photoRemoteKey: 'missing' }] });
    await openDay(/March 2,/);
    expect(await screen.findByLabelText('Photo not on this phone')).toBeOnTheScreen();

    await pressControl(/^Photo for Walk/);

    expect(await screen.findByText('Walk · Tue, Mar 2')).toBeOnTheScreen();
    expect(screen.queryByTestId('viewerPhoto')).toBeNull();
  });
});

describe('journal', () => {
  it('finds a note without its accent and opens its day', async () => {
    const other = createRecord(walkOccurrence, { note: 'Rain' });
    await renderApp({ ...history, records: [walkRecord, other] });
    await pressControl('Calendar', 'tab');
    await pressControl('Search notes');
    await screen.findByText('Rain');

    await enterText('Search notes', 'cafe');
    await waitFor(() => expect(screen.queryByText('Rain')).toBeNull());
    await pressControl(/Stopped at the Café/);

    expect(await screen.findByRole('button', { name: /^Walk, Done/ })).toBeVisible();
  });

  it('loads again after a failed read', async () => {
    const { services } = await renderApp(history);
    await pressControl('Calendar', 'tab');
    await screen.findByRole('button', { name: 'Stretch, To do' });
    silenceErrorReports(services);
    const querySpy = jest.spyOn(services.sqlite, 'query').mockRejectedValue(new Error('I/O error'));

    await pressControl('Journal', 'radio');
    await screen.findByText("Couldn't load this");
    querySpy.mockRestore();
    await pressControl('Try again');

    expect(await screen.findByText('Stopped at the Café')).toBeVisible();
  });
});

describe('routine detail', () => {
  async function openWalkDetail() {
    const runtime = await renderApp(history);
    await openDay(/March 2,/);
    await pressControl(/^Walk, Done/);
    await pressControl('View history');
    await screen.findByText('Best streak');
    return runtime;
  }

  it('opens the journal filtered to the routine', async () => {
    await openWalkDetail();

    await pressControl('See all');

    expect(await screen.findByRole('checkbox', { name: 'Walk' })).toBeChecked();
  });

  it('closes when the routine is deleted on another device', async () => {
    const runtime = await openWalkDetail();

    await act(() => insertRows(runtime, { routines: [{ ...walk, deleted: true }] }));

    expect(await screen.findByText('No routines or events on this day.')).toBeVisible();
  });
});
