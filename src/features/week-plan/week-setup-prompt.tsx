import { useIsMutating } from '@tanstack/react-query';
import { useRouter, useSegments } from 'expo-router';
import { useEffect } from 'react';
import { FORM_ROUTE_SEGMENT } from '../../components/root-stack';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { listDueWeeks } from '../../services/load-week-setup';

/** Opens New-week setup when it is due, but never over an open form or a running job. */
export function WeekSetupPrompt(): null {
  const router = useRouter();
  const dueWeeks = useDatabaseQuery(['due-weeks'], listDueWeeks) ?? [];
  const isFormOpen = useSegments()[0] === FORM_ROUTE_SEGMENT;
  const isJobRunning = useIsMutating() > 0;

  const shouldOpen = dueWeeks.length > 0 && !isFormOpen && !isJobRunning;
  useEffect(() => {
    if (shouldOpen) router.navigate('/forms/week-setup');
  }, [router, shouldOpen]);

  return null;
}
