import en from '@Locales/en.json';
import es from '@Locales/es.json';
import ja from '@Locales/ja.json';
import ko from '@Locales/ko.json';
import zh from '@Locales/zh.json';
import { completeOccurrence } from '@Store/occurrenceActions';
import { dropResponse } from '@Test/fakes/FakeNetwork';
import { createTestCloud, runBeforeResponse } from '@Test/support/account';
import { createEvent, createOccurrence, createRoutine } from '@Test/support/factories';
import { enterText, pressControl, renderApp, resumeApp } from '@Test/support/renderApp';
import { insertRows, readRows, type TestRuntimeOptions } from '@Test/support/testRuntime';
import { act, screen, waitFor } from '@testing-library/react-native';

const routine = createRoutine({ reminderTime: '20:00' });

let cloud: ReturnType<typeof createTestCloud>;

beforeEach(() => {
  cloud = createTestCloud();
});

async function renderSignedIn(options: TestRuntimeOptions = { routines: [routine] }) {
  const { services } = await cloud.createSignedInDevice(options);
  return renderApp({ services });
}

async function openAccount() {
  await pressControl('Settings', 'tab');
  await pressControl(/Sync across your devices|tester@example.com|Sign-in is unavailable/);
}

async function pressWhenEnabled(name: string) {
  await screen.findByRole('button', { name, disabled: false });
  await pressControl(name);
}

it('says that sign-in is unavailable in a build without a server', async () => {
  await renderApp({ services: { ...cloud.createServices(), apiConfig: null } });

  await openAccount();

  expect(await screen.findByText(/has no sync server/)).toBeOnTheScreen();
});

it('merges local data at sign-in', async () => {
  await renderApp({ services: cloud.createServices(), routines: [routine] });
  await openAccount();

  await pressControl('Sign in with Google');
  await pressWhenEnabled('Merge into my account');

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  expect(cloud.serverAccount.listRows('routines')).toHaveLength(1);
});

it('shows an incoming routine and schedules its reminder', async () => {
  const runtime = await renderSignedIn({});
  await cloud.createSignedInDevice({ routines: [routine] });

  await resumeApp(runtime);

  expect(await screen.findByRole('checkbox', { name: 'Stretch' })).toBeOnTheScreen();
  await waitFor(() => expect(runtime.services.reminderScheduler.pendingRequests).not.toEqual([]));
});

it('does not ask about a day that the launch sync settles', async () => {
  const deviceA = await cloud.createSignedInDevice({ routines: [routine] });
  const deviceB = await cloud.createSignedInDevice();
  await completeOccurrence(deviceA, createOccurrence(routine, '2027-03-01'));
  await deviceA.account.syncNow();
  cloud.clock.setNow('2027-03-02T08:00');
  let wasPromptShown: boolean | undefined;
  runBeforeResponse(deviceB, 'POST /sync', async () => {
    await screen.findByRole('checkbox', { name: 'Stretch' });
    wasPromptShown = screen.queryByRole('button', { name: 'Did it' }) !== null;
  });

  await renderApp({ services: deviceB.services });

  expect(await screen.findByRole('button', { name: /streak 1$/ })).toBeOnTheScreen();
  expect(wasPromptShown).toBe(false);
});

it('shows a banner after a rejected refresh until the user signs in again', async () => {
  const runtime = await renderSignedIn();
  cloud.server.revokeAllTokens();
  await resumeApp(runtime);

  await pressControl(/Sync has stopped/);
  await pressControl('Sign in with Google');

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  expect(runtime.settingsStore.getState().isSessionExpired).toBe(false);
});

it('lists a rejected row with its reason, and retries it', async () => {
  const services = cloud.createServices();
  services.network.intercept('POST /sync', (_forward, request) =>
    cloud.server.adapter({ ...request, data: String(request.data).replace('Dentist', '\\u0000') }),
  );
  await renderSignedIn({ services, events: [createEvent()] });
  await openAccount();
  expect(await screen.findByText(/didn't accept its contents/)).toBeOnTheScreen();

  await pressControl('Retry these');

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

it('sends the queue before signing out, and keeps the local copy', async () => {
  const runtime = await renderSignedIn();
  await openAccount();
  await act(() => insertRows(runtime, { events: [createEvent()] }));

  await pressControl(/^Sign out/);
  await pressWhenEnabled('Keep a copy on this phone');

  expect(await screen.findByText(/belongs to tester@example.com/)).toBeOnTheScreen();
  expect(cloud.serverAccount.listRows('events')).toHaveLength(1);
  expect(await readRows(runtime, 'events')).toHaveLength(1);
});

it('warns before removing a local copy that has unsent changes', async () => {
  const runtime = await renderSignedIn();
  await openAccount();
  await act(async () => {
    runtime.services.network.setOnline(false);
    await insertRows(runtime, { events: [createEvent()] });
  });

  await pressControl(/^Sign out/);
  await pressWhenEnabled('Remove from this phone');
  expect(await screen.findByText("1 change hasn't synced")).toBeOnTheScreen();
  await pressControl('Remove anyway');

  expect(await screen.findByRole('button', { name: 'Sign in with Google' })).toBeOnTheScreen();
  expect(await readRows(runtime, 'routines')).toEqual([]);
});

it('finishes an unconfirmed account deletion on retry', async () => {
  const runtime = await renderSignedIn();
  runtime.services.network.intercept('DELETE /account', dropResponse);
  await openAccount();
  await pressControl(/^Delete account/);
  await enterText('Type DELETE to confirm', 'DELETE');

  await pressControl('Delete account');
  expect(await screen.findByText(/couldn't be confirmed/)).toBeOnTheScreen();
  await pressWhenEnabled('Delete account');

  expect(await screen.findByRole('button', { name: 'Sign in with Google' })).toBeOnTheScreen();
  expect(await readRows(runtime, 'routines')).toEqual([]);
});

it.each([
  ['en', ' delete ', en],
  ['es', 'Eliminar', es],
  ['ko', '삭제'.normalize('NFD'), ko],
  ['ja', '削除\u3000', ja],
  ['zh', '删除', zh],
] as const)('deletes all data in %s after %j is typed', async (language, text, strings) => {
  const { confirmation, deleteData } = strings.account;
  const runtime = await renderApp({ routines: [routine], settings: { language } });
  await pressControl(strings.tabs.settings, 'tab');
  await pressControl(new RegExp(deleteData.subtitle));
  expect(await screen.findByRole('button', { name: deleteData.action })).toBeDisabled();

  await enterText(confirmation.label.replace('{{word}}', confirmation.word), text);
  await pressControl(deleteData.action);

  expect(await screen.findByText(deleteData.done)).toBeOnTheScreen();
  expect(await readRows(runtime, 'routines')).toEqual([]);
  expect(runtime.services.reminderScheduler.pendingRequests).toEqual([]);
});
