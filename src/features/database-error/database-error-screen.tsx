import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { getErrorMessage, type FallbackProps } from 'react-error-boundary';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { Screen } from '../../components/screen';
import { useDependencies } from '../../hooks/use-dependencies';
import { useFileExport } from '../../hooks/use-file-export';
import { createBackupExport } from '../../services/backup/export-backup';
import { isNewerSchemaError, readUnmigratedDatabase } from '../../services/backup/recover-database';
import { StoredBackupsCard } from './stored-backups-card';
import { useDatabaseRebuild } from './use-database-rebuild';

export function DatabaseErrorScreen({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <Screen hasHeader={false}>
      {isNewerSchemaError(error) ? (
        <UpdateNotice />
      ) : (
        <RecoveryActions onRetry={resetErrorBoundary} />
      )}
      <AppText variant="caption" color="secondaryText" selectable>
        Details: {getErrorMessage(error)}
      </AppText>
    </Screen>
  );
}

/** Offers no restore, which would displace intact data, and no export, which would omit some. */
function UpdateNotice(): ReactNode {
  return (
    <>
      <EmptyState
        icon={CircleArrowUp}
        title="Update the app"
        message="Your data was saved by a newer version of this app. It has not been changed, and will open after you update."
      />
      <StoredBackupsCard />
    </>
  );
}

function RecoveryActions({ onRetry }: { onRetry: () => void }): ReactNode {
  const { clock, openDatabase } = useDependencies();
  const { importFile, restoreBackup } = useDatabaseRebuild(onRetry);
  const exportFile = useFileExport(() =>
    readUnmigratedDatabase(openDatabase, (database) =>
      createBackupExport(database, clock.getNow()),
    ),
  );

  return (
    <>
      <EmptyState
        icon={TriangleAlert}
        title="Your data could not be opened"
        message="Nothing has been deleted. Check that your phone has free storage, then try again."
      />
      <Button label="Try again" onPress={onRetry} />
      <Button label="Try to export" variant="secondary" onPress={() => void exportFile()} />
      <Button label="Import from file" variant="secondary" onPress={importFile} />
      <StoredBackupsCard onRestore={restoreBackup} />
    </>
  );
}
