import { getRuntime } from '@Store/runtime';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../App';
import { createTestRuntime, type TestRuntime, type TestRuntimeOptions } from './testRuntime';

type Role = Parameters<typeof screen.findByRole>[0];

async function mountApp(runtime: TestRuntime): Promise<TestRuntime> {
  render(<App services={runtime.services} />);
  await screen.findAllByRole('tab', { includeHiddenElements: true });
  return runtime;
}

/** Launches the whole app on the given rows. */
export async function renderApp(options?: TestRuntimeOptions): Promise<TestRuntime> {
  return mountApp(await createTestRuntime(options));
}

/** A cold start on the same device: the database and the files persist, and the stores do not. */
export async function relaunchApp(runtime: TestRuntime, now?: string): Promise<TestRuntime> {
  screen.unmount();
  await runtime.database.read(() => Promise.resolve());
  const services = { ...runtime.services };
  if (now) services.clock.setNow(now);
  return mountApp({ ...(await getRuntime(services)), services });
}

/** Sends the app to the background and brings it back, at `now` if given. */
export async function resumeApp({ services }: TestRuntime, now?: string): Promise<void> {
  await act(async () => {
    services.lifecycle.emit('background');
    if (now) services.clock.setNow(now);
    services.lifecycle.emit('foreground');
  });
}

/** Waits for a control and taps it. */
export async function pressControl(name: string | RegExp, role: Role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

/** Waits for a field and replaces its text. */
export async function enterText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
