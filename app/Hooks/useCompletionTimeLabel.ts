import { getLocalDate } from '@Domain/dates';
import type { DateString, Timestamp } from '@Types/entities';

import { useFormatter } from './useFormatter';

/** The function returns undefined for a `completedAt` outside `date`, whose time would mislead. */
export function useCompletionTimeLabel() {
  const { formatTimeOfInstant } = useFormatter();
  return (date: DateString, completedAt: Timestamp): string | undefined =>
    getLocalDate(new Date(completedAt)) === date ? formatTimeOfInstant(completedAt) : undefined;
}
