import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { Caption } from '../../components/caption';
import { SectionTitle } from '../../components/section-title';
import { spacing } from '../../components/theme';
import type { SkippedRow } from '../../domain/csv/read-csv-rows';
import type { Project } from '../../domain/project';
import type { OverlapChoice } from '../../services/csv/import-csv';
import type { CsvPreview } from '../../services/csv/load-csv-preview';
import { ImportStep } from './import-step';
import { OverlapSection } from './overlap-section';
import { PreviewRowsSection } from './preview-rows-section';
import { PreviewSummary } from './preview-summary';
import { TotalsRowsCard } from './totals-rows-card';

interface PreviewStepProps {
  project: Project;
  preview: CsvPreview;
  shouldSkipTotalsRows: boolean;
  onSkipTotalsRowsChange: (shouldSkipTotalsRows: boolean) => void;
  onBack: () => void;
  onImport: (overlapChoice: OverlapChoice) => void;
}

/** The skipped rows are virtualized, since a wrong column skips every row of a file. */
export function PreviewStep(props: PreviewStepProps): ReactNode {
  const { project, preview, shouldSkipTotalsRows, onSkipTotalsRowsChange, onBack, onImport } =
    props;
  const [overlapChoice, setOverlapChoice] = useState<OverlapChoice>('keep');

  const header = (
    <View style={styles.header}>
      <PreviewSummary project={project} preview={preview} />
      <OverlapSection
        project={project}
        preview={preview}
        choice={overlapChoice}
        onChange={setOverlapChoice}
      />
      <TotalsRowsCard
        rowCount={preview.totalsRowCount}
        shouldSkip={shouldSkipTotalsRows}
        onChange={onSkipTotalsRowsChange}
      />
      <PreviewRowsSection project={project} preview={preview} />
      {preview.skippedRows.length > 0 && <SectionTitle>Skipped</SectionTitle>}
    </View>
  );
  const footer = preview.dateSpan ? (
    <Button label="Import" onPress={() => onImport(overlapChoice)} />
  ) : (
    <Button label="Change columns" onPress={onBack} />
  );

  return (
    <ImportStep
      title="Preview"
      onBack={onBack}
      footer={footer}
      renderList={(listProps) => (
        <FlatList
          {...listProps}
          data={preview.skippedRows}
          keyExtractor={(row) => String(row.rowNumber)}
          ListHeaderComponent={header}
          renderItem={({ item }) => <SkippedRowItem row={item} />}
        />
      )}
    />
  );
}

function SkippedRowItem({ row }: { row: SkippedRow }): ReactNode {
  return (
    <View accessible style={styles.skippedRow}>
      <AppText variant="label">Row {row.rowNumber}</AppText>
      <Caption>{row.reason}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  skippedRow: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
