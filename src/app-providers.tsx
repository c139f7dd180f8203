import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DatabaseErrorScreen } from './features/database-error/database-error-screen';
import { AutomaticBackupProvider } from './features/startup/automatic-backup-provider';
import { CurrentTimeProvider } from './features/startup/current-time-provider';
import { DatabaseProvider } from './features/startup/database-provider';
import { LocaleProvider } from './features/startup/locale-provider';
import { QueryProvider } from './features/startup/query-provider';
import { UndoProvider } from './features/startup/undo-provider';
import { DependenciesContext } from './hooks/use-dependencies';
import type { Dependencies } from './platform/dependencies';

interface AppProvidersProps {
  dependencies: Dependencies;
  children: ReactNode;
}

/** Everything above the router. The error screen needs neither the database nor the router. */
export function AppProviders({ dependencies, children }: AppProvidersProps): ReactNode {
  return (
    <DependenciesContext value={dependencies}>
      <NativeProviders>
        <LocaleProvider>
          <QueryProvider>
            <ErrorBoundary FallbackComponent={DatabaseErrorScreen}>
              <DatabaseProvider>
                <CurrentTimeProvider>
                  <AutomaticBackupProvider>
                    <UndoProvider>{children}</UndoProvider>
                  </AutomaticBackupProvider>
                </CurrentTimeProvider>
              </DatabaseProvider>
            </ErrorBoundary>
          </QueryProvider>
        </LocaleProvider>
      </NativeProviders>
    </DependenciesContext>
  );
}

function NativeProviders({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <StatusBar />
      <SafeAreaProvider>
        <KeyboardProvider>{children}</KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
