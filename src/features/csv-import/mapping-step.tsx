import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { Caption } from '../../components/caption';
import { FieldError } from '../../components/field-error';
import { SectionTitle } from '../../components/section-title';
import { spacing } from '../../components/theme';
import type { CsvMapping, StatSource } from '../../domain/csv/csv-mapping';
import type { Stat } from '../../domain/stat';
import type { CsvFile } from '../../services/csv/pick-csv-file';
import { DateColumnsCard } from './date-columns-card';
import { ImportStep } from './import-step';
import { StatSourceCard } from './stat-source-card';

interface MappingStepProps {
  file: CsvFile;
  stats: Stat[];
  mapping: CsvMapping;
  onChange: (mapping: CsvMapping) => void;
  onPreview: () => void;
}

export function MappingStep(props: MappingStepProps): ReactNode {
  const { file, stats, mapping, onChange, onPreview } = props;
  const [errorMessage, setErrorMessage] = useState<string>();

  function handleSourceChange(statId: number, newSource: StatSource | null): void {
    const sources = stats.flatMap(
      ({ id }) => (id === statId ? newSource : findSource(mapping, id)) ?? [],
    );
    setErrorMessage(undefined);
    onChange({ ...mapping, sources });
  }

  function handlePreview(): void {
    if (stats.length === 0) setErrorMessage('Add a stat to this project first');
    else if (mapping.sources.length === 0) setErrorMessage('Choose a column for at least one stat');
    else onPreview();
  }

  const footer = (
    <View style={styles.footer}>
      <FieldError message={errorMessage} />
      <Button label="Preview" onPress={handlePreview} />
    </View>
  );

  return (
    <ImportStep title="Columns" footer={footer}>
      <Caption align="center">{file.fileName}</Caption>
      <SectionTitle>Where is the date?</SectionTitle>
      <DateColumnsCard table={file.table} mapping={mapping} onChange={onChange} />
      <SectionTitle>Where is each stat?</SectionTitle>
      {stats.map((stat) => (
        <StatSourceCard
          key={stat.id}
          table={file.table}
          stat={stat}
          source={findSource(mapping, stat.id)}
          onChange={(source) => handleSourceChange(stat.id, source)}
        />
      ))}
    </ImportStep>
  );
}

function findSource(mapping: CsvMapping, statId: number): StatSource | null {
  return mapping.sources.find((source) => source.statId === statId) ?? null;
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
});
