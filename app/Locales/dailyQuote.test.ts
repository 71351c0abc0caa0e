import { addDays, listDates } from '@Domain/dates';
import { LANGUAGES } from '@Types/settings';

import { selectDailyQuote } from './dailyQuote';

const SIXTY_DAYS = listDates({ start: '2027-12-01', end: addDays('2027-12-01', 59) });

describe.each(LANGUAGES)('%s', (language) => {
  const quotes = SIXTY_DAYS.map((date) => selectDailyQuote(language, date));

  it('repeats no quote within 60 days', () => {
    expect(new Set(quotes.map((quote) => quote?.text)).size).toBe(60);
  });

  it('selects only attributed quotes in that language', () => {
    expect(quotes.filter((quote) => quote?.language !== language || !quote.author)).toEqual([]);
  });
});
