import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './app-text';
import type { ChipOption } from './chip-group';
import { Row, SplitRow } from './row';
import { SearchableRadioGroup } from './searchable-radio-group';
import { useColors } from './theme';
import { Touchable } from './touchable';

interface SelectRowProps<Value> {
  label: string;
  /** For a label that is ambiguous when read without its surroundings. */
  spokenLabel?: string;
  options: ChipOption<Value>[];
  columnCount?: number;
  value: Value;
  onChange: (value: Value) => void;
}

/** Shows the chosen option on one line and expands to all options on tap. */
export function SelectRow<Value>(props: SelectRowProps<Value>): ReactNode {
  const { label, spokenLabel = label, onChange, ...groupProps } = props;
  const { options, value } = groupProps;
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  const option = options.find((candidate) => candidate.value === value);
  const valueText = option?.spokenLabel ?? option?.label ?? '';
  const Chevron = isExpanded ? ChevronUp : ChevronDown;

  function handleChange(newValue: Value): void {
    setIsExpanded(false);
    onChange(newValue);
  }

  return (
    <View>
      <Touchable
        role="button"
        aria-label={`${spokenLabel}: ${valueText}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <SplitRow>
          <AppText>{label}</AppText>
          <Row>
            <AppText color="accent">{valueText}</AppText>
            <Chevron size={18} color={colors.accent} />
          </Row>
        </SplitRow>
      </Touchable>
      {isExpanded && (
        <SearchableRadioGroup {...groupProps} label={spokenLabel} onChange={handleChange} />
      )}
    </View>
  );
}
