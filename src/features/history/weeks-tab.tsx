import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { EmptyState } from '../../components/empty-state';
import { Screen } from '../../components/screen';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { loadHistory } from '../../services/load-history';
import { WeekRow } from './week-row';

/** Loading on demand keeps the first screen as fast after ten years as after one. */
const INITIAL_WEEK_LIMIT = 26;
const INITIAL_ROW_COUNT = 5;
const RENDERED_SCREEN_COUNT = 5;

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
          windowSize={RENDERED_SCREEN_COUNT}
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
