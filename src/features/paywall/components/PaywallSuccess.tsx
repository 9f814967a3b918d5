import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { openStorePage } from '@/features/premium';
import { SyncSettingsSection } from '@/features/sync';
import { useServices } from '@/lib/services/context';
import { Button } from '@/shared/components/Button';
import { PictureLayout } from '@/shared/components/PictureLayout';
import { StatusMessage } from '@/shared/components/StatusMessage';
import { useAnnouncement } from '@/shared/hooks/accessibility';
import { commonStrings } from '@/shared/strings/common';
import { paywallStrings } from '@/shared/strings/premium';
import { spacing } from '@/shared/theme/tokens';
import type { Size } from '@/shared/types/geometry';
import { navigateBack } from '@/shared/utils/navigation';

import type { Showcase } from '../services/readShowcase';
import { Confetti } from './Confetti';
import { DrawingFan } from './DrawingFan';
import { PaywallMessage } from './PaywallMessage';

/** The drawing's share of the picture's width and height. The confetti surrounds it. */
const DRAWING_FRACTION = 0.72;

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

  function renderPicture({ width, height }: Size): ReactElement {
    const bounds = { width: DRAWING_FRACTION * width, height: DRAWING_FRACTION * height };
    return (
      <>
        <Confetti />
        <View style={styles.tiltedDrawing}>
          <DrawingFan drawings={showcase.drawings.slice(0, 1)} bounds={bounds} />
        </View>
      </>
    );
  }

  return (
    <PictureLayout renderPicture={renderPicture}>
      <StatusMessage
        size="large"
        title={paywallStrings.successHeading}
        message={paywallStrings.formatSuccessMessage(showcase.artistName)}
      >
        {hasSyncSwitch && (
          <View style={styles.syncSection}>
            <SyncSettingsSection />
          </View>
        )}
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
      </StatusMessage>
    </PictureLayout>
  );
}

const styles = StyleSheet.create({
  tiltedDrawing: { transform: [{ rotate: '-3deg' }] },
  syncSection: { marginTop: -spacing.lg, marginBottom: spacing.md },
});
