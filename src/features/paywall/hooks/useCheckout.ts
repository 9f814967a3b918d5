import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { purchasePremium, restorePurchases, usePremiumStatus } from '@/features/premium';
import type { ProductId } from '@/lib/services/billing';
import { useServices } from '@/lib/services/context';
import { getUserMessage } from '@/shared/errors';
import { paywallStrings, premiumStrings } from '@/shared/strings/premium';

export interface Checkout {
  purchaseProduct: (productId: ProductId) => void;
  restorePurchases: () => void;
  isPurchasing: boolean;
  isRestoringPurchases: boolean;
  /** Why no request has granted Premium yet. A cancelled request leaves no message. */
  message: string | null;
}

/** Runs the Paywall's store requests. Their success shows as a change of the entitlement. */
export function useCheckout(): Checkout {
  const services = useServices();
  const isApprovalPending = usePremiumStatus()?.isApprovalPending;
  const [message, setMessage] = useState<string | null>(null);

  function showMessage(text: string): void {
    setMessage(text);
    AccessibilityInfo.announceForAccessibility(text);
  }

  const sharedOptions = {
    onMutate: () => setMessage(null),
    onError: (error: Error) => showMessage(getUserMessage(error)),
  };
  const purchaseMutation = useMutation({
    ...sharedOptions,
    mutationFn: (productId: ProductId) => purchasePremium(services, productId),
    onSuccess(outcome) {
      if (outcome === 'pending') showMessage(paywallStrings.pending);
    },
  });
  const restorePurchasesMutation = useMutation({
    ...sharedOptions,
    mutationFn: () => restorePurchases(services),
    onSuccess(outcome) {
      if (outcome === 'noPurchaseFound') showMessage(premiumStrings.noPurchaseFound);
    },
  });

  return {
    purchaseProduct: purchaseMutation.mutate,
    restorePurchases: () => restorePurchasesMutation.mutate(),
    isPurchasing: purchaseMutation.isPending,
    isRestoringPurchases: restorePurchasesMutation.isPending,
    message: message ?? (isApprovalPending ? paywallStrings.pending : null),
  };
}
