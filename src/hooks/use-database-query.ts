import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';
import { useIsFocused, useRouter } from 'expo-router';
import { useEffect } from 'react';
import type { Database } from '../database/database';
import type { LocalDateTime } from '../domain/local-date-time';
import { useCurrentTime } from './use-current-time';
import { useDatabase } from './use-database';

/**
 * Returns the result of `load`, refreshed after every write and every minute while the screen has
 * focus. `queryKey` must hold all that `load` closes over.
 *
 * `load` returns null if the screen's row was deleted, which closes the screen. If it throws, the
 * blocking error screen shows.
 */
export function useDatabaseQuery<Data extends object>(
  queryKey: QueryKey,
  load: (database: Database, now: LocalDateTime) => Data | null,
): Data | undefined {
  const database = useDatabase();
  const now = useCurrentTime();
  const isFocused = useIsFocused();
  const router = useRouter();

  const { data } = useQuery<Data | null>({
    queryKey: [...queryKey, now],
    queryFn: () => load(database, now),
    // Reads are synchronous, so a focused screen has its data on the first frame.
    initialData: () => (isFocused ? load(database, now) : undefined),
    placeholderData: keepPreviousData,
    subscribed: isFocused,
  });

  const shouldClose = isFocused && data === null;
  useEffect(() => {
    if (shouldClose) router.back();
  }, [router, shouldClose]);

  return data ?? undefined;
}
