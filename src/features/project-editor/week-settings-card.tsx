import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Caption } from '../../components/caption';
import { Card } from '../../components/card';
import { SelectRow } from '../../components/select-row';
import { listWeekdayOptions, WEEKDAY_COLUMN_COUNT } from '../../components/weekday-options';
import { WeekendDaysField } from '../../components/weekend-days-field';
import type { LocalDateTime, TimeRange } from '../../domain/local-date-time';
import { findTransitionRange } from '../../domain/week';
import { formatDay, formatHour, formatTime, formatWeekRange } from '../../formatting/format-date';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useLocale } from '../../hooks/use-locale';
import type { ProjectFormApi } from './project-form-schema';

const MONDAY_TO_SUNDAY = [1, 2, 3, 4, 5, 6, 0];
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

interface WeekSettingsCardProps {
  form: ProjectFormApi;
  transitionStartsAt: LocalDateTime | null;
}

export function WeekSettingsCard({ form, transitionStartsAt }: WeekSettingsCardProps): ReactNode {
  const { control } = form;
  const locale = useLocale();
  const { field: day } = useController({ control, name: 'weekStartDay' });
  const { field: hour } = useController({ control, name: 'weekStartHour' });

  const weekStart = { weekStartDay: day.value, weekStartHour: hour.value };
  const transitionRange =
    transitionStartsAt === null ? null : findTransitionRange(weekStart, transitionStartsAt);
  const weekdayChips = {
    options: listWeekdayOptions(MONDAY_TO_SUNDAY, locale),
    columnCount: WEEKDAY_COLUMN_COUNT,
  };
  const hourChips = {
    options: HOURS.map((value) => ({ value, label: formatHour(value, locale) })),
    columnCount: 3,
  };

  return (
    <Card>
      <View>
        <SelectRow {...weekdayChips} label="Starts on" value={day.value} onChange={day.onChange} />
        <SelectRow {...hourChips} label="Starts at" value={hour.value} onChange={hour.onChange} />
      </View>
      {hour.value !== 0 && (
        <Caption>
          Each day runs from {formatHour(hour.value, locale)} to the same time on the next date.
        </Caption>
      )}
      {transitionRange && <TransitionPreview range={transitionRange} />}
      <WeekendDaysField
        form={form}
        name="weekendDays"
        label="Weekend days"
        weekdays={MONDAY_TO_SUNDAY}
      />
      <Caption>Quotas are spread over the other days, your working days.</Caption>
    </Card>
  );
}

function TransitionPreview({ range }: { range: TimeRange }): ReactNode {
  const locale = useLocale();
  const now = useCurrentTime();
  return (
    <Caption>
      This week keeps its dates. One changeover week runs {formatWeekRange(range, now, locale)}.
      Regular weeks start {formatDay(range.endsAt, locale)} at {formatTime(range.endsAt, locale)}.
    </Caption>
  );
}
