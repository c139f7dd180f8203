import { useState, type ReactNode } from 'react';
import { Button } from '../../components/button';
import type { ProjectDraft } from '../../domain/project-draft';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useDatabaseMutation } from '../../hooks/use-database-mutation';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useDependencies } from '../../hooks/use-dependencies';
import { useIdParameter } from '../../hooks/use-id-parameter';
import { useLongJob } from '../../hooks/use-long-job';
import { useRecoveryBackup } from '../../hooks/use-recovery-backup';
import { loadProjectEditor, type ProjectEditorData } from '../../services/load-project-editor';
import { editProject, removeProject } from '../../services/write-projects';
import { ProjectForm } from './project-form';

export function EditProjectScreen(): ReactNode {
  const projectId = useIdParameter('projectId');
  const data = useDatabaseQuery(['project-editor', projectId], (database, now) =>
    loadProjectEditor(database, projectId, now),
  );
  return data && <EditProjectForm data={data} />;
}

function EditProjectForm({ data }: { data: ProjectEditorData }): ReactNode {
  const { dialogs } = useDependencies();
  const now = useCurrentTime();
  // The week whose quotas filled the form, even if a week boundary passes while it is open.
  const [prefilledWeek] = useState(data.currentWeek);
  const edit = useDatabaseMutation((database, draft: ProjectDraft) =>
    editProject(database, prefilledWeek, draft, now),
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
    const isSaved = await startDeletion((database) =>
      editProject(database, prefilledWeek, draft, now),
    );
    // A rejection keeps the form open.
    if (!isSaved) {
      throw new Error(`The draft of projectId=${prefilledWeek.projectId} was not saved`);
    }
  }

  async function handleDelete(): Promise<void> {
    const action = await dialogs.showDialog({
      title: `Delete ${data.draft.name}?`,
      message:
        'This removes all of its stats, quotas and entries. A recovery backup is kept in Settings.',
      cancelLabel: 'Cancel',
      actions: [{ label: 'Delete', isDestructive: true }],
    });
    if (action) await startDeletion((database) => removeProject(database, prefilledWeek.projectId));
  }

  return (
    <ProjectForm title="Edit project" data={data} save={saveDraft}>
      <Button label="Delete project" variant="destructive" onPress={() => void handleDelete()} />
    </ProjectForm>
  );
}
