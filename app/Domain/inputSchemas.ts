import { MAX_LENGTH } from '@Constants/limits';
import { CATEGORY_COLORS, REPEAT_TYPES, type Schedule } from '@Types/entities';
import { z } from 'zod/v3';

import { measureLength, sanitizeText } from './text';

/** The `params` of an issue that the user can correct. Forms translate it. */
export type InputViolation =
  { rule: 'required' } | { rule: 'tooLong'; max: number } | { rule: 'weekdayRequired' };

function describeViolation(params: InputViolation) {
  return { params };
}

function createTextSchema(max: number) {
  return z
    .string()
    .transform(sanitizeText)
    .refine((text) => measureLength(text) <= max, describeViolation({ rule: 'tooLong', max }));
}

function createNameSchema(max: number) {
  return createTextSchema(max).refine(
    (text) => text !== '',
    describeViolation({ rule: 'required' }),
  );
}

const timeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const dateSchema = z.string().date();

export const noteSchema = createTextSchema(MAX_LENGTH.note);

export const categoryInputSchema = z.object({
  name: createNameSchema(MAX_LENGTH.categoryName),
  color: z.enum(CATEGORY_COLORS),
});

export const eventInputSchema = z.object({
  title: createNameSchema(MAX_LENGTH.eventTitle),
  date: dateSchema,
  time: z.nullable(timeSchema),
  /** An empty note is stored as null. */
  note: noteSchema,
  reminderOffsetMin: z.nullable(z.number().int().safe().min(0)),
});

export const routineFieldsSchema = z.object({
  name: createNameSchema(MAX_LENGTH.routineName),
  iconName: z.string().transform(sanitizeText),
  categoryId: z.nullable(z.string()),
  repeatType: z.enum(REPEAT_TYPES),
  weekdays: z.array(z.number().int().min(0).max(6)),
  reminderTime: z.nullable(timeSchema),
  active: z.boolean(),
});

function hasWeekday({ repeatType, weekdays = [] }: Partial<Schedule>): boolean {
  return repeatType !== 'weekdays' || weekdays.length > 0;
}

const weekdayIssue = { path: ['weekdays'], ...describeViolation({ rule: 'weekdayRequired' }) };

export const routineInputSchema = routineFieldsSchema.refine(hasWeekday, weekdayIssue);
/** A patch that sets `repeatType` to `weekdays` must include `weekdays`. */
export const routinePatchSchema = routineFieldsSchema.partial().refine(hasWeekday, weekdayIssue);

export type CategoryInput = z.infer<typeof categoryInputSchema>;
export type EventInput = z.infer<typeof eventInputSchema>;
export type RoutineInput = z.infer<typeof routineInputSchema>;
export type RoutinePatch = Partial<RoutineInput>;
