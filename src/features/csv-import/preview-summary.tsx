import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/app-text';
import { Caption } from '../../components/caption';
import { Card } from '../../components/card';
import { EmptyState } from '../../components/empty-state';
import type { DateSpan } from '../../domain/csv/stat-day-totals';
import type { Locale } from '../../domain/locale';
import type { Project } from '../../domain/project';
import { formatCount } from '../../formatting/format-count';
import { formatDate } from '../../formatting/format-date';
import { useLocale } from '../../hooks/use-locale';
import type { CsvPreview } from '../../services/csv/load-csv-preview';
import { StatAmountRow } from './stat-amount-row';

interface PreviewSummaryProps {
  project: Project;
  preview: CsvPreview;
}

export function PreviewSummary({ project, preview }: PreviewSummaryProps): ReactNode {
  const locale = useLocale();
  const { languageTag } = locale;
  const { dateSpan, usedRowCount, unusedRowCount, roundedCellCount, skippedRows } = preview;
  if (!dateSpan) {
    return (
      <EmptyState
        icon={SearchX}
        title="Nothing to import"
        message="No row has both a usable date and an amount. Check the columns and rows you chose."
      />
    );
  }

  return (
    <Card>
      <View>
        <AppText role="heading" variant="strong">
          {formatDateSpan(dateSpan, locale)}
        </AppText>
        <Caption>Totals of {formatCount(usedRowCount, ['row', 'rows'], languageTag)}</Caption>
      </View>
      {preview.statPreviews.map(({ stat, totalCents }) => (
        <StatAmountRow
          key={stat.id}
          project={project}
          stat={stat}
          cents={totalCents}
          spokenLabel={`${stat.name} total`}
          variant="strong"
        />
      ))}
      {skippedRows.length > 0 && (
        <AppText variant="label" color="behind">
          {formatCount(skippedRows.length, ['row is', 'rows are'], languageTag)} skipped, fully or
          in part. See the list below.
        </AppText>
      )}
      {unusedRowCount > 0 && (
        <Caption>
          {formatCount(unusedRowCount, ['row is', 'rows are'], languageTag)} empty in these columns
          or not among the rows you chose.
        </Caption>
      )}
      {roundedCellCount > 0 && (
        <Caption>
          {formatCount(roundedCellCount, ['amount is', 'amounts are'], languageTag)} rounded to two
          decimals.
        </Caption>
      )}
    </Card>
  );
}

function formatDateSpan({ firstDate, lastDate }: DateSpan, locale: Locale): string {
  const start = formatDate(firstDate, locale);
  return firstDate === lastDate ? start : `${start} – ${formatDate(lastDate, locale)}`;
}
