import { MAX_LENGTH } from '@Constants/limits';
import { CATEGORY_COLORS, REPEAT_TYPES, type Schedule } from '@Types/entities';
import { z } from 'zod/mini';

import { sanitizeText } from './sanitizeText';
import { measureLength } from './text';

/** The `params` of an issue that the user can correct. Forms translate it. */
export type InputViolation =
  { rule: 'required' } | { rule: 'tooLong'; max: number } | { rule: 'weekdayRequired' };

function describeViolation(params: InputViolation) {
  return { params };
}

function createTextSchema(max: number) {
  return z.string().check(
    z.overwrite(sanitizeText),
    z.refine((text) => measureLength(text) <= max, describeViolation({ rule: 'tooLong', max })),
  );
}

function createNameSchema(max: number) {
  return createTextSchema(max).check(
    z.refine((text) => text !== '', describeViolation({ rule: 'required' })),
  );
}

const timeSchema = z.iso.time({ precision: -1 });

export const noteSchema = createTextSchema(MAX_LENGTH.note);

export const categoryInputSchema = z.object({
  name: createNameSchema(MAX_LENGTH.categoryName),
  color: z.enum(CATEGORY_COLORS),
});

export const eventInputSchema = z.object({
  title: createNameSchema(MAX_LENGTH.eventTitle),
  date: z.iso.date(),
  time: z.nullable(timeSchema),
  /** An empty note is stored as null. */
  note: noteSchema,
  reminderOffsetMin: z.nullable(z.int().check(z.gte(0))),
});

const routineFieldsSchema = z.object({
  name: createNameSchema(MAX_LENGTH.routineName),
  iconName: z.string().check(z.overwrite(sanitizeText)),
  categoryId: z.nullable(z.string()),
  repeatType: z.enum(REPEAT_TYPES),
  weekdays: z.array(z.int().check(z.gte(0), z.lte(6))),
  reminderTime: z.nullable(timeSchema),
  active: z.boolean(),
});

const weekdayCheck = z.refine<Partial<Schedule>>(
  ({ repeatType, weekdays = [] }) => repeatType !== 'weekdays' || weekdays.length > 0,
  { path: ['weekdays'], ...describeViolation({ rule: 'weekdayRequired' }) },
);

export const routineInputSchema = routineFieldsSchema.check(weekdayCheck);
/** A patch that sets `repeatType` to `weekdays` must include `weekdays`. */
export const routinePatchSchema = z.partial(routineFieldsSchema).check(weekdayCheck);

export type CategoryInput = z.infer<typeof categoryInputSchema>;
export type EventInput = z.infer<typeof eventInputSchema>;
export type RoutineInput = z.infer<typeof routineInputSchema>;
export type RoutinePatch = Partial<RoutineInput>;
