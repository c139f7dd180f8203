import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/app-text';
import { SplitRow } from '../../components/row';
import { StatLabel } from '../../components/stat-label';
import type { Project } from '../../domain/project';
import type { Stat } from '../../domain/stat';
import { formatAmount, getAmountStyle } from '../../formatting/format-amount';
import { useLocale } from '../../hooks/use-locale';

interface StatAmountRowProps {
  project: Project;
  stat: Stat;
  cents: number | null;
  /** What a screen reader says before the amount. */
  spokenLabel: string;
  variant: 'caption' | 'strong';
}

export function StatAmountRow(props: StatAmountRowProps): ReactNode {
  const { project, stat, cents, spokenLabel, variant } = props;
  const amountStyle = getAmountStyle(stat, project, useLocale());
  const amount = cents === null ? 'Nothing' : formatAmount(cents, amountStyle);
  return (
    <View accessible aria-label={`${spokenLabel}: ${amount}`}>
      <SplitRow>
        <StatLabel stat={stat} variant={variant} />
        <AppText variant={variant} color={cents === null ? 'secondaryText' : 'text'}>
          {amount}
        </AppText>
      </SplitRow>
    </View>
  );
}
