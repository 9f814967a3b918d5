import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { PictureLayout } from '@/shared/components/PictureLayout';
import { StatusMessage, type StatusMessageProps } from '@/shared/components/StatusMessage';
import { useAnnouncement } from '@/shared/hooks/accessibility';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';

import { ThumbnailFan } from './ThumbnailFan';

interface RecoveryLayoutProps extends StatusMessageProps {
  thumbPaths: string[];
}

/** Replaces `Screen`, which needs the navigator. */
export function RecoveryLayout({ thumbPaths, ...messageProps }: RecoveryLayoutProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(messageProps.title);

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="auto" />
      <PictureLayout
        renderPicture={(bounds) => <ThumbnailFan paths={thumbPaths} bounds={bounds} />}
      >
        <StatusMessage size="large" {...messageProps} />
      </PictureLayout>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
