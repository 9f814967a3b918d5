import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { dismissToast, toastStore } from './toast';

const MESSAGE_DURATION_MS = 5000;
const ACTION_DURATION_MS = 9000;

/** Announces each toast and dismisses it at its timeout. A `ToastSlot` displays it. */
export function ToastHost(): null {
  const { toast } = useStore(toastStore);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return null;
}
