import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { View } from 'react-native';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '@/lib/services/context';

export const PANEL_TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };

interface PanelTransition {
  /** VoiceOver moves to this view when it has opened. */
  panelRef: RefObject<View | null>;
  openFraction: SharedValue<number>;
  /** True until the opening animation has ended. */
  isOpening: boolean;
}

/** Animates a sheet or popover between closed and open, and calls `onClosed` when it has closed. */
export function usePanelTransition(isOpen: boolean, onClosed: () => void): PanelTransition {
  const { system } = useServices();
  const panelRef = useRef<View>(null);
  const openFraction = useSharedValue(0);
  const [isOpening, setIsOpening] = useState(true);

  const handleTransitionEnd = useEffectEvent((hasOpened: boolean) => {
    setIsOpening(false);
    if (!hasOpened) onClosed();
    else if (panelRef.current) system.moveAccessibilityFocus(panelRef.current);
  });

  useEffect(() => {
    const notifyTransitionEnd = (): void => handleTransitionEnd(isOpen);
    openFraction.set(
      withTiming(isOpen ? 1 : 0, PANEL_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(notifyTransitionEnd);
      }),
    );
  }, [isOpen, openFraction]);

  return { panelRef, openFraction, isOpening };
}
