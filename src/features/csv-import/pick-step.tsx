import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { Caption } from '../../components/caption';
import { EmptyState } from '../../components/empty-state';
import { useDependencies } from '../../hooks/use-dependencies';
import { useLongJob } from '../../hooks/use-long-job';
import { pickCsvFile, type CsvFile } from '../../services/csv/pick-csv-file';
import { ImportStep } from './import-step';

export function PickStep({ onPick }: { onPick: (file: CsvFile) => void }): ReactNode {
  const { filePicker } = useDependencies();
  const pickFile = useLongJob({
    busyLabel: 'Opening the file…',
    errorTitle: 'Could not open the file',
    run: () => pickCsvFile(filePicker),
  });

  async function handleChoose(): Promise<void> {
    const file = await pickFile();
    if (file) onPick(file);
  }

  return (
    <ImportStep
      title="Import"
      footer={<Button label="Choose a file" onPress={() => void handleChoose()} />}
    >
      <EmptyState
        icon={FileSpreadsheet}
        title="Bring your history"
        message="Choose a CSV file with a date in each row. You check the totals before anything is saved."
      />
      <Caption align="center">
        From Excel, save as “CSV UTF-8”. From Google Sheets, Numbers or your till, export as CSV.
      </Caption>
    </ImportStep>
  );
}
