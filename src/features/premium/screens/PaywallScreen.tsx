import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProductId } from '@/lib/services/billing';
import { useServices } from '@/lib/services/context';
import { Screen } from '@/shared/components/Screen';

import { PAYWALL_REASONS } from '../accessRules';
import { PaywallOffer } from '../components/PaywallOffer';
import { PaywallSuccess } from '../components/PaywallSuccess';
import { useActiveEntitlement } from '../hooks/useActiveEntitlement';
import { resolvePremiumRequests } from '../services/paywall';

export function PaywallScreen(): ReactElement {
  const { database } = useServices();
  const entitlement = useActiveEntitlement();

  useEffect(() => {
    return () => void resolvePremiumRequests(database);
  }, [database]);

  return (
    <Screen>
      <View style={styles.column}>
        {entitlement !== undefined && <PaywallContent productId={entitlement?.productId ?? null} />}
      </View>
    </Screen>
  );
}

interface PaywallContentProps {
  /** The product that currently grants Premium. */
  productId: ProductId | null;
}

function PaywallContent({ productId }: PaywallContentProps): ReactElement {
  const params = useLocalSearchParams<{ reason?: string }>();
  const reason = PAYWALL_REASONS.find((knownReason) => knownReason === params.reason);
  const [wasSubscriber] = useState(productId === 'monthly' || productId === 'yearly');

  // A subscriber who comes from Settings, and so has no `reason`, is offered Lifetime only.
  const isUpgrade = wasSubscriber && reason === undefined;
  const isComplete = isUpgrade ? productId === 'lifetime' : productId !== null;

  return isComplete ? (
    <PaywallSuccess hasSubscriptionToCancel={isUpgrade} />
  ) : (
    <PaywallOffer reason={reason} isUpgrade={isUpgrade} />
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: 480, maxHeight: 860, margin: 'auto' },
});
