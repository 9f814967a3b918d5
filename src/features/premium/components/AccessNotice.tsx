import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useServices } from '@/lib/services/context';
import { Notice } from '@/shared/components/Notice';
import { premiumStrings } from '@/shared/strings/premium';

import { useAccess, usePremiumStatus } from '../hooks/useAccess';
import { openStorePage } from '../services/links';
import { requestPremium } from '../services/paywall';
import { getAccessNotice } from '../utils/getAccessNotice';

interface AccessNoticeProps {
  artistId: string;
  style?: StyleProp<ViewStyle>;
}

/** Shows the last free pages, a failed payment, or why the artist is read-only. */
export function AccessNotice({ artistId, style }: AccessNoticeProps): ReactElement | null {
  const { system } = useServices();
  const access = useAccess();
  const status = usePremiumStatus();
  const notice = access && status && getAccessNotice(access, status, artistId);
  const hasPaymentFailed = status?.renewal === 'paymentFailed';

  if (!notice) return null;

  return (
    <Notice
      message={compact([notice.message, notice.detail]).join('\n')}
      actionLabel={hasPaymentFailed ? premiumStrings.updatePayment : premiumStrings.getPremium}
      style={style}
      onPress={() =>
        hasPaymentFailed ? openStorePage(system, 'paymentMethods') : requestPremium(notice.reason)
      }
    />
  );
}
