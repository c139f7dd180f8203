import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/app-text';
import { QuotaMark } from '../../components/quota-mark';
import { Row, SplitRow } from '../../components/row';
import { StatLabel } from '../../components/stat-label';
import type { Project } from '../../domain/project';
import type { StatResult } from '../../domain/week-summary';
import { formatProgress, getAmountStyle } from '../../formatting/format-amount';
import { useLocale } from '../../hooks/use-locale';

interface StatResultRowProps {
  project: Project;
  result: StatResult;
}

export function StatResultRow({ project, result }: StatResultRowProps): ReactNode {
  const locale = useLocale();
  return (
    <SplitRow>
      <StatLabel stat={result.stat} variant="caption" />
      <Row>
        <AppText variant="caption">
          {formatProgress(result, getAmountStyle(result.stat, project, locale))}
        </AppText>
        <View style={styles.markColumn}>
          <QuotaMark quotaResult={result.quotaResult} />
        </View>
      </Row>
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  markColumn: { minWidth: 64 },
});
