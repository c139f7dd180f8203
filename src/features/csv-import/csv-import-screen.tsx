import { useState, type ReactNode } from 'react';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useIdParameter } from '../../hooks/use-id-parameter';
import { useClearUndoOnMount } from '../../hooks/use-undo';
import { loadProjectStats } from '../../services/csv/load-project-stats';
import type { CsvFile } from '../../services/csv/pick-csv-file';
import { FileImport } from './file-import';
import { PickStep } from './pick-step';

export function CsvImportScreen(): ReactNode {
  const projectId = useIdParameter('projectId');
  const data = useDatabaseQuery(['project-stats', projectId], (database) =>
    loadProjectStats(database, projectId),
  );
  const [file, setFile] = useState<CsvFile | null>(null);
  useClearUndoOnMount();

  if (!data) return null;
  return file ? <FileImport {...data} file={file} /> : <PickStep onPick={setFile} />;
}
