import { useLocalSearchParams } from 'expo-router';

/** Returns a route's id parameter. A missing or malformed one is -1, which matches no row. */
export function useIdParameter(name: 'projectId' | 'weekId' | 'statId' | 'entryId'): number {
  const id = Number(useLocalSearchParams()[name]);
  return Number.isSafeInteger(id) ? id : -1;
}
