import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactElement } from 'react';

import { describeSyncStatus, SyncStatusIcon, useSyncStatus } from '@/features/sync';
import { Button } from '@/shared/components/Button';
import { Icon } from '@/shared/components/Icon';
import { TextButton } from '@/shared/components/TextButton';
import { useToday } from '@/shared/hooks/appState';
import { commonStrings } from '@/shared/strings/common';
import { existingSketchbookStrings as strings } from '@/shared/strings/existingSketchbook';

import { STEP_ICON_SIZE, StepLayout } from './StepLayout';

interface CloudSearchStepProps {
  onRetry: () => void;
  onBack: () => void;
}

/** Follows the first sync. A sync that completes while this is visible has found no artist. */
export function CloudSearchStep({ onRetry, onBack }: CloudSearchStepProps): ReactElement {
  const status = useSyncStatus();
  const today = useToday();
  const backButton = <TextButton label={commonStrings.back} onPress={() => onBack()} />;
  const retryButton = <Button label={strings.checkAgain} onPress={() => onRetry()} />;

  if (!status || status.kind === 'syncing') {
    return (
      <StepLayout
        icon={<SyncStatusIcon kind="syncing" />}
        title={strings.searchingTitle}
        message={strings.searchingMessage}
      >
        {backButton}
      </StepLayout>
    );
  }

  if (status.kind === 'upToDate') {
    return (
      <StepLayout
        icon={<Icon icon={Cloud} size={STEP_ICON_SIZE} />}
        title={strings.notFoundTitle}
        message={strings.notFoundMessage}
      >
        {retryButton}
        {backButton}
      </StepLayout>
    );
  }

  const { title, reason = strings.offlineMessage } = describeSyncStatus(status, today);
  return (
    <StepLayout
      icon={<SyncStatusIcon kind={status.kind} size={STEP_ICON_SIZE} />}
      title={title}
      message={status.kind === 'signedOut' ? strings.signedOutMessage : reason}
    >
      {retryButton}
      {backButton}
    </StepLayout>
  );
}
