import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/shared/components/AppText';
import { settingsStrings } from '@/shared/strings/settings';
import { spacing } from '@/shared/theme/tokens';

import { SettingsLayout } from '../components/SettingsLayout';

export function PrivacyScreen(): ReactElement {
  return (
    <SettingsLayout title={settingsStrings.privacy}>
      {settingsStrings.privacySections.map(({ title, text }) => (
        <View key={title} style={styles.section}>
          <AppText role="heading" variant="body" weight="semibold">
            {title}
          </AppText>
          <AppText color="textSecondary">{text}</AppText>
        </View>
      ))}
    </SettingsLayout>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, marginTop: spacing.lg },
});
