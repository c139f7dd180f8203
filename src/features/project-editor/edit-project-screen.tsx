import { useState, type ReactNode } from 'react';
import { Button } from '../../components/button';
import type { ProjectDraft } from '../../domain/project-draft';
import { useDatabaseMutation } from '../../hooks/use-database-mutation';
import { useDependencies } from '../../hooks/use-dependencies';
import { useLongJob } from '../../hooks/use-long-job';
import { useRecoveryBackup } from '../../hooks/use-recovery-backup';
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
  const startDeletion = useLongJob({
    busyLabel: 'Deleting…',
    errorTitle: 'Could not delete',
    run: useRecoveryBackup(),
  });

  async function saveDraft(draft: ProjectDraft): Promise<void> {
    const keptStatIds = draft.stats.map((stat) => stat.statId);
    if (data.statsWithEntries.every((stat) => keptStatIds.includes(stat.statId))) {
      return edit.mutateAsync(draft);
    }
    const isSaved = await startDeletion((database, now) =>
      editProject(database, editedWeek, draft, now.local),
    );
    // A rejection keeps the form open.
    if (!isSaved) throw new Error(`The draft of projectId=${editedWeek.projectId} was not saved`);
  }

  async function handleDelete(): Promise<void> {
    const action = await dialogs.showDialog({
      title: `Delete ${data.draft.name}?`,
      message:
        'This removes all of its stats, quotas and entries. A recovery backup is kept in Settings.',
      cancelLabel: 'Cancel',
      actions: [{ label: 'Delete', isDestructive: true }],
    });
    if (action) await startDeletion((database) => removeProject(database, editedWeek.projectId));
  }

  return (
    <ProjectForm title="Edit project" data={data} save={saveDraft}>
      <Button label="Delete project" variant="destructive" onPress={() => void handleDelete()} />
    </ProjectForm>
  );
}
