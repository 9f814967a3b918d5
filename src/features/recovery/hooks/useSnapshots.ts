import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/lib/services/context';

import { scheduleSnapshots } from '../services/scheduleSnapshots';

/** Keeps the snapshot current. Timers stop in the background, so leaving the app saves it at once. */
export function useSnapshots(): void {
  const { database } = useServices();

  useEffect(() => {
    const { flushSnapshot, stopScheduler } = scheduleSnapshots(database);
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') flushSnapshot();
    });
    return () => {
      subscription.remove();
      stopScheduler();
    };
  }, [database]);
}
