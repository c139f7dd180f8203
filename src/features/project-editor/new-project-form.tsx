import { router } from 'expo-router';
import type { ReactNode } from 'react';
import type { ProjectDraft } from '../../domain/project-draft';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useDatabaseMutation } from '../../hooks/use-database-mutation';
import { createProject } from '../../services/write-projects';
import { ProjectForm } from './project-form';

export function NewProjectForm({ draft }: { draft: ProjectDraft }): ReactNode {
  // The first week must contain the time that queries read with, which can trail the clock.
  const now = useCurrentTime();
  const creation = useDatabaseMutation((database, newDraft: ProjectDraft, { utc }) =>
    createProject(database, newDraft, { local: now, utc }),
  );
  return (
    <ProjectForm
      title="New project"
      data={{ draft, statsWithEntries: [], transitionStartsAt: null }}
      save={creation.mutateAsync}
      onSaved={(projectId) => router.replace(`/projects/${projectId}`)}
    />
  );
}
