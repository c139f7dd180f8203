import type { Control } from 'react-hook-form';
import { z } from 'zod';
import type { Entry, EntryInput } from '../../domain/entry';
import { noteSchema } from '../../domain/field-schemas';
import { SUPPORTED_RANGE, type LocalDateTime } from '../../domain/local-date-time';
import { createAmountSchema } from '../../formatting/amount-input-schemas';
import { formatAmountInput } from '../../formatting/format-amount';
import type { EntryFormData } from '../../services/load-entry-form';

export interface EntryFormValues {
  /** The sign is a switch because the iOS decimal keypad has no minus key. */
  isSubtraction: boolean;
  amount: string;
  at: LocalDateTime;
  note: string;
}

export type EntryFormControl = Control<EntryFormValues, unknown, EntryInput>;

export function toEntryFormValues(entry: Entry, languageTag: string): EntryFormValues {
  return {
    isSubtraction: entry.amountCents < 0,
    amount: formatAmountInput(Math.abs(entry.amountCents), languageTag),
    at: entry.at,
    note: entry.note,
  };
}

/** A typed minus sign and the Subtract switch both mean a negative amount; they do not cancel. */
export function applySign(typedCents: number, isSubtraction: boolean): number {
  return isSubtraction && typedCents > 0 ? -typedCents : typedCents;
}

/** The amount and time of `editedEntry` stay valid unchanged, whatever the current rules are. */
export function createEntryFormSchema(
  { stat, currentWeek }: EntryFormData,
  editedEntry: Entry | undefined,
  languageTag: string,
): z.ZodType<EntryInput, EntryFormValues> {
  const prefilledCents = editedEntry ? Math.abs(editedEntry.amountCents) : null;
  return z
    .object({
      isSubtraction: z.boolean(),
      amount: createAmountSchema({ languageTag, decimals: stat.decimals, prefilledCents }),
      at: z
        .string()
        .refine((at) => at >= SUPPORTED_RANGE.startsAt, 'Pick a date in 2000 or later')
        .refine(
          (at) => at < currentWeek.endsAt || at === editedEntry?.at,
          'Pick a time in this week or an earlier one',
        ),
      note: noteSchema,
    })
    .transform(({ isSubtraction, amount, at, note }) => ({
      statId: stat.id,
      amountCents: applySign(amount, isSubtraction),
      at,
      note,
    }));
}
