import { router, Stack, useFocusEffect } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { memo, useCallback, type ReactNode } from 'react';
import { Button } from '../../components/button';
import { WeekChart } from '../../components/charts/week-chart';
import { EmptyState } from '../../components/empty-state';
import { HeaderButton } from '../../components/header-button';
import { Screen } from '../../components/screen';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useIdParameter } from '../../hooks/use-id-parameter';
import { useSetUndoAction } from '../../hooks/use-undo';
import { loadDashboard, type Dashboard } from '../../services/load-dashboard';
import { DashboardLinks } from './dashboard-links';
import { StatCard } from './stat-card';
import { WeekHeading } from './week-heading';

export function DashboardScreen(): ReactNode {
  const projectId = useIdParameter('projectId');
  const dashboard = useDatabaseQuery(['dashboard', projectId], (database, now) =>
    loadDashboard(database, projectId, now),
  );

  // The snackbar of +1 must not hide the footer of the next screen.
  const setUndoAction = useSetUndoAction();
  useFocusEffect(
    useCallback(() => {
      return () => setUndoAction((action) => (action?.shouldReplaceFooter ? null : action));
    }, [setUndoAction]),
  );

  return dashboard && <DashboardView dashboard={dashboard} />;
}

/** Memoized, so that losing focus does not redraw the cards while the next screen opens. */
const DashboardView = memo(function DashboardView({ dashboard }: { dashboard: Dashboard }) {
  const projectId = dashboard.project.id;
  const hasStats = dashboard.statReports.length > 0;

  function renderEditButton(): ReactNode {
    return (
      <HeaderButton
        label="Edit"
        isPrimary
        onPress={() => router.navigate(`/forms/edit-project?projectId=${projectId}`)}
      />
    );
  }

  const dayTotalsButton = (
    <Button
      label="Enter day totals"
      onPress={() => router.navigate(`/forms/day-totals?projectId=${projectId}`)}
    />
  );

  return (
    <Screen footer={hasStats && dayTotalsButton}>
      <Stack.Screen options={{ title: dashboard.project.name, headerRight: renderEditButton }} />
      <WeekHeading dashboard={dashboard} />
      {dashboard.statReports.map((report) => (
        <StatCard key={report.stat.id} dashboard={dashboard} report={report} />
      ))}
      {hasStats ? (
        <>
          <WeekChart title="This week" report={dashboard} />
          <DashboardLinks dashboard={dashboard} />
        </>
      ) : (
        <EmptyState
          icon={ChartLine}
          title="No stats yet"
          message="Tap Edit to add the numbers you want to track."
        />
      )}
    </Screen>
  );
});
