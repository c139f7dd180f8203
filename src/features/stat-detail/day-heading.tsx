import type { ReactNode } from 'react';
import { AppText } from '../../components/app-text';
import { Caption } from '../../components/caption';
import { openNewEntry } from '../../components/open-new-entry';
import { SplitRow } from '../../components/row';
import { Touchable } from '../../components/touchable';
import { hasWholeDays, isInRange } from '../../domain/local-date-time';
import { getEntryTime } from '../../domain/slot';
import { formatAmount, type AmountStyle } from '../../formatting/format-amount';
import { formatDay, formatWeekdayTime } from '../../formatting/format-date';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useLocale } from '../../hooks/use-locale';
import type { SlotEntries } from '../../services/load-stat-detail';

interface DayHeadingProps {
  statId: number;
  slotEntries: SlotEntries;
  amountStyle: AmountStyle;
}

/** A day's total. A finished working day without entries stands out and offers to add one. */
export function DayHeading({
  statId,
  slotEntries: { slot, entries },
  amountStyle,
}: DayHeadingProps): ReactNode {
  const now = useCurrentTime();
  const locale = useLocale();
  const date = formatDay(slot.startsAt, locale);
  const todayText = hasWholeDays(slot) ? date : `since ${formatWeekdayTime(slot.startsAt, locale)}`;
  const title = (
    <AppText role="heading" variant="label" color="secondaryText">
      {isInRange(now, slot) ? `Today · ${todayText}` : date}
    </AppText>
  );

  if (entries.length > 0) {
    return (
      <SplitRow>
        {title}
        <AppText variant="label">{formatAmount(slot.totalCents, amountStyle)}</AppText>
      </SplitRow>
    );
  }
  if (!slot.isWorking || now < slot.endsAt) {
    return (
      <SplitRow>
        {title}
        <Caption>{slot.isWorking ? 'Nothing logged yet' : 'Day off'}</Caption>
      </SplitRow>
    );
  }
  return (
    <SplitRow>
      {title}
      <Touchable
        role="button"
        aria-label={`Nothing logged on ${date}. Add an entry`}
        onPress={() => openNewEntry(statId, getEntryTime(slot, now))}
      >
        <AppText variant="label" color="behind">
          Nothing logged ·{' '}
          <AppText variant="label" color="accent">
            Add
          </AppText>
        </AppText>
      </Touchable>
    </SplitRow>
  );
}
