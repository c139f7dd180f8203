import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { AppProviders } from './app-providers';
import type { Dependencies } from './platform/dependencies';

const routes = require.context('./app');

export function Root({ dependencies }: { dependencies: Dependencies }): ReactNode {
  return (
    <AppProviders dependencies={dependencies}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
