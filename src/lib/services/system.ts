import type { ComponentType } from 'react';
import type { View } from 'react-native';

import type { CalendarDate } from '@/shared/utils/calendarDate';

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
}

export interface DatePickerProps {
  value: CalendarDate;
  maximumDate: CalendarDate;
  textColor: string;
  onChange: (value: CalendarDate) => void;
}

export type HapticKind = 'selection' | 'lightImpact' | 'mediumImpact' | 'success' | 'error';

/** Interface elements and feedback that the operating system provides. */
export interface System {
  DatePicker: ComponentType<DatePickerProps>;
  /** Resolves when the user dismisses the alert. */
  showAlert(title: string, message: string): Promise<void>;
  /** Resolves to true if the user confirms. */
  requestConfirmation(confirmation: Confirmation): Promise<boolean>;
  openAppSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  playHaptic(kind: HapticKind): void;
  /** Moves VoiceOver to the first element in `view`. */
  moveAccessibilityFocus(view: View): void;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): () => void;
}
