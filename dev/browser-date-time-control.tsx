import type { ChangeEvent, ReactNode } from 'react';
import { localDateTimeSchema } from '../src/domain/field-schemas';
import { getDatePart, getTimePart } from '../src/domain/local-date-time';
import type { DateTimeControlProps } from '../src/platform/date-time-control';

export function BrowserDateTimeControl({
  mode,
  label,
  value,
  onChange,
}: DateTimeControlProps): ReactNode {
  const parts = { date: getDatePart(value), time: getTimePart(value).slice(0, 5) };

  function handleChange(event: ChangeEvent<HTMLInputElement>): void {
    const newParts = { ...parts, [mode]: event.target.value };
    const result = localDateTimeSchema.safeParse(`${newParts.date}T${newParts.time}:00`);
    if (result.success) onChange(result.data);
  }

  return (
    <input
      className="date-time-control"
      type={mode}
      aria-label={label}
      value={parts[mode]}
      onChange={handleChange}
    />
  );
}
