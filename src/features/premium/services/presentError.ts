import { getUserMessage } from '@/shared/errors';
import { showToast } from '@/shared/feedback/toast';

import { PremiumRequiredError } from '../accessAssertions';
import { requestPremium } from './paywall';

/** Opens the Paywall for an access rule's error, and shows a toast for any other. */
export function presentError(error: unknown): void {
  if (error instanceof PremiumRequiredError) void requestPremium(error.reason);
  else showToast(getUserMessage(error));
}

/** Does what `presentError` does, then calls `retry` if the user got Premium on the Paywall. */
export function presentErrorWithRetry(error: unknown, retry: () => void): void {
  if (!(error instanceof PremiumRequiredError)) return presentError(error);
  void requestPremium(error.reason).then((isPremium) => {
    if (isPremium) retry();
  });
}
