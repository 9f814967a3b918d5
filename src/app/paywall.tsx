import type { ReactElement } from 'react';

import { PaywallScreen } from '@/features/paywall';

export default function PaywallRoute(): ReactElement {
  return <PaywallScreen />;
}
