import type { CsvMapping } from '../../domain/csv/csv-mapping';
import type { CsvTable } from '../../domain/csv/csv-table';
import { detectFormats } from '../../domain/csv/detect-formats';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useDatabase } from '../../hooks/use-database';
import { useDependencies } from '../../hooks/use-dependencies';
import { useLocale } from '../../hooks/use-locale';
import { useLongJob } from '../../hooks/use-long-job';
import { loadCsvPreview, type CsvPreview } from '../../services/csv/load-csv-preview';
import { askFormatQuestions } from './ask-format-questions';

/** Returns a long job that reads `table` under a mapping. It has no result if the owner cancels. */
export function useCsvPreview(
  projectId: number,
  table: CsvTable,
): (mapping: CsvMapping) => Promise<CsvPreview | undefined> {
  const database = useDatabase();
  const now = useCurrentTime();
  const locale = useLocale();
  const { clock, dialogs } = useDependencies();

  async function loadPreview(mapping: CsvMapping): Promise<CsvPreview | undefined> {
    const formats = await askFormatQuestions(detectFormats(table, mapping), dialogs, locale);
    if (!formats) return undefined;
    const timeZone = clock.getTimeZone();
    return loadCsvPreview(database, projectId, { table, mapping, formats, timeZone }, now);
  }

  return useLongJob({
    busyLabel: 'Reading the rows…',
    errorTitle: 'Could not read the file',
    run: loadPreview,
  });
}
