import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { Caption } from '../../components/caption';
import { Card } from '../../components/card';
import { DayChips } from '../../components/day-chips';
import { FieldError } from '../../components/field-error';
import { SplitRow } from '../../components/row';
import { MIN_TOUCH_SIZE, spacing } from '../../components/theme';
import { combineDateAndTime } from '../../domain/local-date-time';
import { getEntryTime } from '../../domain/slot';
import {
  formatDate,
  formatTime,
  formatWeekday,
  formatWeekName,
} from '../../formatting/format-date';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useDependencies } from '../../hooks/use-dependencies';
import { useLocale } from '../../hooks/use-locale';
import type { DateTimeControlProps } from '../../platform/date-time-control';
import type { EntryFormData, EntryPreview } from '../../services/load-entry-form';
import type { EntryFormControl } from './entry-form-schema';

interface EntryTimeCardProps {
  control: EntryFormControl;
  preview: EntryPreview | undefined;
  data: EntryFormData;
}

export function EntryTimeCard({ control, preview, data }: EntryTimeCardProps): ReactNode {
  const now = useCurrentTime();
  const locale = useLocale();
  const {
    field: { value: at, onChange },
    fieldState,
  } = useController({ control, name: 'at' });

  return (
    <Card style={styles.card}>
      <DayChips
        slots={data.recentSlots}
        at={at}
        onChange={(slot) => onChange(getEntryTime(slot, now))}
      />
      <DateTimeRow
        mode="date"
        label="Date"
        value={at}
        onChange={(date) => onChange(combineDateAndTime(date, at))}
      />
      <DateTimeRow
        mode="time"
        label="Time"
        value={at}
        onChange={(time) => onChange(combineDateAndTime(at, time))}
      />
      <FieldError message={fieldState.error?.message} />
      {preview && (
        <Caption>
          Counts for {formatWeekday(preview.slot.weekday, 'long', locale)},{' '}
          {formatWeekName(preview.weekRange, data.currentWeek, locale)}
        </Caption>
      )}
    </Card>
  );
}

function DateTimeRow(
  props: Pick<DateTimeControlProps, 'mode' | 'label' | 'value' | 'onChange'>,
): ReactNode {
  const { mode, label, value } = props;
  const { DateTimeControl } = useDependencies();
  const locale = useLocale();
  const valueText = mode === 'date' ? formatDate(value, locale) : formatTime(value, locale);

  return (
    <View style={styles.row}>
      <SplitRow>
        <AppText>{label}</AppText>
        <DateTimeControl
          {...props}
          is24HourClock={locale.is24HourClock}
          renderButton={(openPicker) => (
            <Button
              label={valueText}
              spokenLabel={`${label}: ${valueText}`}
              variant="secondary"
              onPress={openPicker}
            />
          )}
        />
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  row: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
