import { useFormState } from 'react-hook-form';
import type { Slot } from '../../domain/slot';
import { formatWeekday } from '../../formatting/format-date';
import { useDependencies } from '../../hooks/use-dependencies';
import { useLocale } from '../../hooks/use-locale';
import type { DayTotalsInput } from '../../services/day-totals';
import type { DayTotalsForm } from './use-day-totals-form';

interface DayChangeOptions {
  form: DayTotalsForm;
  slot: Slot;
  save: (input: DayTotalsInput, callbacks: { onSuccess: () => void }) => void;
  onDayChange: (slot: Slot) => void;
}

/**
 * Returns the handler of the day chips. With totals typed, the owner is either catching up on
 * several days or had picked the wrong one, so it asks which day the totals are for.
 */
export function useDayChange({
  form,
  slot,
  save,
  onDayChange,
}: DayChangeOptions): (slot: Slot) => void {
  const { dialogs } = useDependencies();
  const locale = useLocale();
  const { isDirty } = useFormState({ control: form.control });

  function saveAndChangeDay(input: DayTotalsInput, newSlot: Slot): void {
    save(input, {
      onSuccess() {
        form.reset(undefined, { keepDirtyValues: false, keepDirty: false });
        onDayChange(newSlot);
      },
    });
  }

  async function askForDay(newSlot: Slot): Promise<void> {
    const day = formatWeekday(slot.weekday, 'long', locale);
    const newDay = formatWeekday(newSlot.weekday, 'long', locale);
    const moveAction = { label: `Move to ${newDay}`, isDestructive: false };
    const saveAction = { label: `Save for ${day}`, isDestructive: false };
    const action = await dialogs.showDialog({
      title: 'Which day are these totals for?',
      message: `You can save them for ${day} and then go on to ${newDay}.`,
      cancelLabel: 'Cancel',
      actions: [moveAction, saveAction],
    });
    if (action === moveAction) onDayChange(newSlot);
    if (action === saveAction) {
      await form.handleSubmit((input) => saveAndChangeDay(input, newSlot))();
    }
  }

  return isDirty ? (newSlot) => void askForDay(newSlot) : onDayChange;
}
