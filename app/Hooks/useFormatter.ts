import { createFormatter, type Formatter } from '@Locales/formatter';
import type { Language } from '@Types/settings';

import { useClock } from './useClock';
import { useSetting } from './useSetting';

/** `Intl.NumberFormat` is expensive to construct on Hermes, so components share formatters. */
const formatterCache = new Map<string, Formatter>();

function getFormatter(language: Language, uses24HourClock: boolean): Formatter {
  const cacheKey = `${language}/${String(uses24HourClock)}`;
  const formatter = formatterCache.get(cacheKey) ?? createFormatter(language, uses24HourClock);
  formatterCache.set(cacheKey, formatter);
  return formatter;
}

export function useFormatter(): Formatter {
  return getFormatter(useSetting('activeLanguage'), useClock('uses24HourClock'));
}
