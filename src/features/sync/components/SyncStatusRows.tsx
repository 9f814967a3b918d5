import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useServices } from '@/lib/services/context';
import { ListItem } from '@/shared/components/ListItem';
import { useToday } from '@/shared/hooks/appState';
import { useWakeLock } from '@/shared/hooks/useWakeLock';

import { findStatusAction, type StatusAction } from '../services/statusActions';
import type { SyncStatus } from '../services/syncStatus';
import { describeSyncStatus } from '../utils/describeSyncStatus';
import { SyncStatusIcon } from './SyncStatusIcon';

interface SyncStatusRowsProps {
  status: SyncStatus;
}

export function SyncStatusRows({ status }: SyncStatusRowsProps): ReactElement {
  const services = useServices();
  const { title, reason, summary } = describeSyncStatus(status, useToday());
  const action = findStatusAction(status.kind);
  const { mutate: runAction } = useMutation({
    mutationFn: (statusAction: StatusAction) => statusAction.runAction(services),
  });

  // A locked screen suspends the app, which would stop a long sync.
  useWakeLock(status.kind === 'syncing');

  return (
    <>
      <ListItem
        title={title}
        subtitle={reason ? `${reason}\n${summary}` : summary}
        trailing={<SyncStatusIcon kind={status.kind} />}
      />
      {action && <ListItem title={action.label} hasChevron onPress={() => runAction(action)} />}
    </>
  );
}
