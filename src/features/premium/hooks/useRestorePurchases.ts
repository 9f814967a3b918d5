import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/lib/services/context';
import { showToast } from '@/shared/feedback/toast';
import { premiumStrings } from '@/shared/strings/premium';

import { type RestorePurchasesOutcome, restorePurchases } from '../services/purchases';

/** Returns the mutation that restores purchases and shows the outcome in a toast. */
export function useRestorePurchases(): UseMutationResult<RestorePurchasesOutcome, Error, void> {
  const services = useServices();

  return useMutation({
    mutationFn: () => restorePurchases(services),
    onSuccess(outcome) {
      if (outcome === 'success') showToast(premiumStrings.purchasesRestored);
      if (outcome === 'noPurchaseFound') showToast(premiumStrings.noPurchaseFound);
    },
  });
}
