import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Caption } from '../../components/caption';
import { LinkCard } from '../../components/link-card';
import { formatWeekday } from '../../formatting/format-date';
import { useLocale } from '../../hooks/use-locale';
import type { Dashboard } from '../../services/load-dashboard';

/** Occasional actions, below the chart so that the top of the dashboard stays calm. */
export function DashboardLinks({
  dashboard: { week, slots },
}: {
  dashboard: Dashboard;
}): ReactNode {
  const locale = useLocale();
  const weekendDayNames = slots
    .filter((slot) => !slot.isWorking)
    .map((slot) => formatWeekday(slot.weekday, 'long', locale));
  const weekendDetail = weekendDayNames.length === 0 ? 'None' : weekendDayNames.join(', ');

  return (
    <>
      <LinkCard
        title="Days off this week"
        spokenDetails={[weekendDetail]}
        onPress={() => router.navigate(`/forms/edit-week?weekId=${week.id}`)}
      >
        <Caption>{weekendDetail}</Caption>
      </LinkCard>
      <LinkCard
        title="Import or export a spreadsheet"
        spokenDetails={[]}
        onPress={() => router.navigate(`/projects/${week.projectId}/spreadsheets`)}
      />
    </>
  );
}
