import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { assertPremium, useAccess, useAccessGuard } from '@/features/premium';
import { useServices } from '@/lib/services/context';
import { ListItem } from '@/shared/components/ListItem';
import { ListSection } from '@/shared/components/ListSection';
import { syncStrings } from '@/shared/strings/sync';
import { useColors } from '@/shared/theme/useColors';

import { useSyncStatus } from '../hooks/useSyncStatus';
import { disableSync, enableSync } from '../services/syncSettings';
import { SyncStatusRows } from './SyncStatusRows';

export function SyncSettingsSection(): ReactElement | null {
  const colors = useColors();
  const services = useServices();
  const access = useAccess();
  const checkAccess = useAccessGuard();
  const status = useSyncStatus();

  const toggleMutation = useMutation({
    async mutationFn(isEnabled: boolean) {
      if (!isEnabled) return disableSync(services);
      if (await checkAccess((current) => assertPremium(current, 'sync')))
        await enableSync(services);
    },
  });

  if (status === undefined || access === undefined) return null;
  const hint = access.isPremium ? syncStrings.toggleHint : syncStrings.togglePremiumHint;

  return (
    <ListSection title={syncStrings.sectionTitle}>
      <ListItem
        title={syncStrings.toggle}
        subtitle={status ? undefined : hint}
        trailing={
          <Switch
            accessibilityLabel={syncStrings.toggle}
            value={toggleMutation.isPending ? toggleMutation.variables : status !== null}
            trackColor={{ true: colors.controlActive, false: colors.separator }}
            onValueChange={(isEnabled) => toggleMutation.mutate(isEnabled)}
          />
        }
      />
      {status && <SyncStatusRows status={status} />}
    </ListSection>
  );
}
