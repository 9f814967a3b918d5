import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';

import { describeSyncStatus, useSyncStatus } from '@/features/sync';
import { Button } from '@/shared/components/Button';
import { Spinner } from '@/shared/components/Spinner';
import { StatusMessage, type StatusMessageProps } from '@/shared/components/StatusMessage';
import { TextButton } from '@/shared/components/TextButton';
import { useAnnouncement } from '@/shared/hooks/accessibility';
import { useToday } from '@/shared/hooks/appState';
import { commonStrings } from '@/shared/strings/common';
import { existingSketchbookStrings as strings } from '@/shared/strings/existingSketchbook';

interface CloudSearchStepProps {
  onRetry: () => void;
  onBack: () => void;
}

/** Follows the first sync. A sync that completes while this is visible has found no artist. */
export function CloudSearchStep({ onRetry, onBack }: CloudSearchStepProps): ReactElement {
  const status = useSyncStatus();
  const today = useToday();
  const isSearching = !status || status.kind === 'syncing';

  function describeSearch(): StatusMessageProps {
    if (isSearching) {
      return { icon: Cloud, title: strings.searchingTitle, message: strings.searchingMessage };
    }
    if (status.kind === 'upToDate') {
      return { icon: Cloud, title: strings.notFoundTitle, message: strings.notFoundMessage };
    }
    const { title, reason = strings.offlineMessage } = describeSyncStatus(status, today);
    const message = status.kind === 'signedOut' ? strings.signedOutMessage : reason;
    return { icon: CloudAlert, title, message };
  }

  const description = describeSearch();
  useAnnouncement(description.title);

  return (
    <StatusMessage {...description}>
      {isSearching ? (
        <Spinner aria-hidden />
      ) : (
        <Button label={strings.checkAgain} onPress={() => onRetry()} />
      )}
      <TextButton label={commonStrings.back} onPress={() => onBack()} />
    </StatusMessage>
  );
}
