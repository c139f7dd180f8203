import { useState, type ReactNode } from 'react';
import { AppText } from '../../components/app-text';
import { BackupRow } from '../../components/backup-row';
import { Caption } from '../../components/caption';
import { Card } from '../../components/card';
import { useDependencies } from '../../hooks/use-dependencies';
import { useFileExport } from '../../hooks/use-file-export';
import {
  createStoredBackupExport,
  listAllBackupFiles,
} from '../../services/backup/recover-database';

interface StoredBackupsCardProps {
  /** Absent if the database must stay as it is. */
  onRestore?: (fileName: string) => void;
}

export function StoredBackupsCard({ onRestore }: StoredBackupsCardProps): ReactNode {
  const { backupStore } = useDependencies();
  const [files] = useState(() => listAllBackupFiles(backupStore));
  const shareBackup = useFileExport((fileName: string) =>
    createStoredBackupExport(backupStore, fileName),
  );

  return (
    <Card>
      <AppText role="heading" variant="strong">
        Backups on this phone
      </AppText>
      {files === null && <Caption>They could not be read.</Caption>}
      {files?.length === 0 && <Caption>There are none.</Caption>}
      {files?.map((file) => (
        <BackupRow
          key={file.fileName}
          file={file}
          onShare={(fileName) => void shareBackup(fileName)}
          onRestore={onRestore}
        />
      ))}
    </Card>
  );
}
