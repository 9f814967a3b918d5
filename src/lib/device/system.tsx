import { GregorianCalendarView } from '@modules/gregorian-calendar';
import DateTimePicker from '@react-native-community/datetimepicker';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import type { ReactElement } from 'react';
import { AccessibilityInfo, Alert } from 'react-native';

import type { DatePickerProps, HapticKind, System } from '@/lib/services/system';
import { commonStrings } from '@/shared/strings/common';
import { GREGORIAN_LOCALE, parseCalendarDate, toCalendarDate } from '@/shared/utils/calendarDate';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  lightImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  mediumImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function createSystem(): System {
  return {
    DatePicker,
    showAlert: (title, message) =>
      new Promise((resolve) =>
        Alert.alert(title, message, [{ text: commonStrings.ok, onPress: () => resolve() }]),
      ),
    requestConfirmation: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
      new Promise((resolve) =>
        Alert.alert(title, message, [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ]),
      ),
    openAppSettings: () => Linking.openSettings(),
    async openUrl(url) {
      await Linking.openURL(url);
    },
    playHaptic: (kind) => void HAPTIC_PLAYERS[kind](),
    moveAccessibilityFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    acquireWakeLock() {
      const tag = randomUUID();
      void activateKeepAwakeAsync(tag);
      return () => void deactivateKeepAwake(tag);
    },
  };
}

function DatePicker({ value, maximumDate, textColor, onChange }: DatePickerProps): ReactElement {
  return (
    <GregorianCalendarView>
      <DateTimePicker
        mode="date"
        display="spinner"
        locale={GREGORIAN_LOCALE}
        textColor={textColor}
        value={parseCalendarDate(value)}
        maximumDate={parseCalendarDate(maximumDate)}
        onValueChange={(_event, date) => onChange(toCalendarDate(date))}
      />
    </GregorianCalendarView>
  );
}
