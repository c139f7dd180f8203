import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { fromUtcDate, toUtcDate } from '../../domain/local-date-time';
import type { DateTimeControlProps } from '../date-time-control';

/** The pickers run in UTC on UTC dates, so wall-clock fields pass through unconverted. */
export function PhoneDateTimeControl(props: DateTimeControlProps): ReactNode {
  const { mode, label, value, is24HourClock, onChange, renderButton } = props;
  const pickerProps = {
    mode,
    value: toUtcDate(value),
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, date: Date): void => onChange(fromUtcDate(date)),
  };

  if (Platform.OS === 'android') {
    return renderButton(() =>
      DateTimePickerAndroid.open({ ...pickerProps, is24Hour: is24HourClock }),
    );
  }
  return <DateTimePicker {...pickerProps} display="compact" accessibilityLabel={label} />;
}
