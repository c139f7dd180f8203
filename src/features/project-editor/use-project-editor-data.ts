import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useIdParameter } from '../../hooks/use-id-parameter';
import { loadProjectEditor, type ProjectEditorData } from '../../services/load-project-editor';

export function useProjectEditorData(): ProjectEditorData | undefined {
  const projectId = useIdParameter('projectId');
  return useDatabaseQuery(['project-editor', projectId], (database, now) =>
    loadProjectEditor(database, projectId, now),
  );
}
