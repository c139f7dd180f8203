import { router } from 'expo-router';
import type { ReactNode } from 'react';
import {
  createProjectDraft,
  duplicateProjectDraft,
  type ProjectDraft,
} from '../../domain/project-draft';
import { useDatabaseMutation } from '../../hooks/use-database-mutation';
import { useLocale } from '../../hooks/use-locale';
import { createProject } from '../../services/write-projects';
import { ProjectForm } from './project-form';
import { useProjectEditorData } from './use-project-editor-data';

export function NewProjectScreen(): ReactNode {
  const { currencyCode } = useLocale();
  return <NewProjectForm draft={createProjectDraft(currencyCode)} />;
}

export function DuplicateProjectScreen(): ReactNode {
  const source = useProjectEditorData();
  return source && <NewProjectForm draft={duplicateProjectDraft(source.draft)} />;
}

function NewProjectForm({ draft }: { draft: ProjectDraft }): ReactNode {
  const creation = useDatabaseMutation(createProject);
  return (
    <ProjectForm
      title="New project"
      data={{ draft, statsWithEntries: [], transitionStartsAt: null }}
      save={creation.mutateAsync}
      onSaved={(projectId) => router.replace(`/projects/${projectId}`)}
    />
  );
}
