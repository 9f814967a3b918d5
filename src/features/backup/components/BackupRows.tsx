import type { ReactElement } from 'react';

import { ListItem } from '@/shared/components/ListItem';
import { backupStrings } from '@/shared/strings/backup';

import { useCreateBackup, useRestoreBackup } from '../hooks/useBackup';

export function BackupRows(): ReactElement {
  const backupMutation = useCreateBackup();
  const restoreBackupMutation = useRestoreBackup();
  const isBusy = backupMutation.isPending || restoreBackupMutation.isPending;

  return (
    <>
      <ListItem
        title={backupStrings.backUp}
        subtitle={backupStrings.backUpHint}
        hasChevron
        disabled={isBusy}
        onPress={backupMutation.mutate}
      />
      <ListItem
        title={backupStrings.restoreBackup}
        hasChevron
        disabled={isBusy}
        onPress={restoreBackupMutation.mutate}
      />
    </>
  );
}
