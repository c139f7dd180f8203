import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Field } from './field';
import { MIN_TOUCH_SIZE, radius, spacing, typography, useColors } from './theme';

export interface TextFieldProps<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
}

/** A text input bound to a string field of a form. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  style,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error, isDirty },
  } = useController({ control, name });
  const validBorderColor = isFocused ? colors.accent : colors.inputBorder;

  return (
    <Field label={label} errorMessage={error?.message}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        {...inputProps}
        ref={ref}
        value={value}
        onChangeText={onChange}
        // Android also selects all at the next layout, which would replace typed characters.
        selectTextOnFocus={inputProps.selectTextOnFocus && !isDirty}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          { color: colors.text, borderColor: error ? colors.danger : validBorderColor },
          style,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.body,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.control,
    fontVariant: ['tabular-nums'],
  },
});
