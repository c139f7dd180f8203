import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { MAX_AMOUNT_CENTS } from '../../domain/amount';
import {
  createListSchema,
  createOptionalAmountSchema,
} from '../../formatting/amount-input-schemas';
import { formatAmountInput } from '../../formatting/format-amount';
import { useLocale } from '../../hooks/use-locale';
import type { DayTotals, DayTotalsInput } from '../../services/day-totals';

export type DayTotalsForm = UseFormReturn<{ totals: string[] }, unknown, DayTotalsInput>;

/** Prefills what is logged. On a change of day, typed fields keep their text and the rest refill. */
export function useDayTotalsForm({ project, slot, totals }: DayTotals): DayTotalsForm {
  const { languageTag } = useLocale();

  const totalSchemas = totals.map(({ stat, loggedCents }) =>
    createOptionalAmountSchema({
      languageTag,
      decimals: stat.decimals,
      prefilledCents: loggedCents,
    })
      .refine(
        (totalCents) =>
          totalCents === null || Math.abs(totalCents - (loggedCents ?? 0)) <= MAX_AMOUNT_CENTS,
        'This differs too much from what is logged',
      )
      .transform((totalCents) => ({ statId: stat.id, totalCents })),
  );
  const schema = z
    .object({ totals: createListSchema(totalSchemas) })
    .transform((values) => ({ ...values, projectId: project.id, slot }));
  const prefilledTotals = totals.map(({ loggedCents }) =>
    formatAmountInput(loggedCents, languageTag),
  );

  return useForm({
    resolver: zodResolver(schema),
    values: { totals: prefilledTotals },
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
}
