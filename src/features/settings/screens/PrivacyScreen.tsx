import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { NavigationHeader } from '@/shared/components/NavigationHeader';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { settingsStrings } from '@/shared/strings/settings';
import { spacing } from '@/shared/theme/tokens';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen hasBottomInset={false}>
      <NavigationHeader />
      <ScrollContent>
        <AppText role="heading" variant="display">
          {settingsStrings.privacy}
        </AppText>
        {settingsStrings.privacySections.map(({ title, text }) => (
          <View key={title} style={styles.section}>
            <AppText role="heading" variant="body" weight="semibold">
              {title}
            </AppText>
            <AppText color="textSecondary">{text}</AppText>
          </View>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, marginTop: spacing.lg },
});
