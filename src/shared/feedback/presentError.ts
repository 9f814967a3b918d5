import { getUserMessage, ResolvableError } from '@/shared/errors';

import { showToast } from './toast';

/** Lets the user resolve a `ResolvableError`, and shows a toast for any other error. */
export function presentError(error: unknown): void {
  if (error instanceof ResolvableError) void error.requestResolution();
  else showToast(getUserMessage(error));
}

/** Does what `presentError` does, then calls `retry` if the user removed the cause of `error`. */
export function presentErrorWithRetry(error: unknown, retry: () => void): void {
  if (!(error instanceof ResolvableError)) return presentError(error);
  void error.requestResolution().then((isResolved) => {
    if (isResolved) retry();
  });
}
