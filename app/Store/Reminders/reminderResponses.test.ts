import { listSnoozes } from '@Database/snoozeRepository';
import { getRegularKey } from '@Domain/occurrenceId';
import { createEvent, createOccurrence, createRoutine } from '@Test/support/factories';
import { simulateFullDisk } from '@Test/support/faults';
import { listPendingTimes, startTestRuntime, waitForReplan } from '@Test/support/reminderRuntime';
import { insertRows, readRows, type TestRuntimeOptions } from '@Test/support/testRuntime';

import { completeOccurrence, setOccurrenceStatus, undoCompletion } from '../occurrenceActions';
import { deleteRoutine } from '../routineActions';

const routine = createRoutine({ reminderTime: '22:00' });
const mondayKey = getRegularKey(routine.id, '2027-03-01');
const event = createEvent({ time: '22:00', reminderOffsetMin: 0 });

/** Delivers Monday's 22:00 reminder and advances the clock to `now`. */
async function deliverReminder(
  action: 'done' | 'snooze' | 'open',
  now = '2027-03-01T22:00',
  rows: TestRuntimeOptions = { routines: [routine] },
) {
  const runtime = await startTestRuntime({ now: '2027-03-01T21:00', ...rows });
  const scheduler = runtime.services.reminderScheduler;
  const response = scheduler.deliverNext(action);
  runtime.services.clock.setNow(now);
  return { runtime, scheduler, response };
}

describe('Done', () => {
  it("marks Monday when Monday's 22:00 reminder is answered at 00:20 on Tuesday", async () => {
    const { runtime, scheduler, response } = await deliverReminder('done', '2027-03-02T00:20');

    await runtime.reminders.handleResponse(response);

    expect(await readRows(runtime, 'occurrences')).toMatchObject([
      { date: '2027-03-01', status: 'done' },
    ]);
    expect(scheduler.deliveredIds).toEqual([]);
    expect(listPendingTimes(runtime)[0]).toBe('2027-03-02T22:00');
  });

  it('changes nothing the second time', async () => {
    const { runtime, response } = await deliverReminder('done');
    await runtime.reminders.handleResponse(response);
    const expectedRecords = await readRows(runtime, 'records');

    await runtime.reminders.handleResponse({ ...response, responseId: 'second' });

    expect(expectedRecords).toHaveLength(1);
    expect(await readRows(runtime, 'records')).toEqual(expectedRecords);
  });

  it('completes one of two occurrences when its response is delivered twice', async () => {
    const makeup = createOccurrence(routine, '2027-03-01', {
      status: 'unsettled',
      originalDate: '2027-02-28',
    });
    const rows = { routines: [routine], occurrences: [makeup] };
    const { runtime, response } = await deliverReminder('done', undefined, rows);

    await Promise.all([response, response].map(runtime.reminders.handleResponse));

    const occurrences = await readRows(runtime, 'occurrences');
    expect(occurrences.filter(({ status }) => status === 'done')).toMatchObject([mondayKey]);
  });

  it('keeps a status that was set since the delivery', async () => {
    const { runtime, response } = await deliverReminder('done');
    await setOccurrenceStatus(runtime, mondayKey, 'rested');

    await runtime.reminders.handleResponse(response);

    expect(await readRows(runtime, 'occurrences')).toMatchObject([{ status: 'rested' }]);
  });

  it('writes nothing for a deleted routine', async () => {
    const { runtime, response } = await deliverReminder('done');
    await deleteRoutine(runtime, routine.id);

    await runtime.reminders.handleResponse(response);

    expect(await readRows(runtime, 'occurrences')).toEqual([]);
  });

  it.each([
    [true, { kind: 'success', message: 'Marked as done: Stretch' }],
    [false, null],
  ])('with opensApp %p sets the toast to %j', async (opensApp, expectedToast) => {
    const { runtime, response } = await deliverReminder('done');

    await runtime.reminders.handleResponse({ ...response, opensApp });

    expect(runtime.interfaceStore.getState().toast).toEqual(expectedToast);
  });

  it('keeps the notification after a failed write, and works on the next press', async () => {
    const { runtime, scheduler, response } = await deliverReminder('done');
    simulateFullDisk(runtime.services);
    await runtime.reminders.handleResponse(response);
    expect(scheduler.deliveredIds).toHaveLength(1);
    expect(runtime.interfaceStore.getState().toast?.kind).toBe('error');

    runtime.services.sqlite.writeError = null;
    await runtime.reminders.handleResponse(response);

    expect(await readRows(runtime, 'occurrences')).toMatchObject([{ status: 'done' }]);
  });
});

describe('Snooze', () => {
  it.each([
    ['a routine', { routines: [routine] }],
    ['an event', { events: [event] }],
  ])('of %s survives a relaunch after midnight', async (_name, rows) => {
    const { runtime, scheduler, response } = await deliverReminder(
      'snooze',
      '2027-03-01T23:55',
      rows,
    );
    await runtime.reminders.handleResponse(response);
    expect(scheduler.deliveredIds).toEqual([]);

    runtime.services.clock.setNow('2027-03-02T00:01');
    const relaunched = await startTestRuntime({ services: { ...runtime.services } });

    expect(listPendingTimes(relaunched)[0]).toBe('2027-03-02T00:05');
  });

  it('can be snoozed again', async () => {
    const { runtime, scheduler, response } = await deliverReminder('snooze');
    await runtime.reminders.handleResponse(response);

    runtime.services.clock.setNow('2027-03-01T22:10');
    await runtime.reminders.handleResponse(scheduler.deliverNext('snooze'));

    expect(listPendingTimes(runtime).slice(0, 2)).toEqual(['2027-03-01T22:20', '2027-03-02T22:00']);
  });

  it('is not repeated when its response is delivered again later', async () => {
    const { runtime, response } = await deliverReminder('snooze');
    await runtime.reminders.handleResponse(response);

    runtime.services.clock.setNow('2027-03-01T22:05');
    await runtime.reminders.handleResponse(response);

    expect(listPendingTimes(runtime)[0]).toBe('2027-03-01T22:10');
  });

  it('is canceled by completion, and not restored by undo', async () => {
    const { runtime, response } = await deliverReminder('snooze');
    await runtime.reminders.handleResponse(response);

    await completeOccurrence(runtime, mondayKey);
    await waitForReplan();
    expect(listPendingTimes(runtime)[0]).toBe('2027-03-02T22:00');

    await undoCompletion(runtime, mondayKey);
    await waitForReplan();
    expect(listPendingTimes(runtime)[0]).toBe('2027-03-02T22:00');
  });

  it('is deleted by cancelAll', async () => {
    const { runtime, response } = await deliverReminder('snooze');
    await runtime.reminders.handleResponse(response);

    await runtime.reminders.cancelAll();

    expect(await runtime.database.read(listSnoozes)).toEqual([]);
    expect(listPendingTimes(runtime)).toEqual([]);
  });
});

describe('a delivered notification', () => {
  it('stays while its date is pending, and is dismissed by a later completion', async () => {
    const { runtime, scheduler } = await deliverReminder('open', '2027-03-03T09:00');
    await runtime.reminders.refresh();
    expect(scheduler.deliveredIds).toHaveLength(1);

    await completeOccurrence(runtime, mondayKey);
    await waitForReplan();

    expect(scheduler.deliveredIds).toEqual([]);
  });

  it('opens the day of an event that was deleted', async () => {
    const { runtime, response } = await deliverReminder('open', undefined, { events: [event] });
    await insertRows(runtime, { events: [{ ...event, deleted: true }] });

    await runtime.reminders.handleResponse(response);

    expect(runtime.reminders.store.getState().destination).toEqual({
      name: 'DayDetail',
      params: { date: '2027-03-01' },
    });
  });
});
