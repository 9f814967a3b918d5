import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactElement } from 'react';

import { useRestorePurchases } from '@/features/premium';
import { Button } from '@/shared/components/Button';
import { StatusMessage } from '@/shared/components/StatusMessage';
import { TextButton } from '@/shared/components/TextButton';
import { useAnnouncement } from '@/shared/hooks/accessibility';
import { existingSketchbookStrings as strings } from '@/shared/strings/existingSketchbook';
import { premiumStrings } from '@/shared/strings/premium';

interface PremiumStepProps {
  onPurchasesRestored: () => void;
  onPaywallPress: () => void;
}

export function PremiumStep({
  onPurchasesRestored,
  onPaywallPress,
}: PremiumStepProps): ReactElement {
  const restorePurchasesMutation = useRestorePurchases();
  useAnnouncement(strings.premiumTitle);

  function handleRestorePurchasesPress(): void {
    restorePurchasesMutation.mutate(undefined, {
      onSuccess(outcome) {
        if (outcome === 'success') onPurchasesRestored();
      },
    });
  }

  return (
    <StatusMessage icon={Cloud} title={strings.premiumTitle} message={strings.premiumMessage}>
      <Button
        label={premiumStrings.restorePurchases}
        isBusy={restorePurchasesMutation.isPending}
        onPress={handleRestorePurchasesPress}
      />
      <TextButton label={strings.seePremium} onPress={() => onPaywallPress()} />
    </StatusMessage>
  );
}
