import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';

import { useServices } from '@/lib/services/context';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { ListItem } from '@/shared/components/ListItem';
import { ListSection } from '@/shared/components/ListSection';
import { Spinner } from '@/shared/components/Spinner';
import { premiumSettingsStrings, premiumStrings } from '@/shared/strings/premium';
import { formatCalendarDate, toCalendarDate } from '@/shared/utils/calendarDate';

import { FREE_DRAWING_LIMIT } from '../accessRules';
import { useAccess } from '../hooks/useAccess';
import { useActiveEntitlement } from '../hooks/useActiveEntitlement';
import { useRestorePurchases } from '../hooks/useRestorePurchases';
import { openSubscriptionManagement } from '../services/links';
import { requestPremium } from '../services/paywall';

export function PremiumSettingsSection(): ReactElement {
  const { mutate: restorePurchases, isPending: isRestoring } = useRestorePurchases();

  return (
    <ListSection title={premiumStrings.title}>
      <StatusRows />
      <ListItem
        title={premiumStrings.restore}
        trailing={isRestoring && <Spinner />}
        disabled={isRestoring}
        onPress={restorePurchases}
      />
    </ListSection>
  );
}

function StatusRows(): ReactElement | null {
  const { system } = useServices();
  const access = useAccess();
  const entitlement = useActiveEntitlement();

  if (access === undefined || entitlement === undefined) return null;

  if (!entitlement?.productId) {
    return (
      <ListItem
        title={premiumStrings.getPremium}
        subtitle={premiumSettingsStrings.formatFreeUsage(
          access.usedDrawingCount,
          FREE_DRAWING_LIMIT,
        )}
        hasChevron
        onPress={requestPremium}
      />
    );
  }

  const productTitle = premiumStrings.productTitles[entitlement.productId];
  if (entitlement.expiresAt === null) {
    return (
      <ListItem
        title={productTitle}
        subtitle={premiumSettingsStrings.lifetimeStatus}
        trailing={<Icon icon={BadgeCheck} />}
      />
    );
  }

  const expirationDate = formatCalendarDate(toCalendarDate(entitlement.expiresAt));
  return (
    <>
      <ListItem
        title={productTitle}
        subtitle={premiumSettingsStrings.formatActiveUntil(expirationDate)}
        trailing={<AppText color="textSecondary">{premiumSettingsStrings.manage}</AppText>}
        hasChevron
        onPress={() => openSubscriptionManagement(system)}
      />
      <ListItem
        title={premiumSettingsStrings.switchToLifetime}
        hasChevron
        onPress={requestPremium}
      />
    </>
  );
}
