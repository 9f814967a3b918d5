import { PremiumRequiredError, requestPremium } from '@/features/premium';
import type { Services } from '@/lib/services/types';
import { showToast } from '@/shared/feedback/toast';
import { commonStrings } from '@/shared/strings/common';
import { pageDetailStrings } from '@/shared/strings/editor';

import type { TextField } from '../types';
import type { SaveFailure } from '../utils/createAutosave';

/** Offers a retry in a toast, or in an alert once the field has closed and its text would be lost. */
export async function reportSaveFailure(
  { system }: Services,
  field: TextField,
  { error, isClosed, retrySave }: SaveFailure,
): Promise<void> {
  const hasLapsed = error instanceof PremiumRequiredError;
  const title = pageDetailStrings.unsavedTitles[field];
  const message = hasLapsed ? pageDetailStrings.premiumEnded : pageDetailStrings.checkFreeSpace;

  async function handleRetry(): Promise<void> {
    if (hasLapsed) await requestPremium(error.reason);
    await retrySave();
  }

  if (!isClosed) {
    showToast(`${title}. ${message}`, { label: commonStrings.retry, onPress: handleRetry });
    return;
  }
  const shouldRetry = await system.requestConfirmation({
    title,
    message,
    confirmLabel: commonStrings.retry,
    cancelLabel: commonStrings.discard,
    isDestructive: false,
  });
  if (shouldRetry) await handleRetry();
}
