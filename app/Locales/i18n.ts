// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/ja.js';
import '@formatjs/intl-pluralrules/locale-data/ko.js';
import '@formatjs/intl-pluralrules/locale-data/zh.js';

import { type Language, LANGUAGES } from '@Types/settings';
import { createInstance, type i18n as I18n } from 'i18next';

import en from './en.json';
import es from './es.json';
import ja from './ja.json';
import ko from './ko.json';
import zh from './zh.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each language's name for itself. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  ko: '한국어',
  en: 'English',
  ja: '日本語',
  zh: '简体中文',
  es: 'Español',
};

/** The first of the device's languages that the app supports, or English. */
export function selectDeviceLanguage(languageCodes: readonly string[]): Language {
  const supported = languageCodes.flatMap((code) =>
    LANGUAGES.filter((language) => language === code),
  );
  return supported[0] ?? 'en';
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: {
      en: { translation: en },
      es: { translation: es },
      ja: { translation: ja },
      ko: { translation: ko },
      zh: { translation: zh },
    },
    // Nothing is rendered as HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
