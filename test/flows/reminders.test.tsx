import { createFakeServices } from '@Test/fakes/fakeServices';
import { createEvent, createRoutine } from '@Test/support/factories';
import { enterText, pressControl, renderApp, resumeApp } from '@Test/support/renderApp';
import { readRows } from '@Test/support/testRuntime';
import { act, screen, waitFor } from '@testing-library/react-native';
import type { ReminderPermission } from '@Types/reminders';

const routine = createRoutine({ reminderTime: '09:00' });

function createServices(permission: ReminderPermission, now?: string) {
  const services = createFakeServices(now);
  services.reminderScheduler.permission = permission;
  return services;
}

function createTap(notificationId: string) {
  return { responseId: notificationId, notificationId, action: 'open', opensApp: true } as const;
}

async function addRoutineWithReminder() {
  await pressControl('Add');
  await pressControl('Routine');
  await enterText('Name', 'Stretch');
  await pressControl(/^Reminder/, 'switch');
  await pressControl('Save');
}

it('acceptance check 8: a reminder saves while denied, and a banner explains', async () => {
  const runtime = await renderApp({ services: createServices('denied') });
  const scheduler = runtime.services.reminderScheduler;
  expect(screen.queryByText('Reminders are off')).toBeNull();

  await addRoutineWithReminder();

  expect(await screen.findByText('Reminders are off')).toBeOnTheScreen();
  expect(await readRows(runtime, 'routines')).toMatchObject([{ reminderTime: '08:00' }]);
  expect(scheduler.pendingRequests).toEqual([]);

  await pressControl('Settings', 'tab');
  expect(await screen.findByText('Turned off in system settings')).toBeOnTheScreen();
  await pressControl(/Reminders are off/);
  expect(scheduler.openSettings).toHaveBeenCalledWith('notifications');
});

it('asks for permission when the first reminder is saved', async () => {
  const { services } = await renderApp({ services: createServices('undetermined') });
  expect(services.reminderScheduler.requestPermission).not.toHaveBeenCalled();

  await addRoutineWithReminder();

  await waitFor(() => expect(services.reminderScheduler.pendingRequests).not.toEqual([]));
  expect(services.reminderScheduler.requestPermission).toHaveBeenCalledTimes(1);
});

it('clears the late banner on resume once exact alarms are allowed', async () => {
  const runtime = await renderApp({ services: createServices('inexact'), routines: [routine] });
  await screen.findByText('Reminders may arrive late');

  runtime.services.reminderScheduler.permission = 'granted';
  await resumeApp(runtime);

  await waitFor(() => expect(screen.queryByText('Reminders may arrive late')).toBeNull());
});

it("opens the reminder's own day from a cold start", async () => {
  const services = createServices('granted', '2027-03-02T00:20');
  services.reminderScheduler.emit(createTap(`routine:${routine.id}:2027-03-01`));

  await renderApp({ services, routines: [routine] });

  expect(await screen.findByRole('heading', { name: /Monday, March 1/ })).toBeOnTheScreen();
});

it("opens a tapped event over a quick action's editor, and keeps that editor's input", async () => {
  const event = createEvent({ reminderOffsetMin: 0 });
  const services = createServices('granted');
  services.quickActions.emit('newEvent');
  await renderApp({ services, events: [event] });
  await enterText('Title', 'Haircut');

  await act(async () => services.reminderScheduler.emit(createTap(`event:${event.id}:2027-03-01`)));
  await screen.findByDisplayValue('Dentist');
  await pressControl('Close');

  expect(await screen.findByDisplayValue('Haircut')).toBeOnTheScreen();
});

it('translates the quick actions', async () => {
  const { services } = await renderApp({ settings: { language: 'es' } });

  expect(services.quickActions.setTitles).toHaveBeenLastCalledWith({
    newRoutine: 'Nueva rutina',
    newEvent: 'Nuevo evento',
  });
});
