import { useState } from 'react';

import { useServices } from '@/lib/services/context';
import { type CalendarDate, toCalendarDate } from '@/shared/utils/calendarDate';

import { useAppStateChange } from './useAppStateChange';

/** Returns the local date as of the mount or the app's last return to the foreground. */
export function useToday(): CalendarDate {
  const { getCurrentTime } = useServices();
  const [today, setToday] = useState(() => toCalendarDate(getCurrentTime()));
  useAppStateChange(() => setToday(toCalendarDate(getCurrentTime())));
  return today;
}
