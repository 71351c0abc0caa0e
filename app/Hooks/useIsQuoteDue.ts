import { useClock } from './useClock';
import { useSetting } from './useSetting';

/** True from the first launch or resume of a day until that day's quote is dismissed. */
export function useIsQuoteDue(): boolean {
  const isQuoteEnabled = useSetting('isQuoteEnabled');
  const lastQuoteDate = useSetting('lastQuoteDate');
  const foregroundDate = useClock('foregroundDate');
  return isQuoteEnabled && lastQuoteDate !== foregroundDate;
}
