import { createContext } from 'react';
import type { Database } from '../database/database';
import { useRequiredContext } from './use-required-context';

export const DatabaseContext = createContext<Database | null>(null);

/** Screens use `useDatabaseQuery` and `useDatabaseMutation` instead. */
export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, 'DatabaseContext');
}
