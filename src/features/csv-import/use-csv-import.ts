import { formatCount } from '../../formatting/format-count';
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
  const { clock } = useDependencies();
  const { languageTag } = useLocale();
  const runWithRecoveryBackup = useRecoveryBackup();
  const showMessage = useShowMessage();

  async function importPreview({ preview, overlapChoice }: CsvImportInput): Promise<boolean> {
    // A recovery backup for an import that changes nothing would only displace a useful one.
    if (overlapChoice === 'keep' && !preview.statPreviews.some((stat) => stat.hasNewAmounts)) {
      void showMessage(
        'Nothing new',
        'Every day in this file already has entries. They were kept.',
      );
      return true;
    }
    return runWithRecoveryBackup((database) => {
      const entryCount = importCsv(database, preview, overlapChoice, clock.getNow().utc);
      const entries = formatCount(entryCount, ['entry was', 'entries were'], languageTag);
      void showMessage('Import complete', `${entries} saved. Past weeks are in History.`);
    });
  }

  return useLongJob({
    busyLabel: 'Importing…',
    errorTitle: 'Could not import',
    run: importPreview,
  });
}
