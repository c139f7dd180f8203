import type { ReactNode } from 'react';
import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { Weekday } from '../domain/local-date-time';
import { useLocale } from '../hooks/use-locale';
import { CheckboxGroup } from './chip-group';
import { Field } from './field';
import { listWeekdayOptions, WEEKDAY_COLUMN_COUNT } from './weekday-options';

interface WeekendDaysFieldProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  /** The weekdays to offer, in display order. */
  weekdays: Weekday[];
}

/** Weekday chips bound to a `Weekday[]` field of a form. */
export function WeekendDaysField<Values extends FieldValues, Output>(
  props: WeekendDaysFieldProps<Values, Output>,
): ReactNode {
  const { form, name, label, weekdays } = props;
  const locale = useLocale();
  const { field, fieldState } = useController({ control: form.control, name });

  // Save scrolls only to text fields with errors, so this field is validated as it changes.
  function handleChange(weekendDays: Weekday[]): void {
    field.onChange(weekendDays);
    void form.trigger(name);
  }

  return (
    <Field label={label} errorMessage={fieldState.error?.message}>
      <CheckboxGroup
        label={label}
        options={listWeekdayOptions(weekdays, locale)}
        columnCount={WEEKDAY_COLUMN_COUNT}
        values={field.value}
        onChange={handleChange}
      />
    </Field>
  );
}
