import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { Illustration } from '@/shared/components/Illustration';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { PictureLayout } from '@/shared/components/PictureLayout';
import { Screen } from '@/shared/components/Screen';
import { spacing } from '@/shared/theme/tokens';

interface SettingsLayoutProps {
  title: string;
  children: ReactNode;
}

/** The screen that Settings and Privacy share. An iPad adds the illustration above or beside it. */
export function SettingsLayout({ title, children }: SettingsLayoutProps): ReactElement {
  return (
    <Screen hasBottomInset={false}>
      <NavigationHeader />
      <PictureLayout
        hasSun
        heightFractions={{ narrow: 0, wide: 0.24 }}
        renderPicture={(bounds) => <Illustration bounds={bounds} />}
      >
        <AppText role="heading" variant="display">
          {title}
        </AppText>
        <View style={styles.content}>{children}</View>
      </PictureLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xl },
});
