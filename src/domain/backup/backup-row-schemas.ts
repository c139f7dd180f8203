// One row of each list in a backup file. Unknown fields are dropped; added fields are optional.
import { z } from 'zod';
import { formatDecimal, MAX_AMOUNT_CENTS, parseDecimal } from '../amount';
import {
  currencyCodeSchema,
  decimalsSchema,
  hourSchema,
  localDateTimeSchema,
  noteSchema,
  projectNameSchema,
  quotaKindSchema,
  statKindSchema,
  statNameSchema,
  weekdaySchema,
  weekendDaysSchema,
} from '../field-schemas';
import { MAX_ACTIVE_STAT_COUNT } from '../stat';

/** SQLite counts on from the largest id, and the ids that follow must remain safe integers. */
const MAX_ID = 1e15;

const idSchema = z.int().min(0).max(MAX_ID);

/** Accepts a space for the "T", and adds missing seconds. */
function normalizeDateTime(text: string): string {
  return text.replace(' ', 'T').replace(/T\d\d:\d\d(?!:)/, '$&:00');
}

export const instantSchema = z
  .string()
  .overwrite(normalizeDateTime)
  .pipe(z.iso.datetime({ offset: true, local: true }));

/** Also drops a fraction of a second. */
const dateTimeSchema = z
  .string()
  .overwrite((text) => normalizeDateTime(text).replace(/\.\d+$/, ''))
  .pipe(localDateTimeSchema);

/** Accepts "5" or "5.5" and returns the two-decimal spelling. */
function createDecimalSchema(minCents: number): z.ZodType<string> {
  const centsSchema = z.number().min(minCents).max(MAX_AMOUNT_CENTS);
  return z.string().transform(parseDecimal).pipe(centsSchema).transform(formatDecimal);
}

export const projectRowSchema = z.object({
  id: idSchema,
  name: projectNameSchema,
  weekStartDay: weekdaySchema,
  weekStartHour: hourSchema,
  weekendDays: weekendDaysSchema,
  currencyCode: currencyCodeSchema.optional(),
  createdAt: instantSchema,
  sortOrder: z.int().min(-MAX_ID).max(MAX_ID),
});

export const statRowSchema = z.object({
  id: idSchema,
  projectId: z.number(),
  name: statNameSchema,
  kind: statKindSchema,
  decimals: decimalsSchema,
  quotaKind: quotaKindSchema.default('minimum'),
  color: z.string(),
  position: z.int().min(0).lt(MAX_ACTIVE_STAT_COUNT),
  archived: z.boolean(),
});

export const weekRowSchema = z.object({
  id: idSchema,
  projectId: z.number(),
  startsAt: dateTimeSchema,
  endsAt: dateTimeSchema,
  weekendDays: weekendDaysSchema.optional(),
  setupDone: z.boolean(),
});

export const quotaRowSchema = z.object({
  weekId: z.number(),
  statId: z.number(),
  target: createDecimalSchema(0).nullable(),
});

export const entryRowSchema = z.object({
  id: idSchema,
  statId: z.number(),
  weekId: z.number(),
  amount: createDecimalSchema(-MAX_AMOUNT_CENTS),
  at: dateTimeSchema,
  note: noteSchema,
  createdAt: instantSchema,
});
