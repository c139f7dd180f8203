import type { ReactNode } from 'react';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useIdParameter } from '../../hooks/use-id-parameter';
import { loadDuplicateDraft } from '../../services/load-project-editor';
import { NewProjectForm } from './new-project-form';

export function DuplicateProjectScreen(): ReactNode {
  const projectId = useIdParameter('projectId');
  const draft = useDatabaseQuery(['duplicate-draft', projectId], (database, now) =>
    loadDuplicateDraft(database, projectId, now),
  );
  return draft && <NewProjectForm draft={draft} />;
}
