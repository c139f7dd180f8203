import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/app-text';
import { Caption } from '../../components/caption';
import { Card } from '../../components/card';
import { RadioGroup, type ChipOption } from '../../components/chip-group';
import { SplitRow } from '../../components/row';
import { SectionTitle } from '../../components/section-title';
import { StatLabel } from '../../components/stat-label';
import type { Project } from '../../domain/project';
import { formatAmount, getAmountStyle } from '../../formatting/format-amount';
import { formatCount } from '../../formatting/format-count';
import { useLocale } from '../../hooks/use-locale';
import type { OverlapChoice } from '../../services/csv/import-csv';
import type { CsvPreview } from '../../services/csv/load-csv-preview';

const CHOICE_OPTIONS: ChipOption<OverlapChoice>[] = [
  { value: 'keep', label: 'Keep' },
  { value: 'replace', label: 'Replace' },
  { value: 'add', label: 'Add' },
];

const CHOICE_EXPLANATIONS: Record<OverlapChoice, string> = {
  keep: 'These entries stay as they are. Only the rest of the file is imported.',
  replace: 'These entries and their notes are deleted, and the file’s amounts take their place.',
  add: 'The file’s amounts are added to these entries, as for a second till.',
};

interface OverlapSectionProps {
  project: Project;
  preview: CsvPreview;
  choice: OverlapChoice;
  onChange: (choice: OverlapChoice) => void;
}

/** Compares the app with the file where both have amounts, and asks which should count. */
export function OverlapSection(props: OverlapSectionProps): ReactNode {
  const { project, preview, choice, onChange } = props;
  const { period, statPreviews } = preview;
  const locale = useLocale();
  const overlaps = statPreviews.flatMap(({ stat, overlap }) =>
    overlap ? { ...overlap, stat, style: getAmountStyle(stat, project, locale) } : [],
  );
  if (overlaps.length === 0) return null;

  const title = `Some ${period}s already have entries`;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card>
        {overlaps.map(({ stat, style, periodCount, storedCents, fileCents }) => (
          <View key={stat.id} accessible>
            <SplitRow>
              <StatLabel stat={stat} />
              <Caption>
                {formatCount(periodCount, [period, `${period}s`], locale.languageTag)}
              </Caption>
            </SplitRow>
            <AppText>
              {formatAmount(storedCents, style)} in the app, {formatAmount(fileCents, style)} in the
              file
            </AppText>
          </View>
        ))}
        <RadioGroup label={title} options={CHOICE_OPTIONS} value={choice} onChange={onChange} />
        <Caption>{CHOICE_EXPLANATIONS[choice]}</Caption>
      </Card>
    </>
  );
}
