import type { DateString } from './entities';

export interface AppliedSuggestion {
  weekStart: DateString;
}
