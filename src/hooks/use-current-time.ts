import { createContext } from 'react';
import type { LocalDateTime } from '../domain/local-date-time';
import { useRequiredContext } from './use-required-context';

export const CurrentTimeContext = createContext<LocalDateTime | null>(null);

/** Returns the time, accurate to the minute. Every project has a week that contains it. */
export function useCurrentTime(): LocalDateTime {
  return useRequiredContext(CurrentTimeContext, 'CurrentTimeContext');
}
