import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/app-text';
import { Caption } from '../../components/caption';
import { Card } from '../../components/card';
import { SplitRow } from '../../components/row';
import { SectionTitle } from '../../components/section-title';
import { spacing } from '../../components/theme';
import type { Project } from '../../domain/project';
import { formatDate, formatDateTime } from '../../formatting/format-date';
import { useLocale } from '../../hooks/use-locale';
import type { CsvPreview } from '../../services/csv/load-csv-preview';
import { StatAmountRow } from './stat-amount-row';

interface PreviewRowsSectionProps {
  project: Project;
  preview: CsvPreview;
}

export function PreviewRowsSection({ project, preview }: PreviewRowsSectionProps): ReactNode {
  const locale = useLocale();
  if (preview.previewRows.length === 0) return null;

  return (
    <>
      <SectionTitle>How the first rows were read</SectionTitle>
      <Card>
        {preview.previewRows.map(({ rowNumber, at, hasTime, centsByStatId }) => (
          <View key={rowNumber} style={styles.row}>
            <SplitRow>
              <AppText variant="label">
                {hasTime ? formatDateTime(at, locale) : formatDate(at, locale)}
              </AppText>
              <Caption>Row {rowNumber}</Caption>
            </SplitRow>
            {preview.statPreviews.map(({ stat }) => (
              <StatAmountRow
                key={stat.id}
                project={project}
                stat={stat}
                cents={centsByStatId.get(stat.id) ?? null}
                spokenLabel={`${stat.name} in row ${rowNumber}`}
                variant="caption"
              />
            ))}
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
});
