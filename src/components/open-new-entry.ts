import { router } from 'expo-router';
import type { LocalDateTime } from '../domain/local-date-time';

/** Opens the entry sheet with `at` as its time, or with the current time. */
export function openNewEntry(statId: number, at?: LocalDateTime): void {
  router.navigate({ pathname: '/forms/new-entry', params: { statId, at } });
}
