import { scaleLinear } from 'd3-scale';
import { getStepCents } from '../../domain/amount';
import { calculateValueDomain } from '../../domain/chart-series';
import { formatAxisAmount } from '../../formatting/format-amount';

/** The drawing area inside the axis labels, in points. */
export interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface ValueAxis {
  scaleY: (cents: number) => number;
  ticks: { y: number; label: string }[];
  /** The room that the labels need, with their gap to the plot. */
  width: number;
}

export const AXIS_LABEL_GAP = 6;
/** From the plot's bottom to the center of the labels beneath it. */
export const TIME_LABEL_OFFSET = 14;
const AXIS_CHARACTER_WIDTH = 6.6;
const HALF_LABEL_HEIGHT = 8;
const TARGET_TICK_COUNT = 4;

export function getPlotHeightRange(chartHeight: number): Pick<Plot, 'top' | 'bottom'> {
  return { top: HALF_LABEL_HEIGHT, bottom: chartHeight - TIME_LABEL_OFFSET - HALF_LABEL_HEIGHT };
}

/** Scales `valuesCents` to the plot's height. Ticks finer than `decimals` are dropped. */
export function createValueAxis(
  valuesCents: number[],
  decimals: number,
  { top, bottom }: Pick<Plot, 'top' | 'bottom'>,
  languageTag: string,
): ValueAxis {
  const scaleY = scaleLinear(calculateValueDomain(valuesCents), [bottom, top]);
  const ticks = scaleY
    .ticks(TARGET_TICK_COUNT)
    .filter((cents) => cents % getStepCents(decimals) === 0)
    .map((cents) => ({ y: scaleY(cents), label: formatAxisAmount(cents, languageTag) }));
  const longestLabelLength = Math.max(1, ...ticks.map((tick) => tick.label.length));
  return { scaleY, ticks, width: longestLabelLength * AXIS_CHARACTER_WIDTH + AXIS_LABEL_GAP };
}
