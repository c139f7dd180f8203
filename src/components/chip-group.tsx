import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from './app-text';
import { MIN_TOUCH_SIZE, radius, spacing, useColors } from './theme';
import { Touchable } from './touchable';

const VARIANTS = {
  filled: {
    checked: { background: 'accent', text: 'onAccent' },
    unchecked: { background: 'accentSurface', text: 'accent' },
  },
  quiet: {
    checked: { background: 'border', text: 'text' },
    unchecked: { background: 'background', text: 'secondaryText' },
  },
} as const;

export interface ChipOption<Value> {
  value: Value;
  label: string;
  /** The unabbreviated label. */
  spokenLabel?: string;
}

interface ChipGroupProps<Value> {
  label: string;
  options: ChipOption<Value>[];
  /** Aligns many chips in this many columns, or in fewer at large font scales. */
  columnCount?: number;
  /** `quiet` is for a second switch beneath a `filled` one. */
  variant?: keyof typeof VARIANTS;
}

interface ChipsProps<Value> extends ChipGroupProps<Value> {
  role: 'radio' | 'checkbox';
  checkedValues: Value[];
  onPress: (value: Value) => void;
}

/** Chips of which one is chosen. Two or three of them form a segmented switch. */
export function RadioGroup<Value>({
  value,
  onChange,
  ...groupProps
}: ChipGroupProps<Value> & {
  value: Value | undefined;
  onChange: (value: Value) => void;
}): ReactNode {
  const checkedValues = value === undefined ? [] : [value];
  return <Chips {...groupProps} role="radio" checkedValues={checkedValues} onPress={onChange} />;
}

/** Chips of which any number are chosen. */
export function CheckboxGroup<Value>({
  values,
  onChange,
  ...groupProps
}: ChipGroupProps<Value> & { values: Value[]; onChange: (values: Value[]) => void }): ReactNode {
  function toggleValue(value: Value): void {
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  }
  return <Chips {...groupProps} role="checkbox" checkedValues={values} onPress={toggleValue} />;
}

function Chips<Value>(props: ChipsProps<Value>): ReactNode {
  const { label, options, columnCount, variant = 'filled', role, checkedValues, onPress } = props;
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const cellStyle = columnCount
    ? ({ width: `${100 / Math.ceil(columnCount / Math.max(fontScale, 1))}%` } as const)
    : styles.growingCell;

  return (
    <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label} style={styles.group}>
      {options.map((option, index) => {
        const isChecked = checkedValues.includes(option.value);
        const { background, text } = VARIANTS[variant][isChecked ? 'checked' : 'unchecked'];
        return (
          <Touchable
            key={index}
            role={role}
            aria-label={option.spokenLabel}
            aria-checked={isChecked}
            onPress={() => onPress(option.value)}
            style={[styles.cell, cellStyle]}
          >
            <View style={[styles.chip, { backgroundColor: colors[background] }]}>
              <AppText variant="label" color={text} align="center">
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const HALF_GAP = spacing.xs / 2;

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
  growingCell: { flexGrow: 1, maxWidth: '100%' },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radius.control,
  },
});
