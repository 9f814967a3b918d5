import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactElement } from 'react';

import { useRestorePurchases } from '@/features/premium';
import { Button } from '@/shared/components/Button';
import { Icon } from '@/shared/components/Icon';
import { TextButton } from '@/shared/components/TextButton';
import { existingSketchbookStrings as strings } from '@/shared/strings/existingSketchbook';
import { premiumStrings } from '@/shared/strings/premium';

import { STEP_ICON_SIZE, StepLayout } from './StepLayout';

interface PremiumStepProps {
  onPurchasesRestored: () => void;
  onPaywallPress: () => void;
}

export function PremiumStep({
  onPurchasesRestored,
  onPaywallPress,
}: PremiumStepProps): ReactElement {
  const restorePurchasesMutation = useRestorePurchases();

  function handleRestorePurchasesPress(): void {
    restorePurchasesMutation.mutate(undefined, {
      onSuccess(outcome) {
        if (outcome === 'success') onPurchasesRestored();
      },
    });
  }

  return (
    <StepLayout
      icon={<Icon icon={Cloud} size={STEP_ICON_SIZE} />}
      title={strings.premiumTitle}
      message={strings.premiumMessage}
    >
      <Button
        label={premiumStrings.restorePurchases}
        isBusy={restorePurchasesMutation.isPending}
        onPress={handleRestorePurchasesPress}
      />
      <TextButton label={strings.seePremium} onPress={() => onPaywallPress()} />
    </StepLayout>
  );
}
