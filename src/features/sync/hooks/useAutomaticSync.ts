import { useEffect, useRef } from 'react';

import { useServices } from '@/lib/services/context';
import { useAppStateChange } from '@/shared/hooks/appState';

import { startSyncScheduler, type SyncScheduler } from '../services/syncScheduler';

/** Keeps this device in sync for as long as the calling component is mounted. */
export function useAutomaticSync(): void {
  const services = useServices();
  const schedulerRef = useRef<SyncScheduler>(null);

  useEffect(() => {
    const scheduler = startSyncScheduler(services);
    schedulerRef.current = scheduler;
    return () => scheduler.stopScheduler();
  }, [services]);

  useAppStateChange((status) => {
    if (status !== 'inactive') schedulerRef.current?.setForeground(status === 'active');
  });
}
