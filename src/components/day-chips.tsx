import type { ReactNode } from 'react';
import { isInRange, type LocalDateTime } from '../domain/local-date-time';
import { findSlot, type Slot } from '../domain/slot';
import { formatWeekday } from '../formatting/format-date';
import { useCurrentTime } from '../hooks/use-current-time';
import { useLocale } from '../hooks/use-locale';
import { RadioGroup, type ChipOption } from './chip-group';

interface DayChipsProps {
  slots: Slot[];
  /** The chip of the slot that contains this time is chosen. */
  at: LocalDateTime;
  onChange: (slot: Slot) => void;
}

export function DayChips({ slots, at, onChange }: DayChipsProps): ReactNode {
  const now = useCurrentTime();
  const locale = useLocale();
  const chosenSlot = findSlot(slots, at);

  function createOption(slot: Slot): ChipOption<Slot> {
    if (isInRange(now, slot)) return { value: slot, label: 'Today' };
    return {
      value: slot,
      label: formatWeekday(slot.weekday, 'short', locale),
      spokenLabel: formatWeekday(slot.weekday, 'long', locale),
    };
  }

  function handleChange(slot: Slot): void {
    if (slot !== chosenSlot) onChange(slot);
  }

  return (
    <RadioGroup
      label="Day"
      options={slots.map(createOption)}
      value={chosenSlot}
      onChange={handleChange}
    />
  );
}
