import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

// PostgreSQL returns UUIDs in lowercase, so another spelling would not match the client's row.
export const idSchema = z
  .string()
  .regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, 'Expected a lowercase UUID')
  .meta({ id: 'Id', description: 'A lowercase UUID of any version.' });

export const dateSchema = z.iso.date().meta({ id: 'CalendarDate', description: 'YYYY-MM-DD' });

export const timeSchema = z.iso
  .time({ precision: -1 })
  .meta({ id: 'TimeOfDay', description: 'HH:mm' });

export const timestampSchema = z.iso
  .datetime({ abort: true })
  .overwrite((timestamp) => new Date(timestamp).toISOString())
  .meta({ id: 'Timestamp', description: 'ISO 8601 in UTC. Responses always have milliseconds.' });

// PostgreSQL cannot store either kind of character.
export const textSchema = z
  .string()
  .refine((text) => !/[\0\p{Surrogate}]/u.test(text), 'Contains NUL or a lone surrogate');

function hasAtMostGraphemes(text: string, maxCount: number): boolean {
  return text.length <= maxCount || countGraphemes(text.trim()) <= maxCount;
}

/** Counts length as the app does: in graphemes, after trimming. The text itself is not trimmed. */
export function createLimitedTextSchema(maxGraphemeCount: number) {
  const description = `At most ${maxGraphemeCount} graphemes after trimming`;
  return textSchema
    .refine((text) => hasAtMostGraphemes(text, maxGraphemeCount), description)
    .meta({ description });
}

export function createNameSchema(maxGraphemeCount: number) {
  return createLimitedTextSchema(maxGraphemeCount)
    .refine((text) => text.trim() !== '', 'Must not be blank')
    .meta({ description: `1 to ${maxGraphemeCount} graphemes after trimming` });
}
