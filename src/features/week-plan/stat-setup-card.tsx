import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountField } from '../../components/amount-field';
import { AppText } from '../../components/app-text';
import { Caption } from '../../components/caption';
import { Card } from '../../components/card';
import { openNewEntry } from '../../components/open-new-entry';
import { QuotaMark } from '../../components/quota-mark';
import { SplitRow } from '../../components/row';
import { StatLabel } from '../../components/stat-label';
import { TextLink } from '../../components/text-link';
import { radius, spacing, useColors } from '../../components/theme';
import { Touchable } from '../../components/touchable';
import type { LocalDateTime } from '../../domain/local-date-time';
import type { Project } from '../../domain/project';
import {
  formatAmount,
  formatAmountInput,
  formatProgress,
  getAmountStyle,
  type AmountStyle,
} from '../../formatting/format-amount';
import { useLocale } from '../../hooks/use-locale';
import type { StatSetup } from '../../services/load-week-setup';
import type { WeekPlanForm } from './use-week-plan-form';

interface StatSetupCardProps {
  form: WeekPlanForm;
  index: number;
  project: Project;
  statSetup: StatSetup;
  lastWeekEntryAt: LocalDateTime;
}

export function StatSetupCard(props: StatSetupCardProps): ReactNode {
  const { form, index, project, statSetup, lastWeekEntryAt } = props;
  const { stat, lastWeekResult } = statSetup;
  const locale = useLocale();
  const amountStyle = getAmountStyle(stat, project, locale);

  function applySuggestion(cents: number): void {
    const text = formatAmountInput(cents, locale.languageTag);
    form.setValue(`quotas.${index}`, text, { shouldDirty: true, shouldValidate: true });
  }

  const suggestionProps = { statName: stat.name, amountStyle, onPress: applySuggestion };
  return (
    <Card style={styles.card}>
      <SplitRow>
        <StatLabel stat={stat} variant="strong" />
        <QuotaMark quotaResult={lastWeekResult?.quotaResult ?? null} />
      </SplitRow>
      <SplitRow>
        <View style={styles.lastWeek}>
          <Caption>Last week</Caption>
          <AppText>
            {lastWeekResult ? formatProgress(lastWeekResult, amountStyle) : 'Nothing logged'}
          </AppText>
        </View>
        <TextLink
          label="Add to last week"
          spokenLabel={`Add to last week’s ${stat.name}`}
          onPress={() => openNewEntry(stat.id, lastWeekEntryAt)}
        />
      </SplitRow>
      <AmountField
        control={form.control}
        name={`quotas.${index}`}
        label={stat.quotaKind === 'maximum' ? 'This week’s quota, at most' : 'This week’s quota'}
        aria-label={`${stat.name} quota`}
        placeholder="No quota"
      />
      <SplitRow>
        <Suggestion
          {...suggestionProps}
          label="Last week’s total"
          cents={statSetup.lastWeekSuggestionCents}
        />
        <Suggestion
          {...suggestionProps}
          label="4-week average"
          cents={statSetup.averageSuggestionCents}
        />
      </SplitRow>
    </Card>
  );
}

interface SuggestionProps {
  label: string;
  cents: number | null;
  statName: string;
  amountStyle: AmountStyle;
  onPress: (cents: number) => void;
}

function Suggestion({ label, cents, statName, amountStyle, onPress }: SuggestionProps): ReactNode {
  const colors = useColors();
  if (cents === null) return null;

  const amount = formatAmount(cents, amountStyle);
  return (
    <Touchable
      role="button"
      aria-label={`${label}, ${amount}, as ${statName} quota`}
      onPress={() => onPress(cents)}
      style={[styles.suggestion, { backgroundColor: colors.accentSurface }]}
    >
      <AppText variant="caption" color="accent" align="center">
        {label}
      </AppText>
      <AppText variant="label" color="accent" align="center">
        {amount}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  lastWeek: { flexShrink: 1 },
  suggestion: { flexGrow: 1, flexShrink: 1, padding: spacing.sm, borderRadius: radius.control },
});
