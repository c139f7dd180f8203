import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { Caption } from '../../components/caption';
import { SplitRow } from '../../components/row';
import { spacing } from '../../components/theme';
import { hasWholeDays } from '../../domain/local-date-time';
import type { WeekProgress } from '../../domain/pace';
import { findSlot, type Slot } from '../../domain/slot';
import { formatWeekdayTime, formatWeekRange } from '../../formatting/format-date';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useLocale } from '../../hooks/use-locale';
import type { Dashboard } from '../../services/load-dashboard';

const MIN_TEXT_WIDTH = 160;

export function WeekHeading({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { week, slots, progress, paceDeadline } = dashboard;
  const now = useCurrentTime();
  const locale = useLocale();
  const { fontScale } = useWindowDimensions();
  const today = findSlot(slots, now);

  return (
    <SplitRow>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText variant="label">{formatWeekRange(week, now, locale)}</AppText>
        {progress && today && <Caption>{formatDayProgress(progress, today)}</Caption>}
        {paceDeadline !== null && (
          <Caption>Today’s need is due by {formatWeekdayTime(paceDeadline, locale)}</Caption>
        )}
      </View>
      <Button
        label="History"
        variant="plain"
        onPress={() => router.navigate(`/projects/${week.projectId}/history`)}
      />
    </SplitRow>
  );
}

function formatDayProgress(progress: WeekProgress, today: Slot): string {
  const { startedWorkingSlotCount, workingSlotCount } = progress;
  if (today.isWorking) {
    return `Working day ${startedWorkingSlotCount} of ${workingSlotCount}`;
  }

  // With a 14:00 start, Sunday's slot covers Monday morning, when "Day off" would read as wrong.
  return hasWholeDays(today)
    ? 'Day off'
    : `${startedWorkingSlotCount} of ${workingSlotCount} working days done`;
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1, paddingStart: spacing.xs },
});
