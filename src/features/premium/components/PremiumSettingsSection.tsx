import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import { useServices } from '@/lib/services/context';
import { Icon } from '@/shared/components/Icon';
import { ListItem } from '@/shared/components/ListItem';
import { ListSection } from '@/shared/components/ListSection';
import { Spinner } from '@/shared/components/Spinner';
import { premiumStrings } from '@/shared/strings/premium';

import { useAccess, usePremiumStatus } from '../hooks/useAccess';
import { useRestorePurchases } from '../hooks/useRestorePurchases';
import { openStorePage } from '../services/links';
import { requestPremium } from '../services/paywall';
import { describePremiumStatus, type StatusRow } from '../utils/describePremiumStatus';

const BADGE_ICONS = { owned: BadgeCheck, waiting: Hourglass };

export function PremiumSettingsSection(): ReactElement {
  const access = useAccess();
  const status = usePremiumStatus();
  const rows = status && access ? describePremiumStatus(status, access) : [];
  const { mutate: restorePurchases, isPending: isRestoringPurchases } = useRestorePurchases();

  return (
    <ListSection title={premiumStrings.title}>
      {rows.map((row) => (
        <StatusListItem key={row.title} row={row} />
      ))}
      <ListItem
        title={premiumStrings.restorePurchases}
        trailing={isRestoringPurchases && <Spinner />}
        disabled={isRestoringPurchases}
        onPress={restorePurchases}
      />
    </ListSection>
  );
}

interface StatusListItemProps {
  row: StatusRow;
}

function StatusListItem({ row }: StatusListItemProps): ReactElement {
  const { system } = useServices();
  const { title, subtitle, badge, isWarning, destination, actionLabel } = row;

  function openDestination(): void {
    if (destination === 'paywall') void requestPremium();
    else if (destination) openStorePage(system, destination);
  }

  return (
    <ListItem
      title={title}
      subtitle={subtitle}
      color={isWarning ? 'destructive' : 'textPrimary'}
      trailing={badge && <Icon icon={BADGE_ICONS[badge]} />}
      value={actionLabel}
      hasChevron={destination !== undefined}
      onPress={destination && openDestination}
    />
  );
}
