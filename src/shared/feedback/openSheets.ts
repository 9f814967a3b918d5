import { dismissToast } from './toast';

const dismissHandlers = new Set<() => void>();

/**
 * Registers an open sheet or menu until the returned function is called. It also dismisses the
 * current toast, whose action would otherwise lie where a tap closes the sheet.
 */
export function registerOpenSheet(onDismiss: () => void): () => void {
  dismissToast();
  dismissHandlers.add(onDismiss);
  return () => void dismissHandlers.delete(onDismiss);
}

/** Closes every sheet and menu that a tap outside it would close. */
export function dismissOpenSheets(): void {
  dismissHandlers.forEach((onDismiss) => onDismiss());
}
