import { createOccurrence, createRecord } from '@Test/support/factories';
import { createHistory, type RoutineHistory } from '@Test/support/histories';
import { createTestRuntime, readRows, type TestRuntime } from '@Test/support/testRuntime';
import type { CompletionRecord } from '@Types/entities';
import type { Adjustment } from '@Types/insights';

import { insightsOverviewQuery } from './insightQueries';
import { loadQuery } from './queries';
import { deleteRoutine, updateRoutine } from './routineActions';
import { applySuggestion, beginManualAdjustment, undoSuggestion } from './suggestionActions';

/** A Wednesday. */
const TODAY = '2027-03-31';

async function loadState({ database }: TestRuntime, today = TODAY) {
  const overview = await loadQuery(database, insightsOverviewQuery, today);
  return overview.suggestionState;
}

async function openSuggestion(history: RoutineHistory, records: CompletionRecord[] = []) {
  const { routine, occurrences } = history;
  const now = `${TODAY}T08:00`;
  const runtime = await createTestRuntime({ now, routines: [routine], occurrences, records });
  const state = await loadState(runtime);
  if (state.status !== 'open') throw new Error(`state.status is ${state.status}, expected open`);
  return {
    runtime,
    routine,
    adjustment: state.suggestion as Adjustment,
    readRoutine: async () => (await readRows(runtime, 'routines'))[0],
  };
}

describe('removing a weekday', () => {
  const history = createHistory('xxxx.xx '.repeat(4));

  it('removes it from today on', async () => {
    const { runtime, adjustment, readRoutine } = await openSuggestion(history);
    await applySuggestion(runtime, adjustment);
    expect(await readRoutine()).toMatchObject({
      weekdays: [0, 1, 2, 3, 4, 6],
      previousSchedules: [{ endDate: '2027-03-30', repeatType: 'daily' }],
    });
  });

  it('shows as applied until next Monday', async () => {
    const { runtime, adjustment } = await openSuggestion(history);
    await applySuggestion(runtime, adjustment);
    expect((await loadState(runtime, '2027-04-04')).status).toBe('applied');
    expect((await loadState(runtime, '2027-04-05')).status).toBe('open');
  });

  it('restores the schedule and opens the suggestion again on undo', async () => {
    const { runtime, adjustment, readRoutine } = await openSuggestion(history);
    await applySuggestion(runtime, adjustment);
    await undoSuggestion(runtime);
    expect(await readRoutine()).toMatchObject({ repeatType: 'daily', previousSchedules: [] });
    expect((await loadState(runtime)).status).toBe('open');
  });

  it('keeps a later edit when it is undone', async () => {
    const { runtime, routine, adjustment, readRoutine } = await openSuggestion(history);
    await applySuggestion(runtime, adjustment);
    await updateRoutine(runtime, routine.id, { weekdays: [1] });
    await undoSuggestion(runtime);
    expect(await readRoutine()).toMatchObject({ weekdays: [1, 5] });
  });

  it('is no longer applied after the routine is deleted', async () => {
    const { runtime, routine, adjustment } = await openSuggestion(history);
    await applySuggestion(runtime, adjustment);
    await deleteRoutine(runtime, routine.id);
    expect((await loadState(runtime)).status).not.toBe('applied');
  });

  it('changes nothing when the write fails', async () => {
    const { runtime, adjustment, readRoutine } = await openSuggestion(history);
    runtime.services.sqlite.writeError = new Error('disk full');
    await expect(applySuggestion(runtime, adjustment)).rejects.toThrow('disk full');
    expect(await readRoutine()).toMatchObject({ repeatType: 'daily' });
    expect((await loadState(runtime)).status).toBe('open');
  });
});

describe('reducing a routine', () => {
  const history = createHistory('x');

  it('turns it off', async () => {
    const { runtime, adjustment } = await openSuggestion(history);
    await applySuggestion(runtime, adjustment);
    expect(await loadState(runtime)).toMatchObject({
      status: 'applied',
      routine: { active: false },
    });
  });

  it('restores the routine and its pending makeup on undo', async () => {
    const move = { status: 'moved', resolution: 'moved', movedToDate: '2027-04-01' } as const;
    const makeup = { status: 'unsettled', originalDate: '2027-03-30' } as const;
    const { runtime, adjustment, readRoutine } = await openSuggestion({
      routine: history.routine,
      occurrences: [
        createOccurrence(history.routine, makeup.originalDate, move),
        createOccurrence(history.routine, move.movedToDate, makeup),
      ],
    });
    await applySuggestion(runtime, adjustment);
    await undoSuggestion(runtime);
    expect(await readRoutine()).toMatchObject({ active: true });
    const rows = await readRows(runtime, 'occurrences');
    expect(rows.map(({ deleted }) => deleted)).toEqual([false, false]);
  });

  it('is applied through the editor only once fewer days are saved', async () => {
    const { runtime, routine, adjustment } = await openSuggestion(history);
    await beginManualAdjustment(runtime, adjustment);
    expect((await loadState(runtime)).status).toBe('open');
    await updateRoutine(runtime, routine.id, { repeatType: 'weekdays', weekdays: [1, 4] });
    expect((await loadState(runtime)).status).toBe('applied');
  });
});

it('moves a reminder, and moves it back on undo', async () => {
  const history = createHistory('x'.repeat(28), { reminderTime: '05:00' });
  const records = history.occurrences.map((row) => createRecord(row));
  const { runtime, adjustment, readRoutine } = await openSuggestion(history, records);
  await applySuggestion(runtime, adjustment);
  expect(await readRoutine()).toMatchObject({ reminderTime: '08:00' });
  await undoSuggestion(runtime);
  expect(await readRoutine()).toMatchObject({ reminderTime: '05:00' });
});
