import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './text-field';

/** A text field for the schemas of formatting/amount-input-schemas. Typing replaces a prefill. */
export function AmountField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  return <TextField inputMode="decimal" autoComplete="off" selectTextOnFocus {...props} />;
}
