import { requestPremium } from '@/features/premium';
import type { Services } from '@/lib/services/types';
import { commonStrings } from '@/shared/strings/common';
import { syncStrings } from '@/shared/strings/sync';

import { acceptCurrentAccount, enableSync } from './syncSettings';
import type { SyncStatusKind } from './syncStatus';

export interface StatusAction {
  label: string;
  runAction: (services: Services) => Promise<unknown>;
}

/** Returns the action to offer the user, or null if sync continues by itself. */
export function findStatusAction(kind: SyncStatusKind): StatusAction | null {
  switch (kind) {
    case 'premiumEnded':
      return { label: syncStrings.renewPremium, runAction: () => requestPremium('sync') };
    case 'signedOut':
    case 'restricted':
      return {
        label: commonStrings.openSettings,
        runAction: ({ system }) => system.openAppSettings(),
      };
    case 'accountChanged':
    case 'zoneDeleted':
      return {
        label: syncStrings[kind].action,
        runAction: (services) => confirmUpload(services, kind),
      };
    case 'unavailable':
    case 'quotaExceeded':
    case 'storageFull':
    case 'failed':
      return { label: commonStrings.retry, runAction: enableSync };
    default:
      return null;
  }
}

async function confirmUpload(
  services: Services,
  kind: 'accountChanged' | 'zoneDeleted',
): Promise<void> {
  const isConfirmed = await services.system.requestConfirmation({
    title: syncStrings[kind].title,
    message: syncStrings[kind].message,
    confirmLabel: syncStrings.upload,
    cancelLabel: commonStrings.cancel,
    isDestructive: false,
  });
  if (isConfirmed) await acceptCurrentAccount(services);
}
