import {
  categoryInputSchema,
  dateSchema,
  eventInputSchema,
  noteSchema,
  routineFieldsSchema,
} from '@Domain/inputSchemas';
import {
  type Collection,
  type EntityByCollection,
  OCCURRENCE_STATUSES,
  RESOLUTIONS,
} from '@Types/entities';
import { z } from 'zod/v3';

/** Increment it for any change that an older release would misread, and keep reading version 1. */
export const FORMAT_VERSION = 1;
export const BACKUP_JSON_NAME = 'backup.json';

export function getPhotoEntryName(key: string): string {
  return `photos/${key}.jpg`;
}

// A photo key becomes a file name, so this pattern also keeps it inside the photo directory.
const idSchema = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);
const timestampSchema = z.string().datetime({ precision: 3 });
const syncedFields = { id: idSchema, updatedAt: timestampSchema, deleted: z.literal(false) };
const { repeatType, weekdays, active } = routineFieldsSchema.shape;

export const versionSchema = z.object({ formatVersion: z.number().int().min(1) });

/** The rows are validated separately, in chunks. */
export const documentSchema = z.object({
  exportedAt: z.optional(timestampSchema),
  categories: z.array(z.unknown()),
  routines: z.array(z.unknown()),
  occurrences: z.array(z.unknown()),
  records: z.array(z.unknown()),
  events: z.array(z.unknown()),
});

/** Built on the editors' rules, so that every restored row can be edited and synced. */
export const rowSchemas: { [C in Collection]: z.ZodType<EntityByCollection[C]> } = {
  categories: z.object({
    ...syncedFields,
    ...categoryInputSchema.shape,
    sortIndex: z.number().int().safe(),
  }),
  routines: z.object({
    ...syncedFields,
    ...routineFieldsSchema.shape,
    categoryId: z.nullable(idSchema),
    sortIndex: z.number().int().safe(),
    createdAt: dateSchema,
    previousSchedules: z.array(z.object({ endDate: dateSchema, repeatType, weekdays, active })),
  }),
  occurrences: z.object({
    ...syncedFields,
    routineId: idSchema,
    date: dateSchema,
    status: z.enum(OCCURRENCE_STATUSES),
    resolution: z.nullable(z.enum(RESOLUTIONS)),
    movedToDate: z.nullable(dateSchema),
    isMakeup: z.boolean(),
    originalDate: z.nullable(dateSchema),
    promptedAt: z.nullable(timestampSchema),
  }),
  records: z.object({
    ...syncedFields,
    occurrenceId: idSchema,
    note: z.nullable(noteSchema),
    photoRemoteKey: z.nullable(idSchema),
    completedAt: timestampSchema,
  }),
  events: z.object({ ...syncedFields, ...eventInputSchema.shape, note: z.nullable(noteSchema) }),
};
