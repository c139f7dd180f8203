import type { ProjectSettings } from './project';
import { DEFAULT_DECIMALS, STAT_COLORS, type Stat, type StatColor } from './stat';

export interface StatDraft extends Pick<
  Stat,
  'name' | 'kind' | 'decimals' | 'quotaKind' | 'archived'
> {
  /** Null until the stat is saved. */
  statId: number | null;
  color: StatColor;
  /** This week's quota. */
  quotaCents: number | null;
}

/** What the project editor saves. A stored stat that is absent from `stats` is deleted. */
export interface ProjectDraft extends ProjectSettings {
  stats: StatDraft[];
}

const SUNDAY = 0;
const MONDAY = 1;
const SATURDAY = 6;

export function createProjectDraft(currencyCode: string): ProjectDraft {
  return {
    name: '',
    weekStartDay: MONDAY,
    weekStartHour: 0,
    weekendDays: [SUNDAY, SATURDAY],
    currencyCode,
    stats: [createStatDraft()],
  };
}

export function createStatDraft(): StatDraft {
  return {
    statId: null,
    name: '',
    kind: 'count',
    decimals: DEFAULT_DECIMALS.count,
    quotaKind: 'minimum',
    color: STAT_COLORS[0],
    archived: false,
    quotaCents: null,
  };
}

/** Copies the settings, active stats and quotas of `draft` into an unnamed new project. */
export function duplicateProjectDraft(draft: ProjectDraft): ProjectDraft {
  const activeStats = draft.stats.filter((stat) => !stat.archived);
  return { ...draft, name: '', stats: activeStats.map((stat) => ({ ...stat, statId: null })) };
}
