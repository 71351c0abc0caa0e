import { z } from 'zod';
import {
  createLimitedTextSchema,
  createNameSchema,
  dateSchema,
  idSchema,
  textSchema,
  timeSchema,
  timestampSchema,
} from './fieldSchemas.js';

/** Parents precede their children. */
export const COLLECTIONS = ['categories', 'routines', 'occurrences', 'records', 'events'] as const;

export type Collection = (typeof COLLECTIONS)[number];

const commonFields = {
  id: idSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean(),
  isRestore: z.boolean().optional().meta({
    description:
      'Requests only. The row comes from a backup or import and may replace a purged ID.',
  }),
};

const scheduleFields = {
  repeatType: z.enum(['daily', 'weekdays']),
  weekdays: z.array(z.int().min(0).max(6)).meta({ description: '0 is Sunday.' }),
  active: z.boolean(),
};

const noteSchema = createLimitedTextSchema(1000).nullable();

const categorySchema = z
  .object({
    ...commonFields,
    name: createNameSchema(60),
    color: z.enum(['amber', 'green', 'violet', 'blue', 'rose', 'teal']),
    sortIndex: z.int(),
  })
  .meta({ id: 'Category' });

const previousScheduleSchema = z
  .object({ endDate: dateSchema, ...scheduleFields })
  .meta({ id: 'PreviousSchedule' });

const routineSchema = z
  .object({
    ...commonFields,
    ...scheduleFields,
    categoryId: idSchema.nullable(),
    name: createNameSchema(60),
    iconName: textSchema,
    reminderTime: timeSchema.nullable(),
    sortIndex: z.int(),
    createdAt: dateSchema,
    previousSchedules: z.array(previousScheduleSchema),
  })
  .meta({ id: 'Routine' });

const occurrenceSchema = z
  .object({
    ...commonFields,
    routineId: idSchema,
    date: dateSchema,
    status: z.enum(['done', 'missed', 'rested', 'unsettled', 'moved']),
    resolution: z.enum(['pickup', 'moved', 'turnedOff']).nullable(),
    movedToDate: dateSchema.nullable(),
    isMakeup: z.boolean(),
    originalDate: dateSchema.nullable(),
    promptedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Occurrence' });

const recordSchema = z
  .object({
    ...commonFields,
    occurrenceId: idSchema,
    note: noteSchema,
    photoRemoteKey: idSchema.nullable(),
    completedAt: timestampSchema,
  })
  .meta({ id: 'Record' });

const eventSchema = z
  .object({
    ...commonFields,
    title: createNameSchema(80),
    date: dateSchema,
    time: timeSchema.nullable(),
    note: noteSchema,
    reminderOffsetMin: z.int().min(0).nullable(),
  })
  .meta({ id: 'Event' });

export const rowSchemas = {
  categories: categorySchema,
  routines: routineSchema,
  occurrences: occurrenceSchema,
  records: recordSchema,
  events: eventSchema,
} satisfies Record<Collection, z.ZodType>;

export type RowOf<Name extends Collection> = z.infer<(typeof rowSchemas)[Name]>;
export type Row = RowOf<Collection>;
