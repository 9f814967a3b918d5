import { useEffect } from 'react';

import { useServices } from '@/lib/services/context';
import { useAppStateChange } from '@/shared/hooks/appState';

import { type BillingServices, refreshEntitlement } from '../services/entitlement';
import { usePremiumStatus } from './useAccess';

/** A timer delay is a signed 32-bit integer, which limits it to about 25 days. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

/** Refreshes the entitlement at launch, on foreground, on store events and at `expiresAt`. */
export function useEntitlementRefresh(): void {
  const services = useServices();
  const status = usePremiumStatus();

  useEffect(() => {
    refreshInBackground(services);
    return services.billing.subscribeToEntitlement(() => refreshInBackground(services));
  }, [services]);

  useAppStateChange((appState) => {
    if (appState === 'active') refreshInBackground(services);
  });

  // Each successful refresh changes `lastVerifiedAt`, and so restarts the timer.
  useEffect(() => {
    if (!status?.isActive || status.expiresAt === null) return;
    const delayMs = Math.min(status.expiresAt - services.getCurrentTime(), MAX_TIMER_DELAY_MS);
    const timer = setTimeout(() => refreshInBackground(services), delayMs);
    return () => clearTimeout(timer);
  }, [services, status]);
}

function refreshInBackground(services: BillingServices): void {
  // After a database failure the stored entitlement stays in effect until the next refresh.
  refreshEntitlement(services).catch((error) => console.warn('entitlement refresh failed', error));
}
