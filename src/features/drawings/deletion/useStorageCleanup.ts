import { useEffect } from 'react';

import { useServices } from '@/lib/services/context';
import type { Services } from '@/lib/services/types';
import { useAppStateChange } from '@/shared/hooks/appState';

import { purgeExpiredContent } from './purgeExpiredContent';

/** Lets the first screen's queries run before the cleanup. */
const LAUNCH_DELAY_MS = 2000;

/** Purges expired content shortly after launch and on each return to the foreground. */
export function useStorageCleanup(): void {
  const services = useServices();

  useEffect(() => {
    const timer = setTimeout(() => runCleanup(services), LAUNCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [services]);

  useAppStateChange((status) => {
    if (status === 'active') runCleanup(services);
  });
}

/** The user did not start this work and loses nothing if it fails, and the next run retries it. */
function runCleanup(services: Services): void {
  purgeExpiredContent(services).catch((error) => console.warn('storage cleanup failed', error));
}
