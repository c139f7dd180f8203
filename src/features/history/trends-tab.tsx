import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState, type ReactNode } from 'react';
import { Caption } from '../../components/caption';
import { RadioGroup, type ChipOption } from '../../components/chip-group';
import { EmptyState } from '../../components/empty-state';
import { Screen } from '../../components/screen';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { loadTrends } from '../../services/load-trends';
import { TrendCard } from './trend-card';

const PERIOD_OPTIONS: ChipOption<number | null>[] = [
  { value: 13, label: '13 weeks' },
  { value: 52, label: '52 weeks' },
  { value: null, label: 'All time' },
];

interface TrendsTabProps {
  projectId: number;
  tabSwitch: ReactNode;
}

export function TrendsTab({ projectId, tabSwitch }: TrendsTabProps): ReactNode {
  const [weekCount, setWeekCount] = useState<number | null>(13);
  const trends = useDatabaseQuery(['trends', projectId, weekCount], (database, now) =>
    loadTrends(database, projectId, weekCount, now),
  );
  if (!trends) return null;

  return (
    <Screen>
      {tabSwitch}
      <RadioGroup
        label="Period"
        variant="quiet"
        options={PERIOD_OPTIONS}
        value={weekCount}
        onChange={setWeekCount}
      />
      {trends.statTrends.map((trend) => (
        <TrendCard key={trend.stat.id} project={trends.project} trend={trend} />
      ))}
      {trends.statTrends.length === 0 ? (
        <EmptyState
          icon={ChartColumn}
          title="Nothing logged in this period"
          message="Add entries on the dashboard and each week becomes a bar here."
        />
      ) : (
        <Caption align="center">
          Lines mark quotas. The unfinished week and weeks with nothing logged count in none of the
          figures.
        </Caption>
      )}
    </Screen>
  );
}
