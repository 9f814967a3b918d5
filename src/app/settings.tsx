import type { ReactElement } from 'react';

import { SettingsScreen } from '@/features/settings';

export default function SettingsRoute(): ReactElement {
  return <SettingsScreen />;
}
