import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Caption } from '../../components/caption';
import { LinkCard } from '../../components/link-card';
import { Screen } from '../../components/screen';
import { SectionTitle } from '../../components/section-title';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useIdParameter } from '../../hooks/use-id-parameter';
import { loadProjectStats } from '../../services/csv/load-project-stats';
import { useCsvExport } from './use-csv-export';

export function SpreadsheetsScreen(): ReactNode {
  const projectId = useIdParameter('projectId');
  const data = useDatabaseQuery(['project-stats', projectId], (database) =>
    loadProjectStats(database, projectId),
  );
  const exportFile = useCsvExport();
  if (!data) return null;

  const { project } = data;
  return (
    <Screen>
      <Stack.Screen options={{ title: 'Spreadsheets' }} />
      <SectionTitle>Import into {project.name}</SectionTitle>
      <ActionCard
        title="Import a spreadsheet"
        description="Bring in past numbers from your own sheet or your till’s sales report."
        onPress={() => router.navigate(`/forms/import-csv?projectId=${projectId}`)}
      />
      <SectionTitle>Export as a CSV file</SectionTitle>
      <ActionCard
        title="Daily totals"
        description="A row for each day and a column for each stat."
        onPress={() => void exportFile({ project, layout: 'daily-totals' })}
      />
      <ActionCard
        title="Weekly totals"
        description="A row for each week, with each stat’s total and quota."
        onPress={() => void exportFile({ project, layout: 'weekly-totals' })}
      />
      <ActionCard
        title="Entries"
        description="Every entry, with its time and note."
        onPress={() => void exportFile({ project, layout: 'entries' })}
      />
    </Screen>
  );
}

interface ActionCardProps {
  title: string;
  description: string;
  onPress: () => void;
}

function ActionCard({ title, description, onPress }: ActionCardProps): ReactNode {
  return (
    <LinkCard title={title} spokenDetails={[description]} onPress={onPress}>
      <Caption>{description}</Caption>
    </LinkCard>
  );
}
