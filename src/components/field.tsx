import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './app-text';
import { FieldError } from './field-error';
import { spacing } from './theme';

interface FieldProps {
  label: string;
  errorMessage?: string;
  children: ReactNode;
}

/** A control with its label above and its error below. */
export function Field({ label, errorMessage, children }: FieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      {children}
      <FieldError message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
