import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { EntryList } from '../../components/entry-list';
import { openNewEntry } from '../../components/open-new-entry';
import { getAmountStyle } from '../../formatting/format-amount';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useIdParameter } from '../../hooks/use-id-parameter';
import { useLocale } from '../../hooks/use-locale';
import { loadStatDetail } from '../../services/load-stat-detail';
import { DayHeading } from './day-heading';
import { StatSummary } from './stat-summary';

export function StatScreen(): ReactNode {
  const statId = useIdParameter('statId');
  const locale = useLocale();
  const detail = useDatabaseQuery(['stat-detail', statId], (database, now) =>
    loadStatDetail(database, statId, now),
  );
  if (!detail) return null;

  const { stat } = detail.report;
  const amountStyle = getAmountStyle(stat, detail.project, locale);
  const sections = detail.entriesBySlot.map((slotEntries) => ({
    key: slotEntries.slot.startsAt,
    heading: <DayHeading statId={statId} slotEntries={slotEntries} amountStyle={amountStyle} />,
    amountStyle,
    data: slotEntries.entries,
  }));

  return (
    <>
      <Stack.Screen options={{ title: stat.name }} />
      <EntryList
        summary={<StatSummary detail={detail} amountStyle={amountStyle} />}
        sections={sections}
        footer={
          <Button
            label="+ Add"
            spokenLabel={`Add to ${stat.name}`}
            onPress={() => openNewEntry(statId)}
          />
        }
      />
    </>
  );
}
