import { Stack, usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { Caption } from '../../components/caption';
import { HeaderButton } from '../../components/header-button';
import { Screen } from '../../components/screen';
import { isFullWeek } from '../../domain/week';
import { formatWeekRange } from '../../formatting/format-date';
import { useCurrentTime } from '../../hooks/use-current-time';
import { useDatabaseMutation } from '../../hooks/use-database-mutation';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useDependencies } from '../../hooks/use-dependencies';
import { DISCARD_DIALOG } from '../../hooks/use-discard-guard';
import { useLocale } from '../../hooks/use-locale';
import { loadWeekSetup, type WeekSetup } from '../../services/load-week-setup';
import { saveWeekPlan } from '../../services/write-weeks';
import { DoubleTapGuard } from './double-tap-guard';
import { StatSetupCard } from './stat-setup-card';
import { useWeekPlanForm } from './use-week-plan-form';
import { WeekendDaysCard } from './weekend-days-card';

/** Shows each due project in turn, and closes when none is left. */
export function WeekSetupScreen(): ReactNode {
  const setup = useDatabaseQuery(['week-setup'], loadWeekSetup);
  const [initialDueCount] = useState(setup?.dueProjectCount ?? 0);
  if (!setup) return null;

  const stepCount = Math.max(initialDueCount, setup.dueProjectCount);
  const stepNumber = stepCount - setup.dueProjectCount + 1;
  const stepText = stepCount > 1 ? `Project ${stepNumber} of ${stepCount}` : null;
  return (
    <DoubleTapGuard key={setup.week.id} isEnabled={stepNumber > 1}>
      <WeekSetupForm stepText={stepText} setup={setup} />
    </DoubleTapGuard>
  );
}

interface WeekSetupFormProps {
  stepText: string | null;
  setup: WeekSetup;
}

function WeekSetupForm({ stepText, setup }: WeekSetupFormProps): ReactNode {
  const { project, week, statSetups, lastWeekEntryAt } = setup;
  const { dialogs } = useDependencies();
  const now = useCurrentTime();
  const locale = useLocale();
  const form = useWeekPlanForm(week, statSetups);
  const { isDirty } = form.formState;
  const planSave = useDatabaseMutation(saveWeekPlan);
  const startWeek = form.handleSubmit((plan) => planSave.mutate(plan));

  async function skipSetup(): Promise<void> {
    if (isDirty && !(await dialogs.showDialog(DISCARD_DIALOG))) return;
    const quotas = statSetups.map(({ stat, quotaCents }) => ({ statId: stat.id, quotaCents }));
    planSave.mutate({ weekId: week.id, quotas, weekendDays: week.weekendDays });
  }

  // Back and swipe down are Skip. Leaving without an answer would only reopen the screen.
  usePreventRemove(true, () => void skipSetup());

  return (
    <Screen footer={<Button label="Start week" onPress={() => void startWeek()} />}>
      <Stack.Screen
        options={{
          title: 'New week',
          headerLeft: () => <HeaderButton label="Skip" onPress={() => void skipSetup()} />,
          // The keyboard covers the footer.
          headerRight: () => (
            <HeaderButton label="Start" isPrimary onPress={() => void startWeek()} />
          ),
        }}
      />
      {stepText !== null && <Caption align="center">{stepText}</Caption>}
      <AppText role="heading" variant="title" align="center">
        {project.name}
      </AppText>
      <Caption align="center">
        {formatWeekRange(week, now, locale)}
        {!isFullWeek(week) &&
          '\nThis week is short, so quotas and suggestions are scaled to its working days.'}
      </Caption>
      {statSetups.map((statSetup, index) => (
        <StatSetupCard
          key={statSetup.stat.id}
          form={form}
          index={index}
          project={project}
          statSetup={statSetup}
          lastWeekEntryAt={lastWeekEntryAt}
        />
      ))}
      <WeekendDaysCard form={form} week={week} />
    </Screen>
  );
}
