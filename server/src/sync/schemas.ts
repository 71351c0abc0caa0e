import { z } from 'zod';
import { idSchema, timestampSchema } from './fieldSchemas.js';
import { COLLECTIONS, rowSchemas } from './rowSchemas.js';

const collectionSchema = z.enum(COLLECTIONS).meta({ id: 'Collection' });

const changesSchema = z
  .object({
    categories: z.array(rowSchemas.categories),
    routines: z.array(rowSchemas.routines),
    occurrences: z.array(rowSchemas.occurrences),
    records: z.array(rowSchemas.records),
    events: z.array(rowSchemas.events),
  })
  .meta({ id: 'Changes' });

export const syncRequestSchema = z
  .object({
    since: timestampSchema
      .nullable()
      .meta({ description: '`serverTime` of the previous response; null on the first sync.' }),
    changes: changesSchema,
  })
  .meta({ id: 'SyncRequest' });

/** `syncRequestSchema` with rows left unchecked, so that an invalid row rejects only itself. */
export const syncEnvelopeSchema = syncRequestSchema.extend({
  changes: z.partialRecord(collectionSchema, z.array(z.unknown())),
});

const rejectedRowSchema = z
  .object({
    collection: collectionSchema,
    id: z.string().nullable().meta({ description: 'Null when the row has no string `id`.' }),
    status: z.int(),
    code: z.enum(['invalid_row']),
    detail: z.string().optional(),
  })
  .meta({ id: 'RejectedRow' });

const purgedRowSchema = z
  .object({ collection: collectionSchema, id: idSchema })
  .meta({ id: 'PurgedRow' });

export const syncResponseSchema = z
  .object({
    serverTime: z.string().meta({ description: 'Opaque cursor: the next `since`.' }),
    serverClockTime: timestampSchema,
    changes: changesSchema,
    hasMore: z.boolean(),
    rejectedRows: z.array(rejectedRowSchema),
    purgedRows: z.array(purgedRowSchema),
  })
  .meta({ id: 'SyncResponse' });

export type RejectedRow = z.infer<typeof rejectedRowSchema>;
export type PurgedRow = z.infer<typeof purgedRowSchema>;
export type SyncEnvelope = z.infer<typeof syncEnvelopeSchema>;
export type SyncResponse = z.infer<typeof syncResponseSchema>;
