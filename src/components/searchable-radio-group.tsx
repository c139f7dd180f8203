import type { ComponentProps, ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../formatting/format-count';
import { useLocale } from '../hooks/use-locale';
import { Caption } from './caption';
import { RadioGroup } from './chip-group';
import { TextField } from './text-field';
import { spacing } from './theme';

const MAX_VISIBLE_OPTION_COUNT = 24;

/** A `RadioGroup` that shows the first of many options and a field to search for the others. */
export function SearchableRadioGroup<Value>({
  options,
  ...groupProps
}: ComponentProps<typeof RadioGroup<Value>>): ReactNode {
  const { languageTag } = useLocale();
  const { control } = useForm({ defaultValues: { query: '' } });
  const query = useWatch({ control, name: 'query' }).trim().toLowerCase();
  if (options.length <= MAX_VISIBLE_OPTION_COUNT) {
    return <RadioGroup {...groupProps} options={options} />;
  }

  const matches = options.filter((option) => option.label.toLowerCase().includes(query));
  // Shortest first, or "Till 1" could never be reached among "Till 10" to "Till 199".
  if (query !== '') matches.sort((first, second) => first.label.length - second.label.length);
  const hiddenCount = matches.length - MAX_VISIBLE_OPTION_COUNT;

  return (
    <View style={styles.group}>
      <TextField
        control={control}
        name="query"
        label="Search"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <RadioGroup {...groupProps} options={matches.slice(0, MAX_VISIBLE_OPTION_COUNT)} />
      {matches.length === 0 && <Caption>Nothing matches. Try fewer letters.</Caption>}
      {hiddenCount > 0 && (
        <Caption>
          Search to find {formatCount(hiddenCount, ['other', 'others'], languageTag)}.
        </Caption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
