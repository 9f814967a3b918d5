/** Resolves to null when `signal` aborts. `signal` must not have aborted yet. */
export function waitForAbort(signal: AbortSignal): Promise<null> {
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve(null)));
}
