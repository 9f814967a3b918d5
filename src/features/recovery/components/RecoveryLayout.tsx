import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '@/shared/components/AppText';
import { useAnnouncement } from '@/shared/hooks/accessibility';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { sizes, spacing } from '@/shared/theme/tokens';

import { ThumbnailFan } from './ThumbnailFan';

interface RecoveryLayoutProps {
  thumbPaths: string[];
  title: string;
  message?: string;
  children: ReactNode;
}

/** Takes the place of `Screen`, which needs the navigator. */
export function RecoveryLayout({
  thumbPaths,
  title,
  message,
  children,
}: RecoveryLayoutProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(title);

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="auto" />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.container}>
        <View style={styles.column}>
          {thumbPaths.length > 0 && <ThumbnailFan paths={thumbPaths} />}
          <AppText role="heading" variant="title" isCentered>
            {title}
          </AppText>
          {message !== undefined && (
            <AppText color="textSecondary" isCentered>
              {message}
            </AppText>
          )}
          <View style={styles.content}>{children}</View>
        </View>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: sizes.screenMargin,
  },
  column: { width: '100%', maxWidth: 400, gap: spacing.sm },
  content: { gap: spacing.md, marginTop: spacing.md },
}));
