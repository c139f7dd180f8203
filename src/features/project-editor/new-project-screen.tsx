import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { createProjectDraft, type ProjectDraft } from '../../domain/project-draft';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useDatabaseMutation } from '../../hooks/use-database-mutation';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useIdParameter } from '../../hooks/use-id-parameter';
import { useLocale } from '../../hooks/use-locale';
import { loadDuplicateDraft } from '../../services/load-project-editor';
import { createProject } from '../../services/write-projects';
import { ProjectForm } from './project-form';

export function NewProjectScreen(): ReactNode {
  const { currencyCode } = useLocale();
  return <NewProjectForm draft={createProjectDraft(currencyCode)} />;
}

export function DuplicateProjectScreen(): ReactNode {
  const projectId = useIdParameter('projectId');
  const draft = useDatabaseQuery(['duplicate-draft', projectId], (database, now) =>
    loadDuplicateDraft(database, projectId, now),
  );
  return draft && <NewProjectForm draft={draft} />;
}

function NewProjectForm({ draft }: { draft: ProjectDraft }): ReactNode {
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
