import { createStore } from 'zustand/vanilla';

interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface Toast {
  message: string;
  action?: ToastAction;
}

export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows `message` in place of any current toast. */
export function showToast(message: string, action?: ToastAction): void {
  toastStore.setState({ toast: { message, action } });
}

export function dismissToast(): void {
  toastStore.setState({ toast: null });
}
