import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Caption } from '../../components/caption';
import { Card } from '../../components/card';
import type { ChipOption } from '../../components/chip-group';
import { SelectRow } from '../../components/select-row';
import { StatLabel } from '../../components/stat-label';
import type { StatSource } from '../../domain/csv/csv-mapping';
import type { CsvTable } from '../../domain/csv/csv-table';
import { suggestOperation } from '../../domain/csv/suggest-mapping';
import type { Stat } from '../../domain/stat';
import { formatColumnExamples, listColumnOptions } from './column-options';
import { RowFilterFields } from './row-filter-fields';

const OPERATION_OPTIONS: ChipOption<StatSource['operation']>[] = [
  { value: 'sum', label: 'Add up amounts' },
  { value: 'count', label: 'Count different values' },
];

interface StatSourceCardProps {
  table: CsvTable;
  stat: Stat;
  source: StatSource | null;
  onChange: (source: StatSource | null) => void;
}

export function StatSourceCard({ table, stat, source, onChange }: StatSourceCardProps): ReactNode {
  function createSource(columnIndex: number): StatSource {
    const operation = stat.kind === 'money' ? 'sum' : suggestOperation(table, columnIndex);
    return { statId: stat.id, operation, columnIndex, filter: source?.filter ?? null };
  }

  return (
    <Card>
      <View>
        <StatLabel stat={stat} variant="strong" />
        <SelectRow
          label="Column"
          spokenLabel={`${stat.name} column`}
          options={[{ value: null, label: 'Not imported' }, ...listColumnOptions(table)]}
          value={source?.columnIndex ?? null}
          onChange={(columnIndex) =>
            onChange(columnIndex === null ? null : createSource(columnIndex))
          }
        />
        {source && (
          <>
            <Caption>{formatColumnExamples(table, source.columnIndex)}</Caption>
            <SelectRow
              label="Method"
              spokenLabel={`${stat.name} method`}
              options={OPERATION_OPTIONS}
              value={source.operation}
              onChange={(operation) => onChange({ ...source, operation })}
            />
            <RowFilterFields
              table={table}
              statName={stat.name}
              filter={source.filter}
              onChange={(filter) => onChange({ ...source, filter })}
            />
          </>
        )}
      </View>
    </Card>
  );
}
