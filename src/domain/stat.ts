import type { QuotaKind } from './quota';

export const MAX_ACTIVE_STAT_COUNT = 4;

/** The stored colors. The theme maps each to a light and a dark variant. */
export const STAT_COLORS = ['#0B63C5', '#B8480A', '#0A7A62', '#A23B8F'] as const;
export type StatColor = (typeof STAT_COLORS)[number];

export const STAT_KINDS = ['count', 'money'] as const;
export type StatKind = (typeof STAT_KINDS)[number];

export const DEFAULT_DECIMALS: Record<StatKind, number> = { count: 0, money: 2 };

export interface Stat {
  id: number;
  projectId: number;
  name: string;
  kind: StatKind;
  decimals: number;
  quotaKind: QuotaKind;
  color: string;
  position: number;
  archived: boolean;
}

/** One stat's total and quota in one week. */
export interface StatTotal {
  stat: Stat;
  totalCents: number;
  quotaCents: number | null;
}

/** An imported `color` can be any string. One outside the palette falls back on `position`. */
export function getStatColor(stat: Pick<Stat, 'color' | 'position'>): StatColor {
  const paletteColor = STAT_COLORS.find((color) => color === stat.color);
  return paletteColor ?? STAT_COLORS[stat.position] ?? STAT_COLORS[0];
}

/** Returns `preferredColor` if it is unused, and otherwise the first unused palette color. */
export function pickStatColor(usedColors: StatColor[], preferredColor: StatColor): StatColor {
  const candidates = [preferredColor, ...STAT_COLORS];
  return candidates.find((color) => !usedColors.includes(color)) ?? preferredColor;
}
