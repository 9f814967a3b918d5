import { useEffect } from 'react';
import { AccessibilityInfo, useWindowDimensions } from 'react-native';

import { maxFontScales } from '@/shared/theme/tokens';

/** Reads `message` to VoiceOver whenever it changes to a string. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

/** Returns whether Dynamic Type scales text by more than `maxFontScales.bar`. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale > maxFontScales.bar;
}
