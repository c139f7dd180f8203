import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Caption } from '../../components/caption';
import { Card } from '../../components/card';
import { PaceText } from '../../components/pace-text';
import { ProgressBar } from '../../components/progress-bar';
import { spacing } from '../../components/theme';
import { TotalText } from '../../components/total-text';
import type { AmountStyle } from '../../formatting/format-amount';
import { formatWeekRange } from '../../formatting/format-date';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useLocale } from '../../hooks/use-locale';
import type { StatDetail } from '../../services/load-stat-detail';
import { OutlookCard } from './outlook-card';

interface StatSummaryProps {
  detail: StatDetail;
  amountStyle: AmountStyle;
}

export function StatSummary({ detail, amountStyle }: StatSummaryProps): ReactNode {
  const { week, progress, report, outlook } = detail;
  const now = useCurrentTime();
  const locale = useLocale();
  return (
    <>
      <Card style={styles.card}>
        <Caption>{formatWeekRange(week, now, locale)}</Caption>
        <TotalText statTotal={report} amountStyle={amountStyle} />
        <ProgressBar statTotal={report} progress={progress} />
        <PaceText report={report} amountStyle={amountStyle} />
      </Card>
      <OutlookCard outlook={outlook} quotaKind={report.stat.quotaKind} amountStyle={amountStyle} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
