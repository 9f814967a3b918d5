import type { LucideIcon } from 'lucide-react-native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { Icon } from '@/shared/components/Icon';
import { Spinner } from '@/shared/components/Spinner';

import type { SyncStatusKind } from '../services/syncStatus';

const ICONS: Record<Exclude<SyncStatusKind, 'syncing'>, LucideIcon> = {
  upToDate: CloudCheck,
  awaitingFiles: CloudDownload,
  updateRequired: CloudAlert,
  offline: CloudOff,
  unavailable: CloudOff,
  throttled: CloudOff,
  quotaExceeded: CloudAlert,
  signedOut: CloudOff,
  premiumEnded: CirclePause,
  restricted: CirclePause,
  storageFull: CirclePause,
  accountChanged: CirclePause,
  zoneDeleted: CirclePause,
  failed: CloudAlert,
};

interface SyncStatusIconProps {
  kind: SyncStatusKind;
}

export function SyncStatusIcon({ kind }: SyncStatusIconProps): ReactElement {
  if (kind === 'syncing') return <Spinner aria-hidden />;
  return <Icon icon={ICONS[kind]} />;
}
