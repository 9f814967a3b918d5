import type { ReactElement } from 'react';

import { ListItem } from '@/shared/components/ListItem';
import { backupStrings } from '@/shared/strings/backup';

import { useCreateBackup, useRestoreBackup } from '../hooks/useBackup';

export function BackupRows(): ReactElement {
  const backup = useCreateBackup();
  const restore = useRestoreBackup();
  const isBusy = backup.isPending || restore.isPending;

  return (
    <>
      <ListItem
        title={backupStrings.backUp}
        subtitle={backupStrings.backUpHint}
        hasChevron
        disabled={isBusy}
        onPress={backup.mutate}
      />
      <ListItem
        title={backupStrings.restore}
        hasChevron
        disabled={isBusy}
        onPress={restore.mutate}
      />
    </>
  );
}
