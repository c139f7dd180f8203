import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import {
  currencyCodeSchema,
  decimalsSchema,
  hourSchema,
  projectNameSchema,
  quotaKindSchema,
  statKindSchema,
  statNameSchema,
  weekdaySchema,
  weekendDaysSchema,
} from '../../domain/field-schemas';
import type { ProjectSettings } from '../../domain/project';
import type { ProjectDraft, StatDraft } from '../../domain/project-draft';
import { STAT_COLORS } from '../../domain/stat';
import { createQuotaSchema } from '../../formatting/amount-input-schemas';
import { formatAmountInput } from '../../formatting/format-amount';
import { parseAmountInput } from '../../formatting/parse-amount-input';

export interface StatFormValues extends Omit<StatDraft, 'quotaCents' | 'archived'> {
  quota: string;
}

export interface ProjectFormValues extends ProjectSettings {
  activeStats: StatFormValues[];
  /** Not editable, so they keep their stored values. */
  archivedStats: StatDraft[];
}

export type ProjectFormApi = UseFormReturn<ProjectFormValues, unknown, ProjectDraft>;

export function toProjectFormValues(
  { stats, ...settings }: ProjectDraft,
  languageTag: string,
): ProjectFormValues {
  return {
    ...settings,
    activeStats: stats
      .filter((stat) => !stat.archived)
      .map((stat) => toStatFormValues(stat, languageTag)),
    archivedStats: stats.filter((stat) => stat.archived),
  };
}

export function toStatFormValues(stat: StatDraft, languageTag: string): StatFormValues {
  const { statId, name, kind, decimals, quotaKind, color, quotaCents } = stat;
  const quota = formatAmountInput(quotaCents, languageTag);
  return { statId, name, kind, decimals, quotaKind, color, quota };
}

export function createProjectFormSchema(
  initialDraft: ProjectDraft,
  languageTag: string,
): z.ZodType<ProjectDraft, ProjectFormValues> {
  return z
    .object({
      name: projectNameSchema,
      weekStartDay: weekdaySchema,
      weekStartHour: hourSchema,
      weekendDays: weekendDaysSchema,
      currencyCode: currencyCodeSchema,
      activeStats: z.array(createStatFormSchema(initialDraft.stats, languageTag)),
      archivedStats: z.custom<StatDraft[]>(),
    })
    .transform(({ activeStats, archivedStats, ...settings }) => ({
      ...settings,
      stats: [...activeStats, ...archivedStats],
    }));
}

/** The quota is checked on the whole stat, because its rules depend on the `decimals` field. */
function createStatFormSchema(
  initialStats: StatDraft[],
  languageTag: string,
): z.ZodType<StatDraft, StatFormValues> {
  return z
    .object({
      statId: z.number().nullable(),
      name: statNameSchema,
      kind: statKindSchema,
      decimals: decimalsSchema,
      quotaKind: quotaKindSchema,
      color: z.enum(STAT_COLORS),
      quota: z.string(),
    })
    .superRefine(({ statId, decimals, quota }, context) => {
      const prefilledCents =
        initialStats.find((stat) => stat.statId === statId)?.quotaCents ?? null;
      const result = createQuotaSchema({ languageTag, decimals, prefilledCents }).safeParse(quota);
      for (const { message } of result.error?.issues ?? []) {
        context.addIssue({ code: 'custom', path: ['quota'], message });
      }
    })
    .transform(({ quota, ...stat }) => ({
      ...stat,
      archived: false,
      quotaCents: parseAmountInput(quota, languageTag),
    }));
}
