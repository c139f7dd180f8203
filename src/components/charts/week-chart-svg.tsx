import type { ReactNode } from 'react';
import { Circle, G, Line, Path, Rect, Svg } from 'react-native-svg';
import { isInRange } from '../../domain/local-date-time';
import { formatWeekday } from '../../formatting/format-date';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useLocale } from '../../hooks/use-locale';
import type { WeekReport } from '../../services/load-week-report';
import { useCardContentWidth } from '../card';
import { useColors, useStatColor } from '../theme';
import { AxisLabel } from './axis-label';
import { TIME_LABEL_OFFSET } from './value-axis';
import {
  calculateWeekChartLayout,
  WEEK_CHART_HEIGHT,
  type SeriesLayout,
  type WeekChartLayout,
} from './week-chart-layout';

export function WeekChartSvg({ report }: { report: WeekReport }): ReactNode {
  const now = useCurrentTime();
  const { languageTag } = useLocale();
  const width = useCardContentWidth();
  const layout = calculateWeekChartLayout(report, now, width, languageTag);

  return (
    <Svg width={width} height={WEEK_CHART_HEIGHT}>
      <DayColumns layout={layout} />
      {layout.series.map((series) => (
        <PaceLine key={series.stat.id} series={series} />
      ))}
      {layout.series.map((series) => (
        <TotalLine key={series.stat.id} series={series} />
      ))}
    </Svg>
  );
}

/** One column per slot. Days off are shaded and today's label is bold. */
function DayColumns({ layout: { plot, columns } }: { layout: WeekChartLayout }): ReactNode {
  const colors = useColors();
  const now = useCurrentTime();
  const locale = useLocale();

  return columns.map(({ slot, left, right }) => {
    const isToday = isInRange(now, slot);
    return (
      <G key={slot.startsAt}>
        <Rect
          x={left}
          y={plot.top}
          width={right - left}
          height={plot.bottom - plot.top}
          fill={slot.isWorking ? 'none' : colors.background}
          fillOpacity={0.7}
        />
        <Line x1={left} x2={left} y1={plot.top} y2={plot.bottom} stroke={colors.border} />
        <Line x1={left} x2={right} y1={plot.bottom} y2={plot.bottom} stroke={colors.border} />
        <AxisLabel
          x={(left + right) / 2}
          y={plot.bottom + TIME_LABEL_OFFSET}
          anchor="middle"
          color={isToday ? colors.text : colors.secondaryText}
          isBold={isToday}
        >
          {formatWeekday(slot.weekday, 'narrow', locale)}
        </AxisLabel>
      </G>
    );
  });
}

function PaceLine({ series }: { series: SeriesLayout }): ReactNode {
  const { stat, pacePath, paceDashArray, paceMarker } = series;
  const colors = useColors();
  const color = useStatColor(stat);
  if (pacePath === null) return null;

  return (
    <G strokeWidth={1.5}>
      <Path d={pacePath} fill="none" stroke={color} strokeDasharray={paceDashArray} />
      {paceMarker && (
        <Circle
          cx={paceMarker.x}
          cy={paceMarker.y}
          r={4}
          fill={colors.surface}
          stroke={colors.text}
        />
      )}
    </G>
  );
}

/** The cumulative line and its axis, in the same color. */
function TotalLine({ series }: { series: SeriesLayout }): ReactNode {
  const { stat, ticks, tickX, tickAnchor, totalPath, endPosition } = series;
  const color = useStatColor(stat);
  return (
    <G>
      {ticks.map(({ y, label }) => (
        <AxisLabel key={y} x={tickX} y={y} anchor={tickAnchor} color={color}>
          {label}
        </AxisLabel>
      ))}
      <Path
        d={totalPath}
        fill="none"
        stroke={color}
        strokeWidth={2.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {endPosition && <Circle cx={endPosition.x} cy={endPosition.y} r={4} fill={color} />}
    </G>
  );
}
