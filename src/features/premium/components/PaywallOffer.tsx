import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProductId } from '@/lib/services/billing';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { useHasLargeText } from '@/shared/hooks/useHasLargeText';
import { commonStrings } from '@/shared/strings/common';
import { paywallStrings } from '@/shared/strings/premium';
import { sizes, spacing } from '@/shared/theme/tokens';
import { navigateBack } from '@/shared/utils/navigation';

import { FREE_DRAWING_LIMIT, type PaywallReason } from '../accessRules';
import { useCheckout } from '../hooks/useCheckout';
import { useProducts } from '../hooks/useProducts';
import { AppIcon } from './AppIcon';
import { BenefitList } from './BenefitList';
import { PaywallFooter } from './PaywallFooter';
import { ProductList, ProductListSkeleton } from './ProductList';
import { StoreUnreachableCard } from './StoreUnreachableCard';

interface PaywallOfferProps {
  reason: PaywallReason | undefined;
  /** Offers Lifetime only. */
  isUpgrade: boolean;
}

export function PaywallOffer({ reason, isUpgrade }: PaywallOfferProps): ReactElement {
  const checkout = useCheckout();
  // With large text, a fixed footer would hide the benefits and the plans behind it.
  const isFooterFixed = !useHasLargeText();
  const { data: allProducts = [], isFetching: isLoading, refetch } = useProducts();
  const [selectedId, setSelectedId] = useState<ProductId>();

  const products = allProducts.filter(({ id }) => !isUpgrade || id === 'lifetime');
  const product = products.find(({ id }) => id === selectedId) ?? products.at(0);

  function renderProducts(): ReactElement {
    if (isLoading) return <ProductListSkeleton rowCount={isUpgrade ? 1 : 3} />;
    if (!product) return <StoreUnreachableCard />;
    return (
      <ProductList
        products={products}
        selectedId={product.id}
        isLocked={checkout.isPurchasing}
        onSelect={setSelectedId}
      />
    );
  }

  function renderMainButton(): ReactElement {
    if (isLoading) return <Button label={paywallStrings.loadingPrices} isBusy />;
    if (!product) return <Button label={commonStrings.retry} onPress={() => refetch()} />;
    if (checkout.isPurchasing || checkout.isRestoring) {
      return <Button label={paywallStrings.waitingForStore} isBusy />;
    }
    return (
      <Button
        label={paywallStrings.purchaseLabels[product.id](product.displayPrice)}
        onPress={() => checkout.purchaseProduct(product.id)}
      />
    );
  }

  const footer = (
    <PaywallFooter checkout={checkout} productId={product?.id}>
      {renderMainButton()}
    </PaywallFooter>
  );

  return (
    <>
      <View style={styles.header}>
        <AppIcon size={52} />
        <IconButton icon={X} label={commonStrings.close} onPress={navigateBack} />
      </View>
      <ScrollContent alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <AppText role="heading" variant="display">
          {paywallStrings.heading}
        </AppText>
        <AppText color="textSecondary">
          {isUpgrade ? paywallStrings.upgradeIntroduction : getIntroduction(reason)}
        </AppText>
        <BenefitList />
        {renderProducts()}
        {!isFooterFixed && footer}
      </ScrollContent>
      {isFooterFixed && <View style={styles.fixedFooter}>{footer}</View>}
    </>
  );
}

function getIntroduction(reason: PaywallReason | undefined): string {
  if (reason === undefined) return paywallStrings.defaultIntroduction;
  if (reason === 'drawingLimit') return paywallStrings.formatLimitIntroduction(FREE_DRAWING_LIMIT);
  return paywallStrings.introductions[reason];
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: sizes.screenMargin,
    paddingRight: 12,
    paddingVertical: spacing.sm,
  },
  content: { gap: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  fixedFooter: { paddingHorizontal: sizes.screenMargin },
});
