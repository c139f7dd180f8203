import { formatCsvBaseName, type CsvLayout } from '../../domain/csv/export-format';
import type { Project } from '../../domain/project';
import { getNumberSymbols } from '../../formatting/number-symbols';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useDatabase } from '../../hooks/use-database';
import { useFileExport } from '../../hooks/use-file-export';
import { useLocale } from '../../hooks/use-locale';
import { serializeCsv } from '../../services/csv/serialize-csv';

interface CsvExportInput {
  project: Project;
  layout: CsvLayout;
}

/** Returns a function that shares or saves a CSV file with the decimal mark of the phone's locale. */
export function useCsvExport(): (input: CsvExportInput) => Promise<void> {
  const database = useDatabase();
  const now = useCurrentTime();
  const { languageTag } = useLocale();
  const decimalMark = getNumberSymbols(languageTag).decimalMark === ',' ? ',' : '.';

  return useFileExport(({ project, layout }: CsvExportInput) => ({
    baseName: formatCsvBaseName(project.name, layout, now),
    extension: 'csv',
    text: serializeCsv(database, { projectId: project.id, layout, decimalMark }, now),
  }));
}
