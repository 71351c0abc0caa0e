import type { DateString, OccurrenceKey } from '@Types/entities';
import { v5 as createUuidV5 } from 'uuid';

/** Part of the stored format: another namespace would give existing occurrences second IDs. */
const OCCURRENCE_NAMESPACE = '5b0f6c1e-7d43-4b8a-9c52-3e1a8f6d2b90';

/** Deterministic, so that two devices that settle the same occurrence write the same row. */
export function getOccurrenceId(key: OccurrenceKey): string {
  const date = key.originalDate ?? key.date;
  return createUuidV5(`${key.routineId}/${date}/${String(key.isMakeup)}`, OCCURRENCE_NAMESPACE);
}

/** The key of the occurrence on `date` that is not a makeup. */
export function getRegularKey(routineId: string, date: DateString): OccurrenceKey {
  return { routineId, date, isMakeup: false, originalDate: null };
}

/** Drops the other fields of a row or a due occurrence. */
export function pickOccurrenceKey({
  routineId,
  date,
  isMakeup,
  originalDate,
}: OccurrenceKey): OccurrenceKey {
  return { routineId, date, isMakeup, originalDate };
}
