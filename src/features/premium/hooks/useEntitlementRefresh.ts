import { useEffect } from 'react';

import { useServices } from '@/lib/services/context';

import { saveEntitlement } from '../services/entitlementStorage';

export function useEntitlementRefresh(): void {
  const { billing, database } = useServices();

  useEffect(() => {
    async function refreshEntitlement(): Promise<void> {
      await saveEntitlement(database, await billing.getCurrentEntitlement());
    }
    void refreshEntitlement();
    return billing.subscribeToEntitlement(refreshEntitlement);
  }, [billing, database]);
}
