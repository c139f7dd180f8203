import { useEffect, useState, type ReactNode } from 'react';
import type { Database } from '../../database/database';
import { DatabaseContext } from '../../hooks/use-database';
import { useDependencies } from '../../hooks/use-dependencies';
import { connectDatabase } from '../../services/connect-database';

/** Owns the connection. A failed open or migration throws to the boundary. */
export function DatabaseProvider({ children }: { children: ReactNode }): ReactNode {
  const { openDatabase } = useDependencies();
  const [database, setDatabase] = useState<Database | null>(null);

  useEffect(() => {
    const connection = connectDatabase(openDatabase);
    // eslint-disable-next-line react-hooks/set-state-in-effect -- A resource that needs cleanup cannot be opened during render.
    setDatabase(connection);
    return () => connection.close();
  }, [openDatabase]);

  if (!database) return null;
  return <DatabaseContext value={database}>{children}</DatabaseContext>;
}
