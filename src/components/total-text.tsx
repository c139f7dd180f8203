import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StatTotal } from '../domain/stat';
import { formatAmount, formatQuota, type AmountStyle } from '../formatting/format-amount';
import { AppText } from './app-text';
import { spacing } from './theme';

interface TotalTextProps {
  statTotal: StatTotal;
  amountStyle: AmountStyle;
}

/** The week total in large type, followed by the quota. */
export function TotalText({ statTotal, amountStyle }: TotalTextProps): ReactNode {
  const { stat, totalCents, quotaCents } = statTotal;
  return (
    <View style={styles.line}>
      <AppText variant="total" numberOfLines={1} adjustsFontSizeToFit>
        {formatAmount(totalCents, amountStyle)}
      </AppText>
      {quotaCents !== null && (
        <AppText color="secondaryText">
          / {formatQuota(quotaCents, stat.quotaKind, amountStyle)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
});
