import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { RadioGroup, type ChipOption } from '../../components/chip-group';
import { useIdParameter } from '../../hooks/use-id-parameter';
import { TrendsTab } from './trends-tab';
import { WeeksTab } from './weeks-tab';

type Tab = 'weeks' | 'trends';

const TAB_OPTIONS: ChipOption<Tab>[] = [
  { value: 'weeks', label: 'Weeks' },
  { value: 'trends', label: 'Trends' },
];

export function HistoryScreen(): ReactNode {
  const projectId = useIdParameter('projectId');
  const [tab, setTab] = useState<Tab>('weeks');
  const tabSwitch = <RadioGroup label="View" options={TAB_OPTIONS} value={tab} onChange={setTab} />;

  return (
    <>
      <Stack.Screen options={{ title: 'History' }} />
      {tab === 'weeks' ? (
        <WeeksTab projectId={projectId} tabSwitch={tabSwitch} />
      ) : (
        <TrendsTab projectId={projectId} tabSwitch={tabSwitch} />
      )}
    </>
  );
}
