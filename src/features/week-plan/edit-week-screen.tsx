import type { ReactNode } from 'react';
import { AmountField } from '../../components/amount-field';
import { Caption } from '../../components/caption';
import { Card } from '../../components/card';
import { FormScreen } from '../../components/form-screen';
import type { WeekSummary } from '../../domain/week-summary';
import { formatWeekRange } from '../../formatting/format-date';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useDatabaseMutation } from '../../hooks/use-database-mutation';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useFormSubmit } from '../../hooks/use-form-submit';
import { useIdParameter } from '../../hooks/use-id-parameter';
import { useLocale } from '../../hooks/use-locale';
import { loadWeekSummary } from '../../services/load-week-summaries';
import { saveWeekPlan } from '../../services/write-weeks';
import { useWeekPlanForm } from './use-week-plan-form';
import { WeekendDaysCard } from './weekend-days-card';

export function EditWeekScreen(): ReactNode {
  const weekId = useIdParameter('weekId');
  const summary = useDatabaseQuery(['week-summary', weekId], (database, now) =>
    loadWeekSummary(database, weekId, now),
  );
  return summary && <EditWeekForm summary={summary} />;
}

function EditWeekForm({ summary: { week, statResults } }: { summary: WeekSummary }): ReactNode {
  const now = useCurrentTime();
  const locale = useLocale();
  const form = useWeekPlanForm(week, statResults);
  const handleSave = useFormSubmit(form, useDatabaseMutation(saveWeekPlan).mutateAsync);

  return (
    <FormScreen title="Edit week" onSave={handleSave}>
      <Caption align="center">{formatWeekRange(week, now, locale)}</Caption>
      <WeekendDaysCard form={form} week={week} />
      {statResults.length > 0 && (
        <Card>
          {statResults.map(({ stat }, index) => (
            <AmountField
              key={stat.id}
              control={form.control}
              name={`quotas.${index}`}
              label={`${stat.name} quota`}
              placeholder="No quota"
            />
          ))}
        </Card>
      )}
    </FormScreen>
  );
}
