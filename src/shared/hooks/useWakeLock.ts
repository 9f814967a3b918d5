import { useEffect } from 'react';

import { useServices } from '@/lib/services/context';

/** Keeps the screen on while `isEnabled` is true. */
export function useWakeLock(isEnabled: boolean): void {
  const { system } = useServices();
  useEffect(() => (isEnabled ? system.acquireWakeLock() : undefined), [system, isEnabled]);
}
