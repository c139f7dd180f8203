import type { ReactNode } from 'react';
import { AppText } from '../../components/app-text';
import { Card } from '../../components/card';
import { RadioGroup } from '../../components/chip-group';
import { formatCount } from '../../formatting/format-count';
import { useLocale } from '../../hooks/use-locale';

const SKIP_OPTIONS = [
  { value: true, label: 'Skip' },
  { value: false, label: 'Include' },
];

interface TotalsRowsCardProps {
  rowCount: number;
  shouldSkip: boolean;
  onChange: (shouldSkip: boolean) => void;
}

/** A dated row that says "Total" can also be a day's only record, or a customer's name. */
export function TotalsRowsCard({ rowCount, shouldSkip, onChange }: TotalsRowsCardProps): ReactNode {
  const { languageTag } = useLocale();
  if (rowCount === 0) return null;

  return (
    <Card>
      <AppText>
        {formatCount(rowCount, ['dated row looks', 'dated rows look'], languageTag)} like a total of
        other rows. Including totals can count amounts twice.
      </AppText>
      <RadioGroup
        label="Totals rows"
        options={SKIP_OPTIONS}
        value={shouldSkip}
        onChange={onChange}
      />
    </Card>
  );
}
