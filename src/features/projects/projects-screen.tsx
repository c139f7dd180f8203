import { router, Stack } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { HeaderButton } from '../../components/header-button';
import { IconButton } from '../../components/icon-button';
import { Screen } from '../../components/screen';
import { useBackupImport } from '../../hooks/use-backup-import';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { loadProjectSummaries } from '../../services/load-project-summaries';
import { ExportReminder } from './export-reminder';
import { ProjectCard } from './project-card';
import { ProjectOrganizer } from './project-organizer';

export function ProjectsScreen(): ReactNode {
  const summaries = useDatabaseQuery(['project-summaries'], loadProjectSummaries);
  const [isOrganizing, setIsOrganizing] = useState(false);
  const { importFile } = useBackupImport();
  if (!summaries) return null;

  const hasProjects = summaries.length > 0;
  const newProjectButton = (
    <Button label="New project" onPress={() => router.navigate('/forms/new-project')} />
  );

  function renderOrganizeButton(): ReactNode {
    return (
      <HeaderButton
        label={isOrganizing ? 'Done' : 'Organize'}
        onPress={() => setIsOrganizing(!isOrganizing)}
      />
    );
  }

  function handleDuplicate(projectId: number): void {
    setIsOrganizing(false);
    router.navigate(`/forms/duplicate-project?projectId=${projectId}`);
  }

  return (
    <Screen footer={hasProjects && newProjectButton}>
      <Stack.Screen
        options={{
          title: 'Projects',
          headerLeft: hasProjects ? renderOrganizeButton : undefined,
          headerRight: renderSettingsButton,
        }}
      />
      {!hasProjects && (
        <>
          <EmptyState
            icon={ChartLine}
            title="No projects yet"
            message="Make a project for each shop or team. Pick up to 4 numbers to track, set weekly quotas and see what today still needs."
          />
          {newProjectButton}
          <Button label="Import from file" variant="plain" onPress={importFile} />
        </>
      )}
      {isOrganizing ? (
        <ProjectOrganizer
          projects={summaries.map(({ project }) => project)}
          onDuplicate={handleDuplicate}
        />
      ) : (
        summaries.map((summary) => <ProjectCard key={summary.project.id} summary={summary} />)
      )}
      <ExportReminder />
    </Screen>
  );
}

function renderSettingsButton(): ReactNode {
  return (
    <IconButton icon={Settings} label="Settings" onPress={() => router.navigate('/settings')} />
  );
}
