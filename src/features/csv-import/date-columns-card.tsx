import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Caption } from '../../components/caption';
import { Card } from '../../components/card';
import { SelectRow } from '../../components/select-row';
import type { CsvMapping } from '../../domain/csv/csv-mapping';
import type { CsvTable } from '../../domain/csv/csv-table';
import { listDateColumns, listTimeColumns } from '../../domain/csv/suggest-mapping';
import { formatColumnExamples, listColumnOptions } from './column-options';

interface DateColumnsCardProps {
  table: CsvTable;
  mapping: CsvMapping;
  onChange: (mapping: CsvMapping) => void;
}

export function DateColumnsCard({ table, mapping, onChange }: DateColumnsCardProps): ReactNode {
  const dateOptions = useMemo(() => listColumnOptions(table, listDateColumns(table)), [table]);
  const timeOptions = useMemo(() => listColumnOptions(table, listTimeColumns(table)), [table]);
  return (
    <Card>
      <View>
        <SelectRow
          label="Date column"
          options={dateOptions}
          value={mapping.dateColumnIndex}
          onChange={(dateColumnIndex) => onChange({ ...mapping, dateColumnIndex })}
        />
        <Caption>{formatColumnExamples(table, mapping.dateColumnIndex)}</Caption>
        <SelectRow
          label="Time column"
          options={[{ value: null, label: 'None' }, ...timeOptions]}
          value={mapping.timeColumnIndex}
          onChange={(timeColumnIndex) => onChange({ ...mapping, timeColumnIndex })}
        />
      </View>
    </Card>
  );
}
