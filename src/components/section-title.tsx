import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './app-text';
import { spacing } from './theme';

/** The heading above a group of cards. */
export function SectionTitle({ children }: { children: ReactNode }): ReactNode {
  return (
    <AppText role="heading" variant="strong" style={styles.title}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.md, marginHorizontal: spacing.xs },
});
