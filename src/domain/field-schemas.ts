// Rules for single fields, shared by the forms and by backup import. Owners read the messages.
import { z } from 'zod';
import { DAYS_PER_WEEK } from './local-date-time';
import { QUOTA_KINDS } from './quota';
import { STAT_KINDS } from './stat';

/** Trims, then counts code points. NUL is refused because expo-sqlite on iOS truncates at it. */
function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => Array.from(text).length <= maxLength, `Use ${maxLength} characters or fewer`)
    .refine((text) => !text.includes('\0'), 'Remove the invisible character from this text');
}

export const projectNameSchema = createTextSchema(40).min(1, 'Enter a project name');
export const statNameSchema = createTextSchema(24).min(1, 'Enter a stat name');
export const noteSchema = createTextSchema(80);

export const localDateTimeSchema = z.iso.datetime({ local: true, precision: 0 }).length(19);

export const weekdaySchema = z.int().min(0).max(6);
export const hourSchema = z.int().min(0).max(23);

export const WORKING_DAY_MESSAGE = 'Keep at least one working day';

export const weekendDaysSchema = z
  .array(weekdaySchema)
  .overwrite((weekdays) => [...new Set(weekdays)].sort((first, second) => first - second))
  .refine((weekdays) => weekdays.length < DAYS_PER_WEEK, WORKING_DAY_MESSAGE);

export const currencyCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Enter a 3-letter currency code, such as USD or EUR');

export const statKindSchema = z.enum(STAT_KINDS);
export const quotaKindSchema = z.enum(QUOTA_KINDS);
export const decimalsSchema = z.int().min(0).max(2);
