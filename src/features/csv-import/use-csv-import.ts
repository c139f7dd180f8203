import { formatCount } from '../../formatting/format-count';
import { useDatabase } from '../../hooks/use-database';
import { useDependencies } from '../../hooks/use-dependencies';
import { useLocale } from '../../hooks/use-locale';
import { useLongJob } from '../../hooks/use-long-job';
import { useRecoveryBackup } from '../../hooks/use-recovery-backup';
import { useShowMessage } from '../../hooks/use-show-message';
import { importCsv, type OverlapChoice } from '../../services/csv/import-csv';
import type { CsvPreview } from '../../services/csv/load-csv-preview';

interface CsvImportInput {
  preview: CsvPreview;
  overlapChoice: OverlapChoice;
}

/** Returns a long job that backs up, imports and reports. It resolves true if it imported. */
export function useCsvImport(): (input: CsvImportInput) => Promise<boolean | undefined> {
  const database = useDatabase();
  const { clock } = useDependencies();
  const { languageTag } = useLocale();
  const runWithRecoveryBackup = useRecoveryBackup();
  const showMessage = useShowMessage();

  function importPreview({ preview, overlapChoice }: CsvImportInput): void {
    const entryCount = importCsv(database, preview, overlapChoice, clock.getNow().utc);
    if (entryCount === 0) {
      void showMessage(
        'Nothing new',
        'Every day in this file already has entries. They were kept.',
      );
    } else {
      const entries = formatCount(entryCount, ['entry was', 'entries were'], languageTag);
      void showMessage('Import complete', `${entries} saved. Past weeks are in History.`);
    }
  }

  return useLongJob({
    busyLabel: 'Importing…',
    errorTitle: 'Could not import',
    run: (input: CsvImportInput) => runWithRecoveryBackup(() => importPreview(input)),
  });
}
