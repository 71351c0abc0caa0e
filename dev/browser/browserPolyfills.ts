import { BackHandler, InteractionManager, TextInput } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Escape acts as Android Back. */
function installBackHandler() {
  let listeners: BackListener[] = [];
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners = [listener, ...listeners];
    return { remove: () => (listeners = listeners.filter((other) => other !== listener)) };
  };
  window.addEventListener('keydown', ({ key, timeStamp }) => {
    if (key === 'Escape')
      listeners.some((listener) => listener({ type: 'hardwareBackPress', timeStamp }));
  });
}

/** react-native-progress animates an SVG, which passes the native-only `collapsable` to the DOM. */
function ignoreCollapsableWarning() {
  const logError = console.error;
  console.error = (...details: unknown[]) => {
    if (!details.includes('collapsable')) logError(...details);
  };
}

const STYLE_RULES = [
  'input, textarea { outline: none }',
  '* { scrollbar-width: none }',
  // expo-checkbox adds a transparent input, which would take focus inside the row's own checkbox.
  '[role=checkbox] input { display: none }',
  // A browser scrolls an `overflow: hidden` box to reveal the focus, which would lift a sheet.
  '[role=dialog] > div { overflow: clip !important }',
];

/** Adds the React Native APIs that react-native-web lacks. */
export function installBrowserPolyfills(): void {
  installBackHandler();
  ignoreCollapsableWarning();
  // Without a deadline, lists wait for an idle callback that Chromium skips while scrolling.
  // eslint-disable-next-line @typescript-eslint/no-deprecated -- react-native-web still uses it.
  InteractionManager.setDeadline(16);
  // BottomSheetTextInput calls it on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

  const style = document.createElement('style');
  style.textContent = STYLE_RULES.join('\n');
  document.head.append(style);
}
