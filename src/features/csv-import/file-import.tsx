import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import type { CsvMapping } from '../../domain/csv/csv-mapping';
import { suggestMapping } from '../../domain/csv/suggest-mapping';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import type { OverlapChoice } from '../../services/csv/import-csv';
import type { CsvPreview } from '../../services/csv/load-csv-preview';
import type { ProjectStats } from '../../services/csv/load-project-stats';
import type { CsvFile } from '../../services/csv/pick-csv-file';
import { MappingStep } from './mapping-step';
import { PreviewStep } from './preview-step';
import { useCsvImport } from './use-csv-import';
import { useCsvPreview } from './use-csv-preview';

/** Leads a picked file through mapping and preview to the import. */
export function FileImport({ project, stats, file }: ProjectStats & { file: CsvFile }): ReactNode {
  const [mapping, setMapping] = useState(() => suggestMapping(file.table, stats));
  const [preview, setPreview] = useState<CsvPreview | null>(null);
  const disableDiscardGuard = useDiscardGuard(true);
  const loadPreview = useCsvPreview(project.id, file.table);
  const importPreview = useCsvImport();

  async function showPreview(newMapping: CsvMapping): Promise<void> {
    const newPreview = await loadPreview(newMapping);
    if (!newPreview) return;
    setMapping(newMapping);
    setPreview(newPreview);
  }

  async function handleImport(
    shownPreview: CsvPreview,
    overlapChoice: OverlapChoice,
  ): Promise<void> {
    if (!(await importPreview({ preview: shownPreview, overlapChoice }))) return;
    disableDiscardGuard();
    router.back();
  }

  if (!preview) {
    return (
      <MappingStep
        file={file}
        stats={stats}
        mapping={mapping}
        onChange={setMapping}
        onPreview={() => void showPreview(mapping)}
      />
    );
  }
  return (
    <PreviewStep
      project={project}
      preview={preview}
      shouldSkipTotalsRows={mapping.shouldSkipTotalsRows}
      onSkipTotalsRowsChange={(shouldSkipTotalsRows) =>
        void showPreview({ ...mapping, shouldSkipTotalsRows })
      }
      onBack={() => setPreview(null)}
      onImport={(overlapChoice) => void handleImport(preview, overlapChoice)}
    />
  );
}
