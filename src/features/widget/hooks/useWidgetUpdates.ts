import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/lib/services/context';

import { startWidgetUpdater } from '../services/startWidgetUpdater';

export function useWidgetUpdates(): void {
  const services = useServices();

  useEffect(() => {
    const updater = startWidgetUpdater(services);
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') updater.scheduleUpdate();
      else updater.flushUpdate();
    });
    return () => {
      subscription.remove();
      updater.stopUpdates();
    };
  }, [services]);
}
