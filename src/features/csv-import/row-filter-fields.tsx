import { useMemo, type ReactNode } from 'react';
import { SelectRow } from '../../components/select-row';
import { normalizeText, shortenCell } from '../../domain/csv/cell-text';
import type { RowFilter } from '../../domain/csv/csv-mapping';
import { collectColumnValues, type CsvTable } from '../../domain/csv/csv-table';
import { suggestFilter } from '../../domain/csv/suggest-mapping';
import { listColumnOptions } from './column-options';

interface RowFilterFieldsProps {
  table: CsvTable;
  statName: string;
  filter: RowFilter | null;
  onChange: (filter: RowFilter | null) => void;
}

/** Limits a stat to the rows in which one column has one value. */
export function RowFilterFields(props: RowFilterFieldsProps): ReactNode {
  const { table, statName, filter, onChange } = props;
  return (
    <>
      <SelectRow
        label={filter ? 'Rows where' : 'Rows'}
        spokenLabel={`${statName} rows`}
        options={[{ value: null, label: 'All rows' }, ...listColumnOptions(table)]}
        value={filter?.columnIndex ?? null}
        onChange={(columnIndex) =>
          onChange(columnIndex === null ? null : suggestFilter(table, columnIndex))
        }
      />
      {filter && <FilterValueRow {...props} filter={filter} />}
    </>
  );
}

function FilterValueRow(props: RowFilterFieldsProps & { filter: RowFilter }): ReactNode {
  const { table, statName, filter, onChange } = props;
  const options = useMemo(
    () =>
      Array.from(collectColumnValues(table, filter.columnIndex), ([value, spelling]) => ({
        value,
        label: shortenCell(spelling) || '(empty)',
      })),
    [table, filter.columnIndex],
  );
  return (
    <SelectRow
      label="is"
      spokenLabel={`${statName} rows have the value`}
      options={options}
      value={normalizeText(filter.value)}
      onChange={(value) => onChange({ ...filter, value })}
    />
  );
}
