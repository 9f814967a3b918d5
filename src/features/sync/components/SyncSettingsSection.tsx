import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { assertPremium, useAccess, useAccessGuard } from '@/features/premium';
import { useServices } from '@/lib/services/context';
import { ListSection } from '@/shared/components/ListSection';
import { SwitchItem } from '@/shared/components/SwitchItem';
import { syncStrings } from '@/shared/strings/sync';

import { useSyncStatus } from '../hooks/useSyncStatus';
import { disableSync, enableSync } from '../services/syncSettings';
import { SyncStatusRows } from './SyncStatusRows';

export function SyncSettingsSection(): ReactElement | null {
  const services = useServices();
  const access = useAccess();
  const checkAccess = useAccessGuard();
  const status = useSyncStatus();
  const [requestedValue, setRequestedValue] = useState<boolean | null>(null);

  const toggleMutation = useMutation({
    async mutationFn(isEnabled: boolean) {
      if (!isEnabled) return disableSync(services);
      if (await checkAccess((current) => assertPremium(current, 'sync')))
        await enableSync(services);
    },
    onSettled: () => setRequestedValue(null),
  });

  function handleToggle(isEnabled: boolean): void {
    setRequestedValue(isEnabled);
    toggleMutation.mutate(isEnabled);
  }

  if (status === undefined || access === undefined) return null;
  const hint = access.isPremium ? syncStrings.toggleHint : syncStrings.togglePremiumHint;

  return (
    <ListSection title={syncStrings.sectionTitle}>
      <SwitchItem
        title={syncStrings.toggle}
        subtitle={status ? undefined : hint}
        value={requestedValue ?? status !== null}
        onChange={handleToggle}
      />
      {status && <SyncStatusRows status={status} />}
    </ListSection>
  );
}
