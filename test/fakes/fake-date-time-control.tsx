import { TextInput } from 'react-native';
import { getDatePart, getTimePart } from '../../src/domain/local-date-time';
import type { DateTimeControlProps } from '../../src/platform/date-time-control';

/** Shows `YYYY-MM-DD` or `HH:mm:ss`. The part that `mode` does not name is reported as arbitrary. */
export function FakeDateTimeControl({ mode, label, value, onChange }: DateTimeControlProps) {
  return (
    <TextInput
      aria-label={label}
      value={mode === 'date' ? getDatePart(value) : getTimePart(value)}
      onChangeText={(text) => onChange(mode === 'date' ? `${text}T00:00:00` : `1970-01-01T${text}`)}
    />
  );
}
