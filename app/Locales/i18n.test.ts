import en from './en.json';
import es from './es.json';
import { createI18n, selectDeviceLanguage } from './i18n';
import ja from './ja.json';
import ko from './ko.json';
import zh from './zh.json';

function flattenStrings(node: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(node).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string'
      ? [[prefix + key, value] as [string, string]]
      : flattenStrings(value, `${prefix}${key}.`),
  );
}

/** A singular form may spell out its count, so `count` is optional there. */
function getPlaceholdersByKey(strings: object): Record<string, string[]> {
  return Object.fromEntries(
    flattenStrings(strings).map(([key, text]) => {
      const names = new Set(text.match(/(?<={{)\w+/g));
      if (key.endsWith('_one')) names.delete('count');
      return [key, [...names].sort()];
    }),
  );
}

describe.each(Object.entries({ es, ja, ko, zh }))('%s', (_language, strings) => {
  it('has the keys and placeholders of English', () => {
    expect(getPlaceholdersByKey(strings)).toEqual(getPlaceholdersByKey(en));
  });

  it('has no empty string', () => {
    expect(flattenStrings(strings).filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('leaves no English sentence untranslated', () => {
    const englishByKey = new Map(flattenStrings(en));
    const sentences = flattenStrings(strings).filter(([, text]) =>
      /[a-z]{2,} [a-z]{2,}/.test(text),
    );

    expect(sentences.filter(([key, text]) => englishByKey.get(key) === text)).toEqual([]);
  });
});

// The test set-up removes the engine's Intl.PluralRules, as on Hermes.
it.each([
  ['en', 1, '1 day'],
  ['en', 0, '0 days'],
  ['es', 1, '1 día'],
  ['es', 2, '2 días'],
  ['ko', 1, '1일'],
  ['ja', 2, '2日'],
  ['zh', 2, '2 天'],
] as const)('pluralizes in %s for %i', (language, count, expectedText) => {
  expect(createI18n(language).t('common.dayCount', { count })).toBe(expectedText);
});

it.each(['<b>&</b>', '{{count}}', '$t(common.save)', '$&'])('keeps the name %s as text', (name) => {
  expect(createI18n('en').t('note.completedTitle', { name })).toBe(`${name} is done`);
});

it('selects the first supported device language', () => {
  expect(selectDeviceLanguage(['de', 'ja', 'en'])).toBe('ja');
});

it('falls back to English when no device language is supported', () => {
  expect(selectDeviceLanguage(['de'])).toBe('en');
});
