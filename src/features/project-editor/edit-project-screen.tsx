import { useState, type ReactNode } from 'react';
import { Button } from '../../components/button';
import type { ProjectDraft } from '../../domain/project-draft';
import { useDatabaseMutation } from '../../hooks/use-database-mutation';
import { useDependencies } from '../../hooks/use-dependencies';
import type { ProjectEditorData } from '../../services/load-project-editor';
import { editProject, removeProject } from '../../services/write-projects';
import { ProjectForm } from './project-form';
import { useProjectEditorData } from './use-project-editor-data';

export function EditProjectScreen(): ReactNode {
  const data = useProjectEditorData();
  return data && <EditProjectForm data={data} />;
}

function EditProjectForm({ data }: { data: ProjectEditorData }): ReactNode {
  const { dialogs } = useDependencies();
  // The week whose quotas filled the form, even if a week boundary passes while it is open.
  const [editedWeek] = useState(data.currentWeek);
  const edit = useDatabaseMutation((database, draft: ProjectDraft, now) =>
    editProject(database, editedWeek, draft, now.local),
  );
  const removal = useDatabaseMutation(removeProject);

  async function handleDelete(): Promise<void> {
    const action = await dialogs.showDialog({
      title: `Delete ${data.draft.name}?`,
      message: 'This removes all of its stats, quotas and entries.',
      cancelLabel: 'Cancel',
      actions: [{ label: 'Delete', isDestructive: true }],
    });
    if (action) removal.mutate(editedWeek.projectId);
  }

  return (
    <ProjectForm title="Edit project" data={data} save={edit.mutateAsync}>
      <Button label="Delete project" variant="destructive" onPress={() => void handleDelete()} />
    </ProjectForm>
  );
}
