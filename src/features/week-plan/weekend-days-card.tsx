import type { ReactNode } from 'react';
import { Caption } from '../../components/caption';
import { Card } from '../../components/card';
import { WeekendDaysField } from '../../components/weekend-days-field';
import { listSlots } from '../../domain/slot';
import type { Week } from '../../domain/week';
import type { WeekPlanForm } from './use-week-plan-form';

export function WeekendDaysCard({ form, week }: { form: WeekPlanForm; week: Week }): ReactNode {
  const weekdays = listSlots(week).map((slot) => slot.weekday);
  return (
    <Card>
      <WeekendDaysField form={form} name="weekendDays" label="Days off" weekdays={weekdays} />
      <Caption>Mark a holiday or an extra open day. Other weeks stay as they are.</Caption>
    </Card>
  );
}
