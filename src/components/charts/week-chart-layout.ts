import { scaleUtc } from 'd3-scale';
import { curveStepAfter, line } from 'd3-shape';
import { listPacePoints, type ChartPoint } from '../../domain/chart-series';
import { toUtcDate, type LocalDateTime } from '../../domain/local-date-time';
import { findSlot, type Slot } from '../../domain/slot';
import type { Stat } from '../../domain/stat';
import type { WeekReport } from '../../services/load-week-report';
import {
  AXIS_LABEL_GAP,
  createValueAxis,
  getPlotHeightRange,
  type Plot,
  type ValueAxis,
} from './value-axis';

export const WEEK_CHART_HEIGHT = 210;
const PLOT_HEIGHT_RANGE = getPlotHeightRange(WEEK_CHART_HEIGHT);
/** Leaves room for a marker at the week's end when there is no right axis. */
const MIN_SIDE_MARGIN = 6;
const DASH_LENGTH = 4;
const DASH_GAP = 3;

interface Position {
  x: number;
  y: number;
}

export interface SeriesLayout {
  stat: Stat;
  ticks: ValueAxis['ticks'];
  tickX: number;
  tickAnchor: 'start' | 'end';
  totalPath: string;
  endPosition: Position | undefined;
  /** Null without a quota. */
  pacePath: string | null;
  paceDashArray: number[];
  /** The total that is expected by the end of today. */
  paceMarker: Position | undefined;
}

export interface WeekChartLayout {
  plot: Plot;
  columns: { slot: Slot; left: number; right: number }[];
  series: SeriesLayout[];
}

/** Gives each stat its own scale, with the axes alternating between left and right. */
export function calculateWeekChartLayout(
  { week, slots, statReports }: WeekReport,
  now: LocalDateTime,
  width: number,
  languageTag: string,
): WeekChartLayout {
  const scaledReports = statReports.map((report) => {
    const valuesCents = [
      report.quotaCents ?? 0,
      ...report.cumulativePoints.map((point) => point.totalCents),
    ];
    return {
      ...report,
      axis: createValueAxis(valuesCents, report.stat.decimals, PLOT_HEIGHT_RANGE, languageTag),
    };
  });
  const axisWidths = scaledReports.map(({ axis }) => axis.width);
  const plot = calculatePlot(axisWidths, width);
  const timeScale = scaleUtc(
    [toUtcDate(week.startsAt), toUtcDate(week.endsAt)],
    [plot.left, plot.right],
  );
  const scaleX = (at: LocalDateTime): number => timeScale(toUtcDate(at));
  const quotaYs = scaledReports.map(({ axis, quotaCents }) =>
    Math.round(axis.scaleY(quotaCents ?? 0)),
  );
  const todayEndsAt = findSlot(slots, now)?.endsAt;

  const series = scaledReports.map((report, index): SeriesLayout => {
    const { stat, axis, quotaCents, cumulativePoints } = report;
    const toPosition = (point: ChartPoint): Position => ({
      x: scaleX(point.at),
      y: axis.scaleY(point.totalCents),
    });
    const totalPositions = cumulativePoints.map(toPosition);
    const pacePoints = quotaCents === null ? [] : listPacePoints(week, slots, quotaCents);
    return {
      stat,
      ticks: axis.ticks,
      ...positionAxis(index, axisWidths, plot),
      totalPath: createLinearPath(totalPositions) ?? '',
      endPosition: totalPositions.at(-1),
      pacePath: createStepPath(pacePoints.map(toPosition)),
      paceDashArray: createDashArray(index, quotaYs),
      paceMarker: pacePoints.filter(({ at }) => at === todayEndsAt).map(toPosition)[0],
    };
  });

  const columns = slots.map((slot) => ({
    slot,
    left: scaleX(slot.startsAt),
    right: scaleX(slot.endsAt),
  }));
  return { plot, columns, series };
}

const createLinearPath = line<Position>(
  ({ x }) => x,
  ({ y }) => y,
);
const createStepPath = line<Position>(
  ({ x }) => x,
  ({ y }) => y,
).curve(curveStepAfter);

function calculatePlot(axisWidths: number[], width: number): Plot {
  const [innerLeft = 0, innerRight = MIN_SIDE_MARGIN, outerLeft = 0, outerRight = 0] = axisWidths;
  const left = innerLeft + outerLeft;
  return { ...PLOT_HEIGHT_RANGE, left, right: Math.max(left, width - innerRight - outerRight) };
}

/** The first two axes touch the plot; the third and fourth stand outside them. */
function positionAxis(
  index: number,
  axisWidths: number[],
  plot: Plot,
): Pick<SeriesLayout, 'tickX' | 'tickAnchor'> {
  const offset = AXIS_LABEL_GAP + (axisWidths[index - 2] ?? 0);
  return index % 2 === 0
    ? { tickX: plot.left - offset, tickAnchor: 'end' }
    : { tickX: plot.right + offset, tickAnchor: 'start' };
}

/**
 * Pace lines that end at the same height coincide, as those of all stats under quota do, so their
 * dashes interleave. The offset is a leading gap because Android does not scale `strokeDashoffset`.
 */
function createDashArray(seriesIndex: number, quotaYs: number[]): number[] {
  const isCoinciding = (quotaY: number): boolean => quotaY === quotaYs[seriesIndex];
  const lineCount = quotaYs.filter(isCoinciding).length;
  const lineIndex = quotaYs.slice(0, seriesIndex).filter(isCoinciding).length;
  const period = DASH_LENGTH + DASH_GAP;
  return [0, lineIndex * period, DASH_LENGTH, (lineCount - lineIndex) * period - DASH_LENGTH];
}
