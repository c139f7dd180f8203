import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Caption } from '../../components/caption';
import { Card } from '../../components/card';
import { PaceText } from '../../components/pace-text';
import { ProgressBar } from '../../components/progress-bar';
import { Row, SplitRow } from '../../components/row';
import { StatLabel } from '../../components/stat-label';
import { spacing, useColors } from '../../components/theme';
import { TotalText } from '../../components/total-text';
import { Touchable } from '../../components/touchable';
import { formatAmount, formatSpokenProgress, getAmountStyle } from '../../formatting/format-amount';
import { formatWeekday } from '../../formatting/format-date';
import { useLocale } from '../../hooks/use-locale';
import type { Dashboard, DashboardStatReport } from '../../services/load-dashboard';
import { AddButtons } from './add-buttons';

/** An estimate for the total's type. The buttons move down only if the total would not fit. */
const TOTAL_CHARACTER_WIDTH = 15;
const MIN_SUMMARY_WIDTH = 96;

interface StatCardProps {
  dashboard: Dashboard;
  report: DashboardStatReport;
}

export function StatCard({ dashboard, report }: StatCardProps): ReactNode {
  const { stat, totalCents, lastWeek } = report;
  const colors = useColors();
  const locale = useLocale();
  const { fontScale } = useWindowDimensions();
  const amountStyle = getAmountStyle(stat, dashboard.project, locale);
  const totalWidth = formatAmount(totalCents, amountStyle).length * TOTAL_CHARACTER_WIDTH;

  function openStat(): void {
    router.navigate(`/stats/${stat.id}`);
  }

  // The whole card is tappable, but as one accessibility element it would hide its buttons.
  return (
    <Touchable role="none" accessible={false} focusable={false} onPress={openStat}>
      <Card style={styles.card}>
        <SplitRow>
          <Touchable
            role="button"
            aria-label={formatSpokenProgress(report, amountStyle)}
            accessibilityHint="Shows this week’s entries"
            onPress={openStat}
            style={[
              styles.summary,
              { flexBasis: Math.max(totalWidth, MIN_SUMMARY_WIDTH) * fontScale },
            ]}
          >
            <Row>
              <StatLabel stat={stat} />
              <ChevronRight size={14} color={colors.secondaryText} />
            </Row>
            <TotalText statTotal={report} amountStyle={amountStyle} />
          </Touchable>
          <AddButtons stat={stat} />
        </SplitRow>
        <ProgressBar statTotal={report} progress={dashboard.progress} />
        <PaceText report={report} amountStyle={amountStyle} />
        {lastWeek && (
          <Caption>
            Last week through {formatWeekday(lastWeek.weekday, 'short', locale)}:{' '}
            {formatAmount(lastWeek.totalCents, amountStyle)}
          </Caption>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  summary: { flexGrow: 1, flexShrink: 1 },
});
