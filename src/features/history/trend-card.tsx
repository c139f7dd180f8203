import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/app-text';
import { Caption } from '../../components/caption';
import { Card } from '../../components/card';
import { SplitRow } from '../../components/row';
import { StatLabel } from '../../components/stat-label';
import { spacing } from '../../components/theme';
import type { Project } from '../../domain/project';
import { formatAmount, getAmountStyle, type AmountStyle } from '../../formatting/format-amount';
import { formatCount } from '../../formatting/format-count';
import { useLocale } from '../../hooks/use-locale';
import type { StatTrend } from '../../services/load-trends';
import { SelectedWeek } from './selected-week';
import { TrendChart } from './trend-chart';

export function TrendCard({ project, trend }: { project: Project; trend: StatTrend }): ReactNode {
  const { stat, points } = trend;
  const locale = useLocale();
  const amountStyle = getAmountStyle(stat, project, locale);

  // An id rather than an index, so that the selection survives a change of period.
  const [selectedWeekId, setSelectedWeekId] = useState<number>();
  const selectedIndex = points.findIndex(({ week }) => week.id === selectedWeekId);
  const selectionProps = {
    trend,
    amountStyle,
    selectedIndex,
    onSelect: (index: number): void => setSelectedWeekId(points[index]?.week.id),
  };

  return (
    <Card style={styles.card}>
      <SplitRow>
        <StatLabel stat={stat} variant="strong" />
        <Caption>{stat.archived ? 'Archived' : 'Tap a week'}</Caption>
      </SplitRow>
      <TrendChart {...selectionProps} />
      <SelectedWeek {...selectionProps} />
      <TrendFigures trend={trend} amountStyle={amountStyle} />
    </Card>
  );
}

function TrendFigures({
  trend,
  amountStyle,
}: {
  trend: StatTrend;
  amountStyle: AmountStyle;
}): ReactNode {
  const { averageCents, bestCents, hitCount, judgedCount, streakWeekCount } = trend;
  const streak = formatCount(streakWeekCount, ['week', 'weeks'], amountStyle.languageTag);
  return (
    <View style={styles.figures}>
      <Figure
        label="4-week average"
        value={averageCents === null ? null : formatAmount(averageCents, amountStyle)}
      />
      <Figure
        label="Best week"
        value={bestCents === null ? null : formatAmount(bestCents, amountStyle)}
      />
      <Figure
        label="Quotas hit"
        value={judgedCount === 0 ? null : `${hitCount} of ${judgedCount}`}
      />
      <Figure label="Current streak" value={streakWeekCount === 0 ? null : streak} />
    </View>
  );
}

function Figure({ label, value }: { label: string; value: string | null }): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value ?? 'none'}`} style={styles.figure}>
      <Caption>{label}</Caption>
      <AppText variant="strong">{value ?? '–'}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  figure: { minWidth: '50%', flexShrink: 1, paddingEnd: spacing.sm },
});
