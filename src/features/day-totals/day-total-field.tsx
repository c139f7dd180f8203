import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AmountField } from '../../components/amount-field';
import { Caption } from '../../components/caption';
import { spacing, typography } from '../../components/theme';
import { formatAmount, getAmountStyle, type AmountStyle } from '../../formatting/format-amount';
import { formatTime, formatWeekday } from '../../formatting/format-date';
import { parseAmountInput } from '../../formatting/parse-amount-input';
import { useLocale } from '../../hooks/use-locale';
import type { DayTotal, DayTotals } from '../../services/day-totals';
import type { DayTotalsForm } from './use-day-totals-form';

interface DayTotalFieldProps {
  form: DayTotalsForm;
  index: number;
  data: DayTotals;
  total: DayTotal;
}

export function DayTotalField({ form, index, data, total }: DayTotalFieldProps): ReactNode {
  const { stat, loggedCents, earlierCents } = total;
  const locale = useLocale();
  const amountStyle = getAmountStyle(stat, data.project, locale);
  const text = useWatch({ control: form.control, name: `totals.${index}` });
  const isLast = index === data.totals.length - 1;

  return (
    <View style={styles.field}>
      <AmountField
        control={form.control}
        name={`totals.${index}`}
        label={stat.name}
        aria-label={`${stat.name} total`}
        autoFocus={index === 0}
        returnKeyType={isLast ? 'done' : 'next'}
        submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
        onSubmitEditing={isLast ? undefined : () => form.setFocus(`totals.${index + 1}`)}
        style={typography.title}
      />
      <Caption>
        {formatEffect(parseAmountInput(text, locale.languageTag), loggedCents, amountStyle)}
      </Caption>
      {earlierCents !== null && (
        <Caption>
          Leave out the {formatAmount(earlierCents, amountStyle)} logged on{' '}
          {formatWeekday(data.slot.weekday, 'short', locale)} before{' '}
          {formatTime(data.slot.startsAt, locale)}
        </Caption>
      )}
    </View>
  );
}

function formatEffect(
  typedCents: number | null,
  loggedCents: number | null,
  amountStyle: AmountStyle,
): string {
  if (typedCents === null || typedCents === loggedCents) {
    return loggedCents === null
      ? 'Nothing logged yet'
      : `${formatAmount(loggedCents, amountStyle)} logged`;
  }
  const differenceCents = typedCents - (loggedCents ?? 0);
  const difference = formatAmount(Math.abs(differenceCents), amountStyle);
  return differenceCents >= 0 ? `Adds ${difference}` : `Subtracts ${difference}`;
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
});
