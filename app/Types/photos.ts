import type { OccurrenceKey } from './entities';

/** Identifies a record, and the occurrence to create it for when it is not stored yet. */
export interface RecordTarget {
  recordId: string;
  occurrence: OccurrenceKey;
}
