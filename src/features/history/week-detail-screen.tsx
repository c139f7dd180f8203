import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AppText } from '../../components/app-text';
import { Caption } from '../../components/caption';
import { Card } from '../../components/card';
import { WeekChart } from '../../components/charts/week-chart';
import { EntryList } from '../../components/entry-list';
import { HeaderButton } from '../../components/header-button';
import { openNewEntry } from '../../components/open-new-entry';
import { Row, SplitRow } from '../../components/row';
import { StatLabel } from '../../components/stat-label';
import { TextLink } from '../../components/text-link';
import { getAmountStyle } from '../../formatting/format-amount';
import { formatMonthDay, formatWeekRange } from '../../formatting/format-date';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useIdParameter } from '../../hooks/use-id-parameter';
import { useLocale } from '../../hooks/use-locale';
import { loadWeekDetail, type WeekDetail } from '../../services/load-week-detail';
import { StatResultRow } from './stat-result-row';

export function WeekDetailScreen(): ReactNode {
  const weekId = useIdParameter('weekId');
  const locale = useLocale();
  const detail = useDatabaseQuery(['week-detail', weekId], (database, now) =>
    loadWeekDetail(database, weekId, now),
  );
  if (!detail) return null;

  const sections = detail.statEntries.map(({ stat, entries }) => ({
    key: String(stat.id),
    heading: (
      <SplitRow>
        <StatLabel stat={stat} variant="strong" />
        <Row>
          {entries.length === 0 && <Caption>Nothing logged</Caption>}
          <TextLink
            label="+ Add"
            spokenLabel={`Add to ${stat.name}`}
            onPress={() => openNewEntry(stat.id, detail.defaultEntryAt)}
          />
        </Row>
      </SplitRow>
    ),
    amountStyle: getAmountStyle(stat, detail.project, locale),
    data: entries,
  }));

  function renderEditButton(): ReactNode {
    return (
      <HeaderButton
        label="Quotas"
        isPrimary
        onPress={() => router.navigate(`/forms/edit-week?weekId=${weekId}`)}
      />
    );
  }

  return (
    <>
      <Stack.Screen
        options={{
          title: `Week of ${formatMonthDay(detail.week.startsAt, locale)}`,
          headerRight: renderEditButton,
        }}
      />
      <EntryList summary={<WeekOverview detail={detail} />} sections={sections} />
    </>
  );
}

function WeekOverview({ detail }: { detail: WeekDetail }): ReactNode {
  const now = useCurrentTime();
  const locale = useLocale();
  const { hasEntries, statResults } = detail.summary;
  return (
    <>
      <Card>
        <AppText role="heading" variant="strong">
          {formatWeekRange(detail.week, now, locale)}
        </AppText>
        {!hasEntries && (
          <Caption>Nothing logged, so this week counts as neither hit nor missed.</Caption>
        )}
        {statResults.map((result) => (
          <StatResultRow key={result.stat.id} project={detail.project} result={result} />
        ))}
      </Card>
      <WeekChart title="Running totals" report={detail} />
    </>
  );
}
