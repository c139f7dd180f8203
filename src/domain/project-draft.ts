import type { ProjectSettings } from './project';
import { DEFAULT_DECIMALS, getStatColor, STAT_COLORS, type Stat, type StatColor } from './stat';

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

export function toProjectDraft(settings: ProjectSettings, stats: StatDraft[]): ProjectDraft {
  const { name, weekStartDay, weekStartHour, weekendDays, currencyCode } = settings;
  return { name, weekStartDay, weekStartHour, weekendDays, currencyCode, stats };
}

export function toStatDraft(stat: Stat, quotaCents: number | null): StatDraft {
  const { id: statId, name, kind, decimals, quotaKind, archived } = stat;
  const color = getStatColor(stat);
  return { statId, name, kind, decimals, quotaKind, archived, color, quotaCents };
}
