import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { openStorePage } from '@/features/premium';
import { useServices } from '@/lib/services/context';
import { AppText } from '@/shared/components/AppText';
import { Touchable, type TouchableProps } from '@/shared/components/Touchable';
import { paywallStrings, premiumStrings } from '@/shared/strings/premium';
import { settingsStrings } from '@/shared/strings/settings';
import { maxFontScales, sizes, spacing } from '@/shared/theme/tokens';

import type { Checkout } from '../hooks/useCheckout';
import { PaywallMessage } from './PaywallMessage';

interface PaywallFooterProps {
  checkout: Checkout;
  /** Shown unless `checkout` has a message. */
  terms: string;
  /** The main button. */
  children: ReactNode;
}

export function PaywallFooter({ checkout, terms, children }: PaywallFooterProps): ReactElement {
  const { system } = useServices();

  return (
    <View style={styles.footer}>
      {checkout.message ? (
        <PaywallMessage text={checkout.message} />
      ) : (
        <AppText
          variant="caption"
          color="textSecondary"
          isCentered
          maxFontSizeMultiplier={maxFontScales.bar}
        >
          {terms}
        </AppText>
      )}
      <View style={styles.mainButton}>{children}</View>
      <View style={styles.links}>
        <FooterLink
          label={premiumStrings.restorePurchases}
          weight="semibold"
          disabled={checkout.isPurchasing || checkout.isRestoringPurchases}
          onPress={checkout.restorePurchases}
        />
        <FooterLink label={paywallStrings.terms} onPress={() => openStorePage(system, 'terms')} />
        <FooterLink label={settingsStrings.privacy} onPress={() => router.navigate('/privacy')} />
      </View>
    </View>
  );
}

interface FooterLinkProps extends TouchableProps {
  label: string;
  weight?: 'semibold';
}

function FooterLink({ label, weight, ...touchableProps }: FooterLinkProps): ReactElement {
  return (
    <Touchable style={styles.link} {...touchableProps}>
      <AppText
        variant="caption"
        weight={weight}
        color="textSecondary"
        maxFontSizeMultiplier={maxFontScales.bar}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.xs },
  mainButton: { marginTop: 10 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: 12 },
});
