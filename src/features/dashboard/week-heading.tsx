import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/app-text';
import { Caption } from '../../components/caption';
import { spacing } from '../../components/theme';
import { findSlot } from '../../domain/slot';
import { formatWeekdayTime, formatWeekRange } from '../../formatting/format-date';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useLocale } from '../../hooks/use-locale';
import type { Dashboard } from '../../services/load-dashboard';

export function WeekHeading({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { week, slots, progress, paceDeadline } = dashboard;
  const now = useCurrentTime();
  const locale = useLocale();
  const dayText =
    progress && findSlot(slots, now)?.isWorking
      ? `Working day ${progress.startedWorkingSlotCount} of ${progress.workingSlotCount}`
      : 'Day off';
  const deadlineText =
    paceDeadline === null ? '' : ` · due by ${formatWeekdayTime(paceDeadline, locale)}`;

  return (
    <View style={styles.text}>
      <AppText variant="label">{formatWeekRange(week, now, locale)}</AppText>
      <Caption>{dayText + deadlineText}</Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingStart: spacing.xs },
});
