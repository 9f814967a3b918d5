import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '@/shared/components/Notice';
import { syncStrings } from '@/shared/strings/sync';

import { useSyncStatus } from '../hooks/useSyncStatus';
import { findNoticeMessage } from '../utils/describeSyncStatus';

interface SyncNoticeProps {
  style?: StyleProp<ViewStyle>;
}

/** Appears only while sync cannot continue without the parent. A tap opens Settings. */
export function SyncNotice({ style }: SyncNoticeProps): ReactElement | null {
  const status = useSyncStatus();
  const message = status && findNoticeMessage(status.kind);
  if (!message) return null;

  return (
    <Notice
      icon={CloudAlert}
      message={message}
      actionLabel={syncStrings.noticeAction}
      style={style}
      onPress={() => router.navigate('/settings')}
    />
  );
}
