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
  onRestored: () => void;
  onPaywallPress: () => void;
}

export function PremiumStep({ onRestored, onPaywallPress }: PremiumStepProps): ReactElement {
  const restoreMutation = useRestorePurchases();

  function handleRestorePress(): void {
    restoreMutation.mutate(undefined, {
      onSuccess(outcome) {
        if (outcome === 'success') onRestored();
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
        label={premiumStrings.restore}
        isBusy={restoreMutation.isPending}
        onPress={handleRestorePress}
      />
      <TextButton label={strings.seePremium} onPress={() => onPaywallPress()} />
    </StepLayout>
  );
}
