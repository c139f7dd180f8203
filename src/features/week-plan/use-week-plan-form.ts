import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { weekendDaysSchema, WORKING_DAY_MESSAGE } from '../../domain/field-schemas';
import type { Weekday } from '../../domain/local-date-time';
import { listSlots } from '../../domain/slot';
import type { StatTotal } from '../../domain/stat';
import type { Week } from '../../domain/week';
import { createListSchema, createQuotaSchema } from '../../formatting/amount-input-schemas';
import { formatAmountInput } from '../../formatting/format-amount';
import { useLocale } from '../../hooks/use-locale';
import type { WeekPlan } from '../../services/write-weeks';

interface WeekPlanValues {
  /** In the order of the stats that the form was created with. */
  quotas: string[];
  weekendDays: Weekday[];
}

export type WeekPlanForm = UseFormReturn<WeekPlanValues, unknown, WeekPlan>;

export function useWeekPlanForm(
  week: Week,
  statQuotas: Pick<StatTotal, 'stat' | 'quotaCents'>[],
): WeekPlanForm {
  const { languageTag } = useLocale();
  const slots = listSlots(week);

  const quotaSchemas = statQuotas.map(({ stat, quotaCents: prefilledCents }) =>
    createQuotaSchema({ languageTag, decimals: stat.decimals, prefilledCents }).transform(
      (quotaCents) => ({ statId: stat.id, quotaCents }),
    ),
  );
  // A transition week can run out of working slots with fewer than 7 weekend days.
  const planWeekendDaysSchema = z
    .array(z.number())
    .refine(
      (weekdays) => slots.some((slot) => !weekdays.includes(slot.weekday)),
      WORKING_DAY_MESSAGE,
    )
    .pipe(weekendDaysSchema);
  const schema = z
    .object({ quotas: createListSchema(quotaSchemas), weekendDays: planWeekendDaysSchema })
    .transform((plan) => ({ ...plan, weekId: week.id }));

  // A transition week of only weekend days counts them all as working.
  const workingWeekdays = slots.filter((slot) => slot.isWorking).map((slot) => slot.weekday);
  return useForm<WeekPlanValues, unknown, WeekPlan>({
    resolver: zodResolver(schema),
    defaultValues: {
      quotas: statQuotas.map(({ quotaCents }) => formatAmountInput(quotaCents, languageTag)),
      weekendDays: week.weekendDays.filter((weekday) => !workingWeekdays.includes(weekday)),
    },
  });
}
