import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { Caption } from '../../components/caption';
import { SplitRow } from '../../components/row';
import { spacing } from '../../components/theme';
import { findSlot } from '../../domain/slot';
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
  const dayText =
    progress && findSlot(slots, now)?.isWorking
      ? `Working day ${progress.startedWorkingSlotCount} of ${progress.workingSlotCount}`
      : 'Day off';
  const deadlineText =
    paceDeadline === null ? '' : ` · due by ${formatWeekdayTime(paceDeadline, locale)}`;

  return (
    <SplitRow>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText variant="label">{formatWeekRange(week, now, locale)}</AppText>
        <Caption>{dayText + deadlineText}</Caption>
      </View>
      <Button
        label="History"
        variant="plain"
        onPress={() => router.navigate(`/projects/${week.projectId}/history`)}
      />
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingStart: spacing.xs },
});
