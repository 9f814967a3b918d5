import type { System } from '@/lib/services/system';
import { getUserMessage, ResolvableError } from '@/shared/errors';
import { commonStrings } from '@/shared/strings/common';

import { showToast } from './toast';

export interface SaveFailureText {
  title: string;
  /** Explains a `ResolvableError`, which has no user message of its own. */
  resolvableMessage: string;
}

/** For content that is lost unless it is saved. Resolves to true for Retry and false for Discard. */
export async function confirmSaveRetry(
  system: System,
  error: unknown,
  text: SaveFailureText,
): Promise<boolean> {
  const shouldDiscard = await system.requestConfirmation({
    title: text.title,
    message: getFailureMessage(error, text),
    confirmLabel: commonStrings.discard,
    cancelLabel: commonStrings.retry,
    isDestructive: true,
  });
  if (shouldDiscard) return false;

  await prepareRetry(error);
  return true;
}

/** For content that is still on screen. Shows a toast whose Retry button calls `retrySave`. */
export function offerSaveRetry(
  error: unknown,
  text: SaveFailureText,
  retrySave: () => Promise<void>,
): void {
  showToast(`${text.title}. ${getFailureMessage(error, text)}`, {
    label: commonStrings.retry,
    onPress: () => prepareRetry(error).then(retrySave),
  });
}

function getFailureMessage(error: unknown, { resolvableMessage }: SaveFailureText): string {
  return error instanceof ResolvableError ? resolvableMessage : getUserMessage(error);
}

async function prepareRetry(error: unknown): Promise<void> {
  if (error instanceof ResolvableError) await error.requestResolution();
}
