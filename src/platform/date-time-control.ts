import type { ReactNode } from 'react';
import type { LocalDateTime } from '../domain/local-date-time';

export interface DateTimeControlProps {
  mode: 'date' | 'time';
  label: string;
  value: LocalDateTime;
  is24HourClock: boolean;
  /** Only the part that `mode` names is meaningful. The form validates the range on save. */
  onChange: (value: LocalDateTime) => void;
  /** Renders the app's own button, for a platform whose picker is a dialog. */
  renderButton: (openPicker: () => void) => ReactNode;
}
