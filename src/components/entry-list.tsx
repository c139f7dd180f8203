import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import type { Entry } from '../domain/entry';
import type { AmountStyle } from '../formatting/format-amount';
import { useRemoveEntry } from '../hooks/use-entry-mutations';
import { EntryRow } from './entry-row';
import { Screen } from './screen';
import { spacing } from './theme';

interface EntrySection {
  key: string;
  heading: ReactNode;
  amountStyle: AmountStyle;
  data: Entry[];
}

interface EntryListProps {
  /** Scrolls with the list, above the first section. */
  summary: ReactElement;
  sections: EntrySection[];
  footer?: ReactNode;
}

/** A screen of entries in sections. It is virtualized, since a week can hold thousands. */
export function EntryList({ summary, sections, footer }: EntryListProps): ReactNode {
  const removal = useRemoveEntry();
  return (
    <Screen
      footer={footer}
      renderList={(listProps) => (
        <SectionList
          {...listProps}
          sections={sections}
          stickySectionHeadersEnabled={false}
          keyExtractor={(entry) => String(entry.id)}
          ListHeaderComponent={<View style={styles.summary}>{summary}</View>}
          renderSectionHeader={({ section }) => (
            <View style={styles.heading}>{section.heading}</View>
          )}
          renderItem={({ item, section }) => (
            <EntryRow entry={item} amountStyle={section.amountStyle} onDelete={removal.mutate} />
          )}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  heading: { paddingHorizontal: spacing.xs, paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
