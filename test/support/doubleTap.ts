import { act, fireEvent, screen } from '@testing-library/react-native';

/** Taps `firstName`, then the button that replaces it, with no time passing in between. */
export async function doubleTap(firstName: string | RegExp, secondName: string): Promise<void> {
  const firstButton = await screen.findByRole('button', { name: firstName });
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'] });
  try {
    await act(async () => fireEvent.press(firstButton));
    await act(async () => fireEvent.press(screen.getByRole('button', { name: secondName })));
  } finally {
    jest.useRealTimers();
  }
}
