import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { Entry } from '../domain/entry';
import { formatAmount, type AmountStyle } from '../formatting/format-amount';
import { formatWeekdayTime } from '../formatting/format-date';
import { useLocale } from '../hooks/use-locale';
import { AppText } from './app-text';
import { Caption } from './caption';
import { Row, SplitRow } from './row';
import { radius, spacing, useColors } from './theme';
import { Touchable } from './touchable';

interface EntryRowProps {
  entry: Entry;
  amountStyle: AmountStyle;
  onDelete: (entry: Entry) => void;
}

/** Tap edits and swipe deletes. The edit form has a Delete button for those who cannot swipe. */
export function EntryRow({ entry, amountStyle, onDelete }: EntryRowProps): ReactNode {
  const colors = useColors();
  const locale = useLocale();
  const amount = formatAmount(entry.amountCents, amountStyle);
  const time = formatWeekdayTime(entry.at, locale);

  function renderDeleteButton(): ReactNode {
    return (
      <Touchable
        role="button"
        aria-label={`Delete ${amount}, ${time}`}
        onPress={() => onDelete(entry)}
        // VoiceOver also reaches the button while the row covers it.
        onAccessibilityTap={() => onDelete(entry)}
        style={[styles.content, { backgroundColor: colors.danger }]}
      >
        <AppText variant="strong" color="onAccent">
          Delete
        </AppText>
      </Touchable>
    );
  }

  return (
    <ReanimatedSwipeable
      renderRightActions={renderDeleteButton}
      overshootRight={false}
      containerStyle={styles.container}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
    >
      <Touchable
        role="button"
        aria-label={[amount, time, entry.note].filter(Boolean).join(', ')}
        accessibilityHint="Edits the entry"
        onPress={() => router.navigate(`/forms/edit-entry?entryId=${entry.id}`)}
        style={styles.content}
      >
        <SplitRow>
          <AppText>{time}</AppText>
          <Row>
            <AppText variant="strong">{amount}</AppText>
            <ChevronRight size={16} color={colors.secondaryText} />
          </Row>
        </SplitRow>
        {entry.note !== '' && <Caption>{entry.note}</Caption>}
      </Touchable>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.xs, borderRadius: radius.control },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
