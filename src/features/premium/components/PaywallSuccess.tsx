import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/lib/services/context';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { commonStrings } from '@/shared/strings/common';
import { paywallStrings } from '@/shared/strings/premium';
import { sizes, spacing } from '@/shared/theme/tokens';
import { navigateBack } from '@/shared/utils/navigation';

import { openSubscriptionManagement } from '../services/links';
import { AppIcon } from './AppIcon';
import { BenefitList } from './BenefitList';
import { PaywallMessage } from './PaywallMessage';

interface PaywallSuccessProps {
  /** The App Store does not cancel a subscription when its owner buys Lifetime. */
  hasSubscriptionToCancel: boolean;
}

export function PaywallSuccess({ hasSubscriptionToCancel }: PaywallSuccessProps): ReactElement {
  const { system } = useServices();

  useAnnouncement(paywallStrings.successHeading);
  useEffect(() => {
    system.playHaptic('success');
  }, [system]);

  return (
    <>
      <ScrollContent alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <AppIcon size={104} />
        <AppText role="heading" variant="display" isCentered style={styles.heading}>
          {paywallStrings.successHeading}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {paywallStrings.successMessage}
        </AppText>
        <BenefitList />
      </ScrollContent>
      <View style={styles.footer}>
        {hasSubscriptionToCancel && (
          <>
            <PaywallMessage text={paywallStrings.cancelSubscription} />
            <Button
              label={paywallStrings.manageSubscription}
              onPress={() => openSubscriptionManagement(system)}
            />
          </>
        )}
        <Button
          label={commonStrings.continue}
          variant={hasSubscriptionToCancel ? 'outlined' : 'filled'}
          onPress={navigateBack}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
  },
  heading: { marginTop: spacing.md },
  footer: { gap: 10, paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.md },
});
