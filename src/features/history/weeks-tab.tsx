import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Caption } from '../../components/caption';
import { EmptyState } from '../../components/empty-state';
import { LinkCard } from '../../components/link-card';
import { Screen } from '../../components/screen';
import { spacing } from '../../components/theme';
import type { Project } from '../../domain/project';
import { isFullWeek } from '../../domain/week';
import type { WeekSummary } from '../../domain/week-summary';
import { formatSpokenProgress, getAmountStyle } from '../../formatting/format-amount';
import { formatWeekRange } from '../../formatting/format-date';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useLocale } from '../../hooks/use-locale';
import { loadHistory } from '../../services/load-history';
import { StatResultRow } from './stat-result-row';

/** Loading on demand keeps the first screen as fast after ten years as after one. */
const INITIAL_WEEK_LIMIT = 26;
const INITIAL_ROW_COUNT = 5;

interface WeeksTabProps {
  projectId: number;
  tabSwitch: ReactElement;
}

export function WeeksTab({ projectId, tabSwitch }: WeeksTabProps): ReactNode {
  const [weekLimit, setWeekLimit] = useState(INITIAL_WEEK_LIMIT);
  const history = useDatabaseQuery(['history', projectId, weekLimit], (database, now) =>
    loadHistory(database, projectId, weekLimit, now),
  );
  if (!history) return null;

  const { project, summaries } = history;

  function loadOlderWeeks(): void {
    if (summaries.length >= weekLimit) setWeekLimit(2 * weekLimit);
  }

  return (
    <Screen
      renderList={(listProps) => (
        <FlatList
          {...listProps}
          data={summaries}
          keyExtractor={({ week }) => String(week.id)}
          initialNumToRender={INITIAL_ROW_COUNT}
          onEndReached={loadOlderWeeks}
          renderItem={({ item }) => <WeekRow project={project} summary={item} />}
          ListHeaderComponent={tabSwitch}
          ListEmptyComponent={
            <EmptyState
              icon={CalendarDays}
              title="No past weeks yet"
              message="Keep logging. This week appears here when it ends."
            />
          }
        />
      )}
    />
  );
}

function WeekRow({ project, summary }: { project: Project; summary: WeekSummary }): ReactNode {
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
}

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
