import { scaleLinear } from 'd3-scale';
import {
  createValueAxis,
  getPlotHeightRange,
  type Plot,
  type ValueAxis,
} from '../../components/charts/value-axis';
import type { Locale } from '../../domain/locale';
import type { TrendPoint } from '../../domain/trend';
import { formatMonthDay, formatMonthYear } from '../../formatting/format-date';

export const TREND_CHART_HEIGHT = 164;
const RIGHT_MARGIN = 12;
const MIN_LEFT_MARGIN = 26;
const MAX_BAR_WIDTH = 36;
const BAR_WIDTH_FRACTION = 0.7;
/** Narrower columns are drawn without gaps, as one area, since subpixel gaps would shimmer. */
const MIN_GAPPED_COLUMN_WIDTH = 4;
const MAX_MARKER_OVERHANG = 4;
const TIME_LABEL_SPACING = 68;
const MAX_WEEK_COUNT_WITHOUT_YEAR = 26;

export interface TrendChartLayout {
  plot: Plot;
  columnWidth: number;
  valueTicks: ValueAxis['ticks'];
  timeTicks: { x: number; label: string }[];
  /** One path for all bars, since Android draws each SVG element separately. */
  finishedBarsPath: string;
  unfinishedBarPath: string;
  quotaPath: string;
  getCenterX: (index: number) => number;
  /** Returns the index of the point nearest to `x`. */
  findIndexAt: (x: number) => number;
}

export function calculateTrendChartLayout(
  points: TrendPoint[],
  decimals: number,
  width: number,
  locale: Locale,
): TrendChartLayout {
  const heightRange = getPlotHeightRange(TREND_CHART_HEIGHT);
  const valuesCents = points.flatMap(({ result }) =>
    result ? [result.totalCents, result.quotaCents ?? 0] : [],
  );
  const axis = createValueAxis(valuesCents, decimals, heightRange, locale.languageTag);
  const left = Math.max(axis.width, MIN_LEFT_MARGIN);
  const plot = { ...heightRange, left, right: Math.max(left, width - RIGHT_MARGIN) };

  const columnWidth = (plot.right - plot.left) / points.length;
  const scaleX = scaleLinear(
    [0, points.length - 1],
    [plot.left + columnWidth / 2, plot.right - columnWidth / 2],
  ).clamp(true);
  const barWidth =
    columnWidth < MIN_GAPPED_COLUMN_WIDTH
      ? columnWidth
      : Math.min(columnWidth * BAR_WIDTH_FRACTION, MAX_BAR_WIDTH);
  const markerWidth = Math.min(columnWidth, barWidth + MAX_MARKER_OVERHANG);

  const paths = { finishedBarsPath: '', unfinishedBarPath: '', quotaPath: '' };
  points.forEach(({ isFinished, result }, index) => {
    if (!result) return;
    const x = scaleX(index);
    const bar = `M${x - barWidth / 2},${axis.scaleY(0)}V${axis.scaleY(result.totalCents)}h${barWidth}V${axis.scaleY(0)}Z`;
    paths[isFinished ? 'finishedBarsPath' : 'unfinishedBarPath'] += bar;
    if (result.quotaCents === null) return;
    paths.quotaPath += `M${x - markerWidth / 2},${axis.scaleY(result.quotaCents)}h${markerWidth}`;
  });

  return {
    plot,
    columnWidth,
    valueTicks: axis.ticks,
    timeTicks: listTimeLabels(points, columnWidth, locale).map(({ index, label }) => ({
      x: scaleX(index),
      label,
    })),
    ...paths,
    getCenterX: scaleX,
    findIndexAt: (x) => Math.round(scaleX.invert(x)),
  };
}

/** Labels the current week, and earlier ones at a regular distance from it. */
function listTimeLabels(
  points: TrendPoint[],
  columnWidth: number,
  locale: Locale,
): { index: number; label: string }[] {
  const interval = Math.ceil(TIME_LABEL_SPACING / columnWidth);
  const formatLabel =
    points.length > MAX_WEEK_COUNT_WITHOUT_YEAR ? formatMonthYear : formatMonthDay;
  return points.flatMap(({ week, isFinished }, index) => {
    if ((points.length - 1 - index) % interval !== 0) return [];
    return [{ index, label: isFinished ? formatLabel(week.startsAt, locale) : 'Now' }];
  });
}
