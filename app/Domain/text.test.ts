import fc from 'fast-check';

import { sanitizeText } from './text';

it.each([
  ['outer spaces', '  Walk \n', 'Walk'],
  ['NUL', 'Wa\0lk', 'Walk'],
  ['a lone high surrogate', 'Walk \ud83d', 'Walk'],
  ['a lone low surrogate', 'a\ude00b', 'ab'],
  ['surrogates that only NUL separates', '\ud83d\0\ude00', ''],
])('removes %s', (_, text, expectedText) => {
  expect(sanitizeText(text)).toBe(expectedText);
});

it('keeps emoji and inner line breaks', () => {
  expect(sanitizeText('👨‍👩‍👧 산책\n散歩')).toBe('👨‍👩‍👧 산책\n散歩');
});

it('never returns NUL or a lone surrogate', () => {
  const codeUnit = fc.constantFrom('a', ' ', '\0', '\ud83d', '\ude00');
  fc.assert(
    fc.property(fc.string({ unit: codeUnit }), (text) => {
      expect(() => encodeURIComponent(sanitizeText(text))).not.toThrow();
      expect(sanitizeText(text)).not.toContain('\0');
    }),
  );
});
