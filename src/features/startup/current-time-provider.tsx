import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { isInRange, SUPPORTED_RANGE, type Timestamp } from '../../domain/local-date-time';
import { CurrentTimeContext } from '../../hooks/use-current-time';
import { useDatabase } from '../../hooks/use-database';
import { useDependencies } from '../../hooks/use-dependencies';
import { useForegroundListener } from '../../hooks/use-foreground-listener';
import { createMissingWeeks } from '../../services/create-missing-weeks';
import { WrongDateScreen } from './wrong-date-screen';

/** Publishes the time at launch, on foreground and each minute, after creating missing weeks. */
export function CurrentTimeProvider({ children }: { children: ReactNode }): ReactNode {
  const { clock } = useDependencies();
  const database = useDatabase();
  const { showBoundary } = useErrorBoundary();
  const [now, setNow] = useState<Timestamp | null>(null);

  function publishTime(): void {
    const timestamp = clock.getNow();
    try {
      if (isInRange(timestamp.local, SUPPORTED_RANGE)) {
        createMissingWeeks(database, timestamp.local);
      }
      setNow(timestamp);
    } catch (error) {
      showBoundary(error);
    }
  }

  useForegroundListener(publishTime);

  const handleTimeout = useEffectEvent(publishTime);
  useEffect(() => {
    const timeout = setTimeout(handleTimeout, now ? getDelayToNextMinuteMs(now) : 0);
    return () => clearTimeout(timeout);
  }, [now]);

  if (!now) return null;
  if (!isInRange(now.local, SUPPORTED_RANGE)) return <WrongDateScreen now={now.local} />;
  return <CurrentTimeContext value={now.local}>{children}</CurrentTimeContext>;
}

function getDelayToNextMinuteMs(now: Timestamp): number {
  return millisecondsInMinute - (Date.parse(now.utc) % millisecondsInMinute);
}
