import type { ReactElement } from 'react';

import { PaywallScreen } from '@/features/premium';

export default function PaywallRoute(): ReactElement {
  return <PaywallScreen />;
}
