import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import {
  type Access,
  hasRedundantSubscription,
  PAYWALL_REASONS,
  type PremiumStatus,
  resolvePremiumRequests,
  useAccess,
  usePremiumStatus,
} from '@/features/premium';
import { useSyncStatus } from '@/features/sync';
import { useServices } from '@/lib/services/context';
import { Screen } from '@/shared/components/Screen';

import { PaywallOffer } from '../components/PaywallOffer';
import { PaywallSuccess } from '../components/PaywallSuccess';
import { useShowcase } from '../hooks/usePaywallQueries';
import type { Showcase } from '../services/readShowcase';

export function PaywallScreen(): ReactElement {
  const { database } = useServices();
  const status = usePremiumStatus();
  const showcase = useShowcase();
  const access = useAccess();
  // Loading it here keeps the sync switch from appearing late after a purchase.
  const isSyncStatusLoaded = useSyncStatus() !== undefined;

  useEffect(() => {
    return () => void resolvePremiumRequests(database);
  }, [database]);

  return (
    <Screen>
      {status && showcase && access && isSyncStatusLoaded && (
        <PaywallContent access={access} status={status} showcase={showcase} />
      )}
    </Screen>
  );
}

interface PaywallContentProps {
  access: Access;
  status: PremiumStatus;
  showcase: Showcase;
}

function PaywallContent({ access, status, showcase }: PaywallContentProps): ReactElement {
  const params = useLocalSearchParams<{ reason?: string }>();
  const reason = PAYWALL_REASONS.find((knownReason) => knownReason === params.reason);
  const [wasSubscriber] = useState(status.isActive && status.productId !== 'lifetime');

  // A subscriber who comes from Settings, and so has no `reason`, is offered Lifetime only.
  const isUpgrade = wasSubscriber && reason === undefined;
  const isComplete = access.isPremium && (!isUpgrade || status.productId === 'lifetime');

  // A caller with the reason `sync` turns sync on itself, and first run has nothing to sync yet.
  const hasSyncSwitch = reason !== 'sync' && showcase.artistName !== null;

  return isComplete ? (
    <PaywallSuccess
      showcase={showcase}
      hasSyncSwitch={hasSyncSwitch}
      hasSubscriptionToCancel={
        isUpgrade ? status.renewal !== 'cancelled' : hasRedundantSubscription(status)
      }
    />
  ) : (
    <PaywallOffer
      showcase={showcase}
      artistCount={access.artistCount}
      reason={reason}
      isUpgrade={isUpgrade}
    />
  );
}
