import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AmountField } from '../../components/amount-field';
import { Caption } from '../../components/caption';
import { Card } from '../../components/card';
import { RadioGroup } from '../../components/chip-group';
import { typography } from '../../components/theme';
import { formatAmount, type AmountStyle } from '../../formatting/format-amount';
import { parseAmountInput } from '../../formatting/parse-amount-input';
import type { EntryPreview } from '../../services/load-entry-form';
import { applySign, type EntryFormControl } from './entry-form-schema';

const SIGN_OPTIONS = [
  { value: false, label: 'Add' },
  { value: true, label: 'Subtract' },
];

/** Longer text would overflow the display type on a narrow phone. */
const MAX_DISPLAY_LENGTH = 8;

interface EntryAmountCardProps {
  control: EntryFormControl;
  preview: EntryPreview | undefined;
  amountStyle: AmountStyle;
  onSubmit: () => void;
}

export function EntryAmountCard(props: EntryAmountCardProps): ReactNode {
  const { control, preview, amountStyle, onSubmit } = props;
  const { field: isSubtraction } = useController({ control, name: 'isSubtraction' });
  const amountText = useWatch({ control, name: 'amount' });
  const typedCents = parseAmountInput(amountText, amountStyle.languageTag);
  const amountCents = applySign(typedCents ?? 0, isSubtraction.value);

  return (
    <Card>
      <RadioGroup
        label="Add or subtract"
        options={SIGN_OPTIONS}
        value={isSubtraction.value}
        onChange={isSubtraction.onChange}
      />
      <AmountField
        control={control}
        name="amount"
        label={
          amountStyle.currencyCode === null ? 'Amount' : `Amount (${amountStyle.currencyCode})`
        }
        aria-label="Amount"
        placeholder="0"
        autoFocus
        maxFontSizeMultiplier={1}
        onSubmitEditing={onSubmit}
        style={[
          styles.input,
          amountText.length > MAX_DISPLAY_LENGTH ? typography.total : typography.display,
        ]}
      />
      {preview && (
        <Caption align="center">
          {typedCents === null ? 'Week total so far:' : 'Week total becomes'}{' '}
          {formatAmount(preview.otherEntriesCents + amountCents, amountStyle)}
        </Caption>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 68, textAlign: 'center' },
});
