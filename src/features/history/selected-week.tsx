import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/app-text';
import { Caption } from '../../components/caption';
import { IconButton } from '../../components/icon-button';
import { QuotaMark } from '../../components/quota-mark';
import { Row, SplitRow } from '../../components/row';
import { TextLink } from '../../components/text-link';
import { radius, spacing, useColors } from '../../components/theme';
import { formatAmount, formatProgress, type AmountStyle } from '../../formatting/format-amount';
import { formatWeekRange } from '../../formatting/format-date';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useLocale } from '../../hooks/use-locale';
import type { TrendSelectionProps } from './trend-chart';

/** The tapped week's numbers. The arrows reach weeks whose bars are too narrow to tap. */
export function SelectedWeek(props: TrendSelectionProps): ReactNode {
  const {
    trend: { points },
    amountStyle,
    selectedIndex,
    onSelect,
  } = props;
  const colors = useColors();
  const now = useCurrentTime();
  const locale = useLocale();
  const point = points[selectedIndex];
  if (!point) return null;

  const { week, isFinished, result, changeCents } = point;
  const range = formatWeekRange(week, now, locale);
  return (
    <View style={[styles.panel, { backgroundColor: colors.background }]}>
      <Caption>{isFinished ? range : `${range} · so far`}</Caption>
      <SplitRow>
        <AppText variant="strong">
          {result ? formatProgress(result, amountStyle) : 'Nothing logged'}
        </AppText>
        <QuotaMark quotaResult={result?.quotaResult ?? null} />
      </SplitRow>
      <Caption>{formatChange(changeCents, amountStyle)}</Caption>
      <SplitRow>
        <TextLink
          label="Open week"
          spokenLabel={`Open week ${range}`}
          onPress={() => router.navigate(`/weeks/${week.id}`)}
        />
        <Row>
          <IconButton
            icon={ChevronLeft}
            label="Previous week"
            isDisabled={selectedIndex === 0}
            onPress={() => onSelect(selectedIndex - 1)}
          />
          <IconButton
            icon={ChevronRight}
            label="Next week"
            isDisabled={selectedIndex === points.length - 1}
            onPress={() => onSelect(selectedIndex + 1)}
          />
        </Row>
      </SplitRow>
    </View>
  );
}

function formatChange(changeCents: number | null, amountStyle: AmountStyle): string {
  if (changeCents === null) return 'No comparison with the week before';
  if (changeCents === 0) return 'Same as the week before';
  const difference = formatAmount(Math.abs(changeCents), amountStyle);
  return `${difference} ${changeCents > 0 ? 'more' : 'less'} than the week before`;
}

const styles = StyleSheet.create({
  panel: {
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    borderRadius: radius.control,
  },
});
