import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, type GestureResponderEvent } from 'react-native';
import { Circle, G, Line, Path, Svg } from 'react-native-svg';
import { useCardContentWidth } from '../../components/card';
import { AxisLabel } from '../../components/charts/axis-label';
import { AXIS_LABEL_GAP, TIME_LABEL_OFFSET } from '../../components/charts/value-axis';
import { useColors, useStatColor } from '../../components/theme';
import { formatAmount, type AmountStyle } from '../../formatting/format-amount';
import { useLocale } from '../../hooks/use-locale';
import type { StatTrend } from '../../services/load-trends';
import {
  calculateTrendChartLayout,
  TREND_CHART_HEIGHT,
  type TrendChartLayout,
} from './trend-chart-layout';

export interface TrendSelectionProps {
  trend: StatTrend;
  amountStyle: AmountStyle;
  /** An index of `trend.points`, or -1. */
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function TrendChart({
  trend,
  amountStyle,
  selectedIndex,
  onSelect,
}: TrendSelectionProps): ReactNode {
  const colors = useColors();
  const statColor = useStatColor(trend.stat);
  const locale = useLocale();
  const width = useCardContentWidth();
  const chartLeft = (useWindowDimensions().width - width) / 2;
  const layout = calculateTrendChartLayout(trend.points, trend.stat.decimals, width, locale);

  // `locationX` is relative to whichever SVG child was hit. A screen reader's tap has no position.
  function handlePress({ nativeEvent: { pageX } }: GestureResponderEvent): void {
    onSelect(layout.findIndexAt(Number.isFinite(pageX) ? pageX - chartLeft : width));
  }

  return (
    <Pressable
      role="button"
      aria-label={formatSpokenSummary(trend, amountStyle)}
      accessibilityHint="Shows one week’s numbers"
      onPress={handlePress}
    >
      <Svg width={width} height={TREND_CHART_HEIGHT} pointerEvents="none">
        <Axes layout={layout} />
        {selectedIndex !== -1 && <Selection layout={layout} index={selectedIndex} />}
        <Path d={layout.finishedBarsPath} fill={statColor} />
        <Path
          d={layout.unfinishedBarPath}
          fill={statColor}
          fillOpacity={0.25}
          stroke={statColor}
          strokeDasharray={[3, 2]}
        />
        <Path d={layout.quotaPath} stroke={colors.text} strokeWidth={2} />
      </Svg>
    </Pressable>
  );
}

/** The dot keeps the selection visible when columns are narrower than a point. */
function Selection({ layout, index }: { layout: TrendChartLayout; index: number }): ReactNode {
  const colors = useColors();
  const x = layout.getCenterX(index);
  return (
    <G>
      <Line
        x1={x}
        x2={x}
        y1={0}
        y2={layout.plot.bottom}
        stroke={colors.border}
        strokeWidth={Math.max(layout.columnWidth, 2)}
      />
      <Circle cx={x} cy={layout.plot.top} r={3} fill={colors.text} />
    </G>
  );
}

function Axes({
  layout: { plot, valueTicks, timeTicks },
}: {
  layout: TrendChartLayout;
}): ReactNode {
  const colors = useColors();
  return (
    <G>
      {valueTicks.map(({ y, label }) => (
        <G key={y}>
          <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.border} />
          <AxisLabel x={plot.left - AXIS_LABEL_GAP} y={y} anchor="end" color={colors.secondaryText}>
            {label}
          </AxisLabel>
        </G>
      ))}
      {timeTicks.map(({ x, label }) => (
        <AxisLabel
          key={x}
          x={x}
          y={plot.bottom + TIME_LABEL_OFFSET}
          anchor="middle"
          color={colors.secondaryText}
        >
          {label}
        </AxisLabel>
      ))}
    </G>
  );
}

function formatSpokenSummary({ stat, points }: StatTrend, amountStyle: AmountStyle): string {
  const totalsCents = points.flatMap(({ isFinished, result }) =>
    isFinished && result ? [result.totalCents] : [],
  );
  const title = `Chart of weekly ${stat.name} totals`;
  const latestCents = totalsCents.at(-1);
  if (latestCents === undefined) return `${title}. No week has finished yet.`;

  const lowest = formatAmount(Math.min(...totalsCents), amountStyle);
  const highest = formatAmount(Math.max(...totalsCents), amountStyle);
  return `${title}. Lowest ${lowest}, highest ${highest}, latest ${formatAmount(latestCents, amountStyle)}.`;
}
