import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './app-text';
import { RadioGroup, type ChipOption } from './chip-group';
import { Row, SplitRow } from './row';
import { useColors } from './theme';
import { Touchable } from './touchable';

interface SelectRowProps<Value> {
  label: string;
  options: ChipOption<Value>[];
  columnCount?: number;
  value: Value;
  onChange: (value: Value) => void;
}

/** Shows the chosen option on one line and expands to all options on tap. */
export function SelectRow<Value>({ onChange, ...groupProps }: SelectRowProps<Value>): ReactNode {
  const { label, options, value } = groupProps;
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
        aria-label={`${label}: ${valueText}`}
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
      {isExpanded && <RadioGroup {...groupProps} onChange={handleChange} />}
    </View>
  );
}
