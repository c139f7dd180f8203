import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_ACTIVE_STAT_COUNT } from '../../domain/stat';
import { formatSpokenProgress, getAmountStyle } from '../../formatting/format-amount';
import { useLocale } from '../../hooks/use-locale';
import type { WeekReport } from '../../services/load-week-report';
import { AppText } from '../app-text';
import { Caption } from '../caption';
import { Card } from '../card';
import { SplitRow } from '../row';
import { StatLabel } from '../stat-label';
import { spacing } from '../theme';
import { Touchable } from '../touchable';
import { WeekChartSvg } from './week-chart-svg';

interface WeekChartProps {
  title: string;
  report: WeekReport;
}

/** The combined cumulative chart. Tapping a legend item shows that stat alone. */
export function WeekChart({ title, report }: WeekChartProps): ReactNode {
  const locale = useLocale();
  const [isolatedStatId, setIsolatedStatId] = useState<number | null>(null);

  // A past week can have more stats than the chart has axes, since archived stats appear in it.
  const isolatedReport = report.statReports.find(({ stat }) => stat.id === isolatedStatId);
  const statReports = isolatedReport
    ? [isolatedReport]
    : report.statReports.slice(0, MAX_ACTIVE_STAT_COUNT);
  const hasPaceLine = statReports.some(({ quotaCents }) => quotaCents !== null);
  const spokenTotals = statReports.map((statReport) =>
    formatSpokenProgress(statReport, getAmountStyle(statReport.stat, report.project, locale)),
  );

  return (
    <Card style={styles.card}>
      <SplitRow>
        <AppText role="heading" variant="strong">
          {title}
        </AppText>
        {hasPaceLine && <Caption>Dashed: quota pace</Caption>}
      </SplitRow>
      <View
        accessible
        role="img"
        aria-label={`Chart of running totals. ${spokenTotals.join('. ')}.`}
      >
        <WeekChartSvg report={{ ...report, statReports }} />
      </View>
      <View style={styles.legend}>
        {report.statReports.map((statReport) => (
          <Touchable
            key={statReport.stat.id}
            role="checkbox"
            aria-label={`Show only ${statReport.stat.name}`}
            aria-checked={statReport === isolatedReport}
            onPress={() =>
              setIsolatedStatId(statReport === isolatedReport ? null : statReport.stat.id)
            }
            style={[styles.legendItem, !statReports.includes(statReport) && styles.hiddenSeries]}
          >
            <StatLabel stat={statReport.stat} variant="caption" />
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    justifyContent: 'space-evenly',
  },
  legendItem: { maxWidth: '100%' },
  hiddenSeries: { opacity: 0.6 },
});
