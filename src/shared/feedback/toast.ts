import { createStore } from 'zustand/vanilla';

interface ToastAction {
  label: string;
  onPress: () => void;
}

interface Toast {
  message: string;
  action?: ToastAction;
}

interface ToastState {
  toast: Toast | null;
  openSheetCount: number;
}

export const toastStore = createStore<ToastState>(() => ({ toast: null, openSheetCount: 0 }));

/** Shows `message` in place of any current toast. */
export function showToast(message: string, action?: ToastAction): void {
  toastStore.setState({ toast: { message, action } });
}

export function dismissToast(): void {
  toastStore.setState({ toast: null });
}

/**
 * Keeps toasts off a bottom sheet's controls: dismisses the current toast, and moves later ones to
 * the top of the screen until the returned function is called.
 */
export function registerOpenSheet(): () => void {
  toastStore.setState((state) => ({ toast: null, openSheetCount: state.openSheetCount + 1 }));
  return () => toastStore.setState((state) => ({ openSheetCount: state.openSheetCount - 1 }));
}
