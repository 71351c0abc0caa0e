/** Maximum lengths in graphemes, counted after trimming. */
export const MAX_LENGTH = {
  routineName: 60,
  categoryName: 60,
  eventTitle: 80,
  note: 1000,
} as const;

/** Minutes before an event at which its reminder can fire. */
export const EVENT_REMINDER_OFFSETS = [0, 10, 60, 1440] as const;

export const MAX_PHOTO_EDGE_PIXELS = 1600;
export const MAX_PHOTO_BYTES = 500_000;

export const SORT_INDEX_GAP = 1024;
