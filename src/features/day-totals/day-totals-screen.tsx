import { useState, type ReactNode } from 'react';
import { AppText } from '../../components/app-text';
import { Caption } from '../../components/caption';
import { Card } from '../../components/card';
import { DayChips } from '../../components/day-chips';
import { FormScreen } from '../../components/form-screen';
import { Grid, GridCell } from '../../components/grid';
import { hasWholeDays, isInRange, type LocalDateTime } from '../../domain/local-date-time';
import type { Locale } from '../../domain/locale';
import { isEarlyInSlot, type Slot } from '../../domain/slot';
import {
  formatDay,
  formatTime,
  formatWeekday,
  formatWeekdayTime,
} from '../../formatting/format-date';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useAddEntries } from '../../hooks/use-entry-mutations';
import { useFormSubmit } from '../../hooks/use-form-submit';
import { useIdParameter } from '../../hooks/use-id-parameter';
import { useLocale } from '../../hooks/use-locale';
import { loadDayTotals, saveDayTotals, type DayTotals } from '../../services/day-totals';
import { DayTotalField } from './day-total-field';
import { useDayChange } from './use-day-change';
import { useDayTotalsForm } from './use-day-totals-form';

export function DayTotalsScreen(): ReactNode {
  const projectId = useIdParameter('projectId');
  // State, so that the sheet stays on its day if the day ends while the owner types.
  const [at, setAt] = useState(useCurrentTime());
  const data = useDatabaseQuery(['day-totals', projectId, at], (database, now) =>
    loadDayTotals(database, projectId, at, now),
  );
  return data && <DayTotalsSheet data={data} onDayChange={(slot) => setAt(slot.startsAt)} />;
}

interface DayTotalsSheetProps {
  data: DayTotals;
  onDayChange: (slot: Slot) => void;
}

function DayTotalsSheet({ data, onDayChange }: DayTotalsSheetProps): ReactNode {
  const { slot, recentSlots, totals } = data;
  const now = useCurrentTime();
  const locale = useLocale();
  const form = useDayTotalsForm(data);
  const totalsSave = useAddEntries(saveDayTotals, () => ({
    message: `Saved totals for ${formatWeekday(slot.weekday, 'long', locale)}`,
  }));
  const handleSave = useFormSubmit(form, totalsSave.mutateAsync);
  const changeDay = useDayChange({ form, slot, save: totalsSave.mutate, onDayChange });

  return (
    <FormScreen title="Day totals" onSave={handleSave}>
      <DayChips slots={recentSlots} at={slot.startsAt} onChange={changeDay} />
      <Card>
        <AppText role="heading" variant="strong">
          {formatPeriod(slot, now, locale)}
        </AppText>
        {isEarlyInSlot(slot, now) && recentSlots.length > 1 && (
          <AppText variant="label" color="behind">
            A new day began at {formatTime(slot.startsAt, locale)}. To close the day before, pick it
            above.
          </AppText>
        )}
        <Grid>
          {totals.map((total, index) => (
            <GridCell key={total.stat.id}>
              <DayTotalField form={form} index={index} data={data} total={total} />
            </GridCell>
          ))}
        </Grid>
      </Card>
      <Caption align="center">
        Type the totals from your till. Only the difference from what is already logged is added.
      </Caption>
    </FormScreen>
  );
}

function formatPeriod(slot: Slot, now: LocalDateTime, locale: Locale): string {
  if (hasWholeDays(slot)) return `Total for ${formatDay(slot.startsAt, locale)}`;

  const start = formatWeekdayTime(slot.startsAt, locale);
  if (isInRange(now, slot)) return `Total since ${start}`;
  return `Total from ${start} to ${formatWeekdayTime(slot.endsAt, locale)}`;
}
