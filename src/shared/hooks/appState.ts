import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { useServices } from '@/lib/services/context';
import { type CalendarDate, toCalendarDate } from '@/shared/utils/calendarDate';

export function useAppStateChange(listener: (status: AppStateStatus) => void): void {
  const handleChange = useEffectEvent(listener);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => handleChange(status));
    return () => subscription.remove();
  }, []);
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Returns whether the current screen is on top of the stack and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  return isFocused && appState === 'active';
}

/** Returns the local date as of the mount or the app's last return to the foreground. */
export function useToday(): CalendarDate {
  const { getCurrentTime } = useServices();
  const [today, setToday] = useState(() => toCalendarDate(getCurrentTime()));
  useAppStateChange(() => setToday(toCalendarDate(getCurrentTime())));
  return today;
}
