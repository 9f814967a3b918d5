import { maxBy } from 'es-toolkit/array';
import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useId } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { toastStore } from './toast';
import { ToastRow } from './ToastRow';

const PRIORITIES = { fallback: 0, screen: 1, sheet: 2 };

interface Slot {
  id: string;
  priority: keyof typeof PRIORITIES;
}

/** The slots of the focused screen and of the open sheets, newest first. */
const slotStore = createStore<{ slots: Slot[] }>(() => ({ slots: [] }));

function registerSlot(slot: Slot): () => void {
  slotStore.setState(({ slots }) => ({ slots: [slot, ...slots] }));
  return () =>
    slotStore.setState(({ slots }) => ({ slots: slots.filter((other) => other !== slot) }));
}

interface ToastSlotProps {
  /** The newest slot of the highest priority shows the toast. */
  priority?: Slot['priority'];
  style?: StyleProp<ViewStyle>;
}

/**
 * Gives the toast a row of the layout, so that it covers nothing. Put the slot next to content that
 * can shrink, so that no control moves either.
 */
export function ToastSlot({ priority = 'screen', style }: ToastSlotProps): ReactElement | null {
  const id = useId();
  const isFocused = useIsFocused();
  const { toast } = useStore(toastStore);
  const isActive = useStore(
    slotStore,
    ({ slots }) => maxBy(slots, (slot) => PRIORITIES[slot.priority])?.id === id,
  );

  useEffect(
    () => (isFocused ? registerSlot({ id, priority }) : undefined),
    [id, priority, isFocused],
  );

  return toast && isActive ? <ToastRow key={toast.message} toast={toast} style={style} /> : null;
}
