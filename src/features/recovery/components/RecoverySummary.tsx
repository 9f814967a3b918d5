import BookCheck from 'lucide-react-native/icons/book-check';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListItem } from '@/shared/components/ListItem';
import { recoveryStrings } from '@/shared/strings/recovery';

import type { RecoveryResult } from '../services/recoverDatabase';

interface RecoverySummaryProps {
  result: RecoveryResult;
}

export function RecoverySummary({ result }: RecoverySummaryProps): ReactElement {
  const { snapshotCount, recoveredCount, recordingCount, unreadableCount } = result;

  return (
    <View>
      {snapshotCount > 0 && (
        <ListItem
          icon={BookCheck}
          title={recoveryStrings.formatFromSnapshot(snapshotCount)}
          subtitle={recoveryStrings.fromSnapshotDetail}
          hasSeparator={false}
        />
      )}
      {recoveredCount > 0 && (
        <ListItem
          icon={Images}
          title={recoveryStrings.formatFromPhotos(recoveredCount)}
          subtitle={recoveryStrings.fromPhotosDetail}
          hasSeparator={false}
        />
      )}
      {recordingCount > 0 && (
        <ListItem
          icon={Mic}
          title={recoveryStrings.formatRecordings(recordingCount)}
          subtitle={recoveryStrings.recordingsDetail}
          hasSeparator={false}
        />
      )}
      {unreadableCount > 0 && (
        <ListItem
          icon={ImageOff}
          title={recoveryStrings.formatUnreadable(unreadableCount)}
          subtitle={recoveryStrings.unreadableDetail}
          hasSeparator={false}
        />
      )}
    </View>
  );
}
