import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BackupRows } from '@/features/backup';
import { PremiumSettingsSection, useAccess, usePremiumStatus } from '@/features/premium';
import { SyncSettingsSection, useSyncStatus } from '@/features/sync';
import { AppText } from '@/shared/components/AppText';
import { ListItem } from '@/shared/components/ListItem';
import { ListSection } from '@/shared/components/ListSection';
import { Screen } from '@/shared/components/Screen';
import { deletionStrings } from '@/shared/strings/deletion';
import { settingsStrings } from '@/shared/strings/settings';
import { spacing } from '@/shared/theme/tokens';

import { SettingsLayout } from '../components/SettingsLayout';

export function SettingsScreen(): ReactElement {
  // These queries decide which rows exist. A row that appeared later would move the rows below it.
  const isLoaded = ![useAccess(), usePremiumStatus(), useSyncStatus()].includes(undefined);
  if (!isLoaded) return <Screen />;

  return (
    <SettingsLayout title={settingsStrings.title}>
      <PremiumSettingsSection />
      <SyncSettingsSection />
      <ListSection title={settingsStrings.drawingsSection}>
        <BackupRows />
        <ListItem
          title={deletionStrings.title}
          subtitle={settingsStrings.recentlyDeletedHint}
          hasChevron
          onPress={() => router.navigate('/recently-deleted')}
        />
      </ListSection>
      <ListSection title={settingsStrings.privacy}>
        <AppText color="textSecondary" style={styles.privacySummary}>
          {settingsStrings.privacySummary}
        </AppText>
        <ListItem
          title={settingsStrings.privacyPolicy}
          hasChevron
          onPress={() => router.navigate('/privacy')}
        />
      </ListSection>
      <AppText variant="caption" color="textSecondary" isCentered style={styles.version}>
        {settingsStrings.formatVersion(Constants.expoConfig?.version ?? '')}
      </AppText>
    </SettingsLayout>
  );
}

const styles = StyleSheet.create({
  privacySummary: { marginTop: spacing.sm },
  version: { marginTop: spacing.lg },
});
