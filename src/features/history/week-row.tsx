import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Caption } from '../../components/caption';
import { LinkCard } from '../../components/link-card';
import { spacing } from '../../components/theme';
import type { Project } from '../../domain/project';
import { isFullWeek } from '../../domain/week';
import type { WeekSummary } from '../../domain/week-summary';
import { formatSpokenProgress, getAmountStyle } from '../../formatting/format-amount';
import { formatWeekRange } from '../../formatting/format-date';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useLocale } from '../../hooks/use-locale';
import { StatResultRow } from './stat-result-row';

interface WeekRowProps {
  project: Project;
  summary: WeekSummary;
}

export const WeekRow = memo(function WeekRow({ project, summary }: WeekRowProps) {
  const now = useCurrentTime();
  const locale = useLocale();
  const remarks = listRemarks(summary);
  const results = summary.hasEntries ? summary.statResults : [];
  const spokenResults = results.map((result) => {
    const progress = formatSpokenProgress(result, getAmountStyle(result.stat, project, locale));
    return result.quotaResult ? `${progress}, ${result.quotaResult}` : progress;
  });

  return (
    <View style={styles.row}>
      <LinkCard
        title={formatWeekRange(summary.week, now, locale)}
        spokenDetails={[...remarks, ...spokenResults]}
        onPress={() => router.navigate(`/weeks/${summary.week.id}`)}
      >
        {remarks.length > 0 && <Caption>{remarks.join(' · ')}</Caption>}
        {results.map((result) => (
          <StatResultRow key={result.stat.id} project={project} result={result} />
        ))}
      </LinkCard>
    </View>
  );
});

function listRemarks({ week, isFinished, hasEntries }: WeekSummary): string[] {
  const remarks = [];
  if (!isFinished) remarks.push('In the future');
  if (!isFullWeek(week)) remarks.push('Short week');
  if (!hasEntries) remarks.push('Nothing logged');
  return remarks;
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.sm },
});
