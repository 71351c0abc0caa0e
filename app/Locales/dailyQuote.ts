import { toDayNumber } from '@Domain/dates';
import type { DateString } from '@Types/entities';
import type { Language } from '@Types/settings';

import quotes from './quotes.json';

export type Quote = (typeof quotes)[number];

/** Cycles through the language's quotes, so none repeats before all have been shown. */
export function selectDailyQuote(language: Language, date: DateString): Quote | undefined {
  const candidates = quotes.filter((quote) => quote.language === language);
  return candidates[toDayNumber(date) % candidates.length];
}
