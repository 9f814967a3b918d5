import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `message` to VoiceOver whenever it changes to a string. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
