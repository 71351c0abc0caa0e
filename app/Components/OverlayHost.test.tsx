import { createRoutine } from '@Test/support/factories';
import { pressControl, renderApp } from '@Test/support/renderApp';
import type { TestRuntime } from '@Test/support/testRuntime';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

afterEach(() => jest.restoreAllMocks());

async function openCategorySheet() {
  await renderApp({ routines: [createRoutine()] });
  await pressControl('Routines and events');
  await pressControl(/^Categories/);
  await pressControl('New category');
  await screen.findByLabelText('Category name');
}

function isBackSwipeEnabled(): unknown {
  return screen.UNSAFE_getAllByType(ScreenStackItem).at(-1)?.props.gestureEnabled;
}

it('dismisses the keyboard when a sheet opens over a form', async () => {
  await renderApp();
  await pressControl('Add');
  await pressControl('Routine');
  await screen.findByLabelText('Name');
  const dismiss = jest.spyOn(Keyboard, 'dismiss');

  await pressControl('New category');

  expect(dismiss).toHaveBeenCalledTimes(1);
});

it('disables the iOS back swipe while a sheet is open', async () => {
  await openCategorySheet();
  expect(isBackSwipeEnabled()).toBe(false);

  await pressControl('Close');

  // The navigator disables the gesture on Android, where the system handles it.
  await waitFor(() => expect(isBackSwipeEnabled()).toBe(Platform.OS === 'ios'));
});

it('closes the sheet on Android Back, and stays on its screen', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openCategorySheet();
  // BackHandler calls the most recent listener first.
  const pressBack = addEventListener.mock.lastCall?.[1] as () => boolean;

  await act(async () => expect(pressBack()).toBe(true));

  expect(screen.queryByLabelText('Category name')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New category' })).toBeOnTheScreen();
});

async function showToast({ interfaceStore }: TestRuntime) {
  await act(async () => interfaceStore.setState({ toast: { kind: 'error', message: 'Failed' } }));
  // The fade-in runs on the native driver, so the rendered opacity stays 0.
  return screen.findByText('Failed', { includeHiddenElements: true });
}

it('shows a toast that interrupts the hide animation of the previous one', async () => {
  const runtime = await renderApp();
  await showToast(runtime);
  act(() => runtime.interfaceStore.setState({ toast: null }));

  expect(await showToast(runtime)).toBeOnTheScreen();
});

it('dismisses a toast when it is pressed', async () => {
  const runtime = await renderApp();

  // Unlike `fireEvent`, `userEvent` reaches only a handler that a native view has received.
  await userEvent.press(await showToast(runtime));

  expect(runtime.interfaceStore.getState().toast).toBeNull();
});
