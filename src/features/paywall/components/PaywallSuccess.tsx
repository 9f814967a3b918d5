import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { openStorePage } from '@/features/premium';
import { SyncSettingsSection } from '@/features/sync';
import { useServices } from '@/lib/services/context';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { useAnnouncement } from '@/shared/hooks/accessibility';
import { commonStrings } from '@/shared/strings/common';
import { paywallStrings } from '@/shared/strings/premium';
import { sizes, spacing } from '@/shared/theme/tokens';
import { navigateBack } from '@/shared/utils/navigation';

import type { Showcase } from '../services/readShowcase';
import { Confetti } from './Confetti';
import { DrawingFan } from './DrawingFan';
import { PaywallMessage } from './PaywallMessage';

interface PaywallSuccessProps {
  showcase: Showcase;
  hasSyncSwitch: boolean;
  /** The App Store does not cancel a subscription when its owner buys Lifetime. */
  hasSubscriptionToCancel: boolean;
}

export function PaywallSuccess({
  showcase,
  hasSyncSwitch,
  hasSubscriptionToCancel,
}: PaywallSuccessProps): ReactElement {
  const { system } = useServices();

  useAnnouncement(paywallStrings.successHeading);
  useEffect(() => {
    system.playHaptic('success');
  }, [system]);

  return (
    <View style={styles.column}>
      <ScrollContent alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.artwork}>
          <Confetti />
          <View style={styles.tiltedDrawing}>
            <DrawingFan drawings={showcase.drawings.slice(0, 1)} />
          </View>
        </View>
        <AppText role="heading" variant="display" isCentered style={styles.heading}>
          {paywallStrings.successHeading}
        </AppText>
        <AppText variant="body" color="textSecondary" isCentered>
          {paywallStrings.formatSuccessMessage(showcase.artistName)}
        </AppText>
        {hasSyncSwitch && <SyncSettingsSection />}
      </ScrollContent>
      <View style={styles.footer}>
        {hasSubscriptionToCancel && (
          <>
            <PaywallMessage text={paywallStrings.cancelSubscription} />
            <Button
              label={paywallStrings.manageSubscription}
              onPress={() => openStorePage(system, 'subscriptions')}
            />
          </>
        )}
        <Button
          label={commonStrings.continue}
          variant={hasSubscriptionToCancel ? 'outlined' : 'filled'}
          onPress={navigateBack}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    maxHeight: 900,
    margin: 'auto',
  },
  content: {
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
  artwork: {
    flexGrow: 1,
    minHeight: 170,
    maxHeight: 460,
    justifyContent: 'center',
    alignItems: 'center',
  },
  tiltedDrawing: {
    position: 'absolute',
    width: '72%',
    height: '72%',
    transform: [{ rotate: '-3deg' }],
  },
  heading: { marginTop: spacing.md },
  footer: { gap: 10, paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.md },
});
