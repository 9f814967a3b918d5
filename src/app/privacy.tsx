import type { ReactElement } from 'react';

import { PrivacyScreen } from '@/features/settings';

export default function PrivacyRoute(): ReactElement {
  return <PrivacyScreen />;
}
