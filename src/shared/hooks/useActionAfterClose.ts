import { useRef } from 'react';

interface ActionAfterClose {
  /** Closes the sheet, and runs `action` when it has closed. */
  closeAndRun: (action: () => void) => void;
  /** The sheet's `onClosed` handler. */
  handleClosed: () => void;
}

/** Defers a `BottomSheet`'s chosen action until its closing animation has ended. */
export function useActionAfterClose(onClose: () => void): ActionAfterClose {
  const actionRef = useRef<(() => void) | null>(null);

  function closeAndRun(action: () => void): void {
    actionRef.current = action;
    onClose();
  }

  function handleClosed(): void {
    const action = actionRef.current;
    actionRef.current = null;
    action?.();
  }

  return { closeAndRun, handleClosed };
}
