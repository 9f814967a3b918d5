import { useMutation } from '@tanstack/react-query';
import Cloud from 'lucide-react-native/icons/cloud';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { type ReactElement, useEffect, useState } from 'react';

import { useRestoreBackup } from '@/features/backup';
import { refreshEntitlement, requestPremium } from '@/features/premium';
import { disableSyncIfEmpty, enableSync } from '@/features/sync';
import { useServices } from '@/lib/services/context';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { ListItem } from '@/shared/components/ListItem';
import { TextButton } from '@/shared/components/TextButton';
import { presentError } from '@/shared/feedback/presentError';
import { existingSketchbookStrings as strings } from '@/shared/strings/existingSketchbook';

import { CloudSearchStep } from './CloudSearchStep';
import { PremiumStep } from './PremiumStep';

type Step = 'source' | 'premium' | 'cloudSearch';

/** Brings a sketchbook to a fresh install. The navigator leaves setup when an artist arrives. */
export function ExistingSketchbookButton(): ReactElement {
  const services = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const [step, setStep] = useState<Step>('source');
  const restoreBackupMutation = useRestoreBackup();

  const startSyncMutation = useMutation({
    async mutationFn(): Promise<Step> {
      if (!(await refreshEntitlement(services))) return 'premium';
      await enableSync(services);
      return 'cloudSearch';
    },
    onSuccess: openStep,
  });

  // During setup, sync is on only while its step is visible. The first call covers a relaunch.
  const isSearchingCloud = isOpen && step === 'cloudSearch';
  useEffect(() => {
    if (!isSearchingCloud) disableSyncIfEmpty(services).catch(presentError);
  }, [services, isSearchingCloud]);

  function openStep(nextStep: Step): void {
    setStep(nextStep);
    setIsOpen(true);
  }

  function handleBackupPress(): void {
    setIsOpen(false);
    restoreBackupMutation.mutate();
  }

  async function handlePaywallPress(): Promise<void> {
    setIsOpen(false);
    if (await requestPremium('sync')) startSyncMutation.mutate();
  }

  return (
    <>
      <TextButton label={strings.button} onPress={() => openStep('source')} />
      <BottomSheet
        isOpen={isOpen}
        title={step === 'source' ? strings.title : undefined}
        onDismiss={() => setIsOpen(false)}
      >
        {step === 'source' && (
          <>
            <ListItem
              icon={Cloud}
              title={strings.cloud}
              subtitle={strings.cloudHint}
              hasChevron
              disabled={startSyncMutation.isPending}
              onPress={startSyncMutation.mutate}
            />
            <ListItem
              icon={FolderOpen}
              title={strings.backup}
              subtitle={strings.backupHint}
              hasChevron
              hasSeparator={false}
              disabled={startSyncMutation.isPending}
              onPress={handleBackupPress}
            />
          </>
        )}
        {step === 'premium' && (
          <PremiumStep
            onPurchasesRestored={startSyncMutation.mutate}
            onPaywallPress={handlePaywallPress}
          />
        )}
        {step === 'cloudSearch' && (
          <CloudSearchStep onRetry={startSyncMutation.mutate} onBack={() => setStep('source')} />
        )}
      </BottomSheet>
    </>
  );
}
