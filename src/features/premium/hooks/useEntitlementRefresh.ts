import { useEffect } from 'react';

import { useServices } from '@/lib/services/context';
import { useAppStateChange } from '@/shared/hooks/useAppStateChange';

import { type BillingServices, refreshEntitlement } from '../services/entitlement';
import { useActiveEntitlement } from './useActiveEntitlement';

/** A timer delay is a signed 32-bit integer, which limits it to about 25 days. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** Refreshes the entitlement at launch, on foreground, on store events and at `expiresAt`. */
export function useEntitlementRefresh(): void {
  const services = useServices();
  const entitlement = useActiveEntitlement();

  useEffect(() => {
    refreshInBackground(services);
    return services.billing.subscribeToEntitlement(() => refreshInBackground(services));
  }, [services]);

  useAppStateChange((status) => {
    if (status === 'active') refreshInBackground(services);
  });

  // Each successful refresh changes `lastVerifiedAt`, and so restarts the timer.
  useEffect(() => {
    if (!entitlement?.expiresAt) return;
    const delayMs = Math.min(entitlement.expiresAt - services.getCurrentTime(), MAX_TIMER_DELAY_MS);
    const timer = setTimeout(() => refreshInBackground(services), delayMs);
    return () => clearTimeout(timer);
  }, [services, entitlement]);
}

function refreshInBackground(services: BillingServices): void {
  // After a database failure the stored entitlement stays in effect until the next refresh.
  refreshEntitlement(services).catch((error) => console.warn('entitlement refresh failed', error));
}
