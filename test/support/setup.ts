import { timeoutManager } from '@tanstack/react-query';
import fc from 'fast-check';

import { setTimeZone } from './timeZone';

// Jest prints a stack trace with each log line, and React's are hundreds of frames long.
Error.stackTraceLimit = 15;

fc.configureGlobal({ seed: 20270301 });

// A cached query's garbage-collection timer must not keep the Jest worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

// Hermes lacks these, so code that relies on one must fail here too.
for (const name of ['PluralRules', 'Segmenter', 'RelativeTimeFormat', 'ListFormat']) {
  Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(Array.prototype, 'toSorted');

afterEach(() => setTimeZone('UTC'));
