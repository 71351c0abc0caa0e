import { saveRows } from '@Database/saveRows';
import { getRegularKey } from '@Domain/occurrenceId';
import { createFakeServices } from '@Test/fakes/fakeServices';
import { createDailyOccurrences, createEvent, createRoutine } from '@Test/support/factories';
import { silenceErrorReports } from '@Test/support/faults';
import { listPendingTimes, startTestRuntime, waitForReplan } from '@Test/support/reminderRuntime';
import { createTestRuntime, type TestRuntime } from '@Test/support/testRuntime';
import { setTimeZone } from '@Test/support/timeZone';
import type { ReminderPermission } from '@Types/reminders';

import { completeOccurrence, undoCompletion } from '../occurrenceActions';
import { updateRoutine } from '../routineActions';
import { updateSettings } from '../settingsStore';

const routine = createRoutine({ reminderTime: '08:00' });
const options = { now: '2027-03-01T07:00', routines: [routine] };

async function resumeRuntime({ services }: TestRuntime) {
  services.lifecycle.emit('foreground');
  await waitForReplan();
}

describe('replanning', () => {
  it('acceptance check 7: a launch schedules every reminder again', async () => {
    const { services } = await startTestRuntime(options);
    const expectedRequests = services.reminderScheduler.pendingRequests;
    services.reminderScheduler.pendingRequests = [];

    await startTestRuntime({ services: { ...services } });

    expect(expectedRequests).toHaveLength(15);
    expect(services.reminderScheduler.pendingRequests).toEqual(expectedRequests);
  });

  it('skips Monday after its completion, and restores it on undo', async () => {
    const evening = createRoutine({ reminderTime: '18:00', weekdays: [1, 3, 5] });
    const runtime = await startTestRuntime({ now: '2027-03-01T10:00', routines: [evening] });
    const key = getRegularKey(evening.id, '2027-03-01');

    await completeOccurrence(runtime, key);
    await waitForReplan();
    expect(listPendingTimes(runtime)[0]).toBe('2027-03-03T18:00');

    runtime.services.clock.setNow('2027-03-01T11:00');
    await undoCompletion(runtime, key);
    await waitForReplan();
    expect(listPendingTimes(runtime)[0]).toBe('2027-03-01T18:00');
  });

  it('leaves nothing pending for a routine turned off before its reminder', async () => {
    const runtime = await startTestRuntime(options);

    await updateRoutine(runtime, routine.id, { active: false });
    await waitForReplan();

    expect(listPendingTimes(runtime)).toEqual([]);
  });

  it('keeps 15:00 after a flight from Berlin to New York', async () => {
    setTimeZone('Europe/Berlin');
    const runtime = await startTestRuntime({
      ...options,
      routines: [{ ...routine, reminderTime: '15:00' }],
    });
    expect(listPendingTimes(runtime)[0]).toBe('2027-03-01T14:00');

    setTimeZone('America/New_York');
    await resumeRuntime(runtime);

    expect(listPendingTimes(runtime)[0]).toBe('2027-03-01T20:00');
  });

  it('extends the plan at midnight', async () => {
    const runtime = await startTestRuntime(options);

    runtime.services.clock.setNow('2027-03-02T00:00');
    runtime.clockStore.setState({ today: '2027-03-02' });
    await waitForReplan();

    expect(listPendingTimes(runtime).at(-1)).toBe('2027-03-16T08:00');
  });

  it('plans an event that sync writes', async () => {
    const runtime = await startTestRuntime({});
    const event = createEvent({ date: '2027-06-01', time: '15:00', reminderOffsetMin: 60 });

    await runtime.database.write(
      (transaction) => saveRows(transaction, 'events', [event]),
      'remote',
    );
    await waitForReplan();

    expect(runtime.services.reminderScheduler.pendingRequests).toEqual([
      {
        id: `event:${event.id}:2027-06-01`,
        fireAt: '2027-06-01T14:00:00.000Z',
        category: 'event',
        title: 'Dentist',
        body: 'Tuesday, June 1 at 15:00',
      },
    ]);
  });

  it('translates the text and the buttons after a language change', async () => {
    const runtime = await startTestRuntime(options);
    const scheduler = runtime.services.reminderScheduler;

    await updateSettings(runtime, { language: 'ja' });
    await waitForReplan();

    expect(scheduler.pendingRequests[0]?.body).toBe('ルーティンの時間です。');
    expect(scheduler.setLabels.mock.calls.map(([labels]) => labels.done)).toEqual(['Done', '完了']);
  });

  it('asks to open the app where the limit ends the plan', async () => {
    const routines = Array.from({ length: 5 }, () => createRoutine({ reminderTime: '08:00' }));
    const { services } = await startTestRuntime({ ...options, routines });

    expect(services.reminderScheduler.pendingRequests).toHaveLength(61);
    expect(services.reminderScheduler.pendingRequests.at(-1)).toMatchObject({
      fireAt: '2027-03-13T08:00:00.000Z',
      body: 'Open Taproot to schedule the next ones.',
      category: null,
    });
  });

  it('leaves exactly the last plan of twenty rapid edits, one run at a time', async () => {
    const runtime = await startTestRuntime(options);
    const scheduler = runtime.services.reminderScheduler;
    const finishFunctions: (() => void)[] = [];
    scheduler.schedule.mockClear().mockImplementationOnce(async (requests) => {
      await new Promise<void>((resolve) => finishFunctions.push(resolve));
      scheduler.pendingRequests = requests;
    });

    for (let minute = 10; minute < 30; minute++) {
      await updateRoutine(runtime, routine.id, { reminderTime: `09:${minute}` });
    }
    await waitForReplan();
    expect(scheduler.schedule).toHaveBeenCalledTimes(1);
    finishFunctions.forEach((finish) => finish());
    await waitForReplan();

    expect(scheduler.schedule).toHaveBeenCalledTimes(2);
    expect(listPendingTimes(runtime).map((time) => time.slice(11))).toEqual(
      Array(15).fill('09:29'),
    );
  });

  it('reports a failed run and retries on the next trigger', async () => {
    const services = createFakeServices(options.now);
    const error = new Error('schedule failed');
    silenceErrorReports(services);
    services.reminderScheduler.schedule.mockRejectedValueOnce(error);
    const runtime = await startTestRuntime({ ...options, services });

    await resumeRuntime(runtime);

    expect(services.reportError).toHaveBeenCalledWith(error);
    expect(listPendingTimes(runtime)).toHaveLength(15);
  });

  it('reads no history', async () => {
    const runtime = await createTestRuntime({
      now: '2028-03-01T07:00',
      routines: [routine],
      occurrences: createDailyOccurrences(routine, '2027-03-01', '2028-03-01'),
      events: [createEvent({ reminderOffsetMin: 0 }), createEvent({ date: '2028-04-01' })],
    });
    runtime.services.sqlite.readRowCount = 0;

    await runtime.reminders.refresh();

    // The routine and today's occurrence.
    expect(runtime.services.sqlite.readRowCount).toBe(2);
  });
});

describe('permission', () => {
  function startWithPermission(permission: ReminderPermission) {
    const services = createFakeServices(options.now);
    services.reminderScheduler.permission = permission;
    return startTestRuntime({ ...options, services });
  }

  it('does not prompt at launch', async () => {
    const { services } = await startWithPermission('undetermined');

    expect(services.reminderScheduler.requestPermission).not.toHaveBeenCalled();
  });

  it('schedules once the prompt is accepted', async () => {
    const runtime = await startWithPermission('undetermined');

    await runtime.reminders.requestPermissionIfNeeded();

    expect(listPendingTimes(runtime)).toHaveLength(15);
  });

  it('does not prompt when only the system settings can grant it', async () => {
    const { reminders, services } = await startWithPermission('denied');

    await reminders.requestPermissionIfNeeded();

    expect(services.reminderScheduler.requestPermission).not.toHaveBeenCalled();
  });

  it('schedules nothing while denied, and everything on resume once granted', async () => {
    const runtime = await startWithPermission('denied');
    expect(listPendingTimes(runtime)).toEqual([]);

    runtime.services.reminderScheduler.permission = 'granted';
    await resumeRuntime(runtime);

    expect(listPendingTimes(runtime)).toHaveLength(15);
  });

  it('schedules without exact alarms', async () => {
    expect(listPendingTimes(await startWithPermission('inexact'))).toHaveLength(15);
  });

  it.each([
    ['denied', 'notifications'],
    ['inexact', 'alarms'],
  ] as const)('opens the settings for %s at the %s page', async (permission, expectedPage) => {
    const { reminders, services } = await startWithPermission(permission);

    await reminders.resolveRestriction();

    expect(services.reminderScheduler.openSettings).toHaveBeenCalledWith(expectedPage);
  });
});
