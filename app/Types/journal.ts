import type { DateString, Timestamp } from './entities';

/** The sort key of an entry. The journal lists entries in descending order of these fields. */
export interface JournalCursor {
  /** The date of the occurrence, which is earlier than `completedAt` for a day settled later. */
  date: DateString;
  completedAt: Timestamp;
  recordId: string;
}

/** A record that has a note or a photo. */
export interface JournalEntry extends JournalCursor {
  routineId: string;
  note: string | null;
  photoKey: string | null;
}

export interface JournalFilter {
  routineId?: string;
  isPhotoRequired?: boolean;
  /** The note must contain each of its words, ignoring case and accents. */
  searchQuery?: string;
}
