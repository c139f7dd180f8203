import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/app-text';
import { Caption } from '../../components/caption';
import { Card } from '../../components/card';
import { isInRange } from '../../domain/local-date-time';
import type { DailyTarget } from '../../domain/outlook';
import type { QuotaKind } from '../../domain/quota';
import { formatAmount, formatQuota, type AmountStyle } from '../../formatting/format-amount';
import { formatWeekday } from '../../formatting/format-date';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useLocale } from '../../hooks/use-locale';
import type { Outlook } from '../../services/load-outlook';

interface OutlookCardProps {
  outlook: Outlook;
  quotaKind: QuotaKind;
  amountStyle: AmountStyle;
}

export function OutlookCard({ outlook, quotaKind, amountStyle }: OutlookCardProps): ReactNode {
  const { projectionCents, dailyTarget, laterDailyTarget } = outlook;
  const now = useCurrentTime();
  const locale = useLocale();
  if (!dailyTarget && projectionCents === null) return null;

  /** Returns "$1,200 a day (today, Thu, Fri)". */
  function formatTarget({ slots, targetCents }: DailyTarget): string {
    const days = slots.map((slot) =>
      isInRange(now, slot) ? 'today' : formatWeekday(slot.weekday, 'short', locale),
    );
    const unit = slots.length === 1 ? 'in total' : 'a day';
    return `${formatQuota(targetCents, quotaKind, amountStyle)} ${unit} (${days.join(', ')})`;
  }

  return (
    <Card>
      {dailyTarget && (
        <View>
          <Caption>
            {quotaKind === 'minimum' ? 'To reach the quota' : 'To stay within the quota'}
          </Caption>
          <AppText variant="strong">{formatTarget(dailyTarget)}</AppText>
          {laterDailyTarget && (
            <Caption>If today is done: {formatTarget(laterDailyTarget)}</Caption>
          )}
        </View>
      )}
      {projectionCents !== null && (
        <View>
          <Caption>If the remaining days go as usual</Caption>
          <AppText variant="strong">
            Heading for {formatAmount(projectionCents, amountStyle)}
          </AppText>
        </View>
      )}
    </Card>
  );
}
