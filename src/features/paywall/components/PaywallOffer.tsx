import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FREE_DRAWING_LIMIT, type PaywallReason } from '@/features/premium';
import type { ProductId } from '@/lib/services/billing';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { ToastSlot } from '@/shared/feedback/ToastSlot';
import { useHasLargeText } from '@/shared/hooks/accessibility';
import { useHasTwoColumns } from '@/shared/hooks/windowSize';
import { commonStrings } from '@/shared/strings/common';
import { paywallStrings } from '@/shared/strings/premium';
import { sizes, spacing } from '@/shared/theme/tokens';

import { useCheckout } from '../hooks/useCheckout';
import { useProducts } from '../hooks/usePaywallQueries';
import type { Showcase } from '../services/readShowcase';
import { BenefitList } from './BenefitList';
import { PaywallFooter } from './PaywallFooter';
import { PaywallHeader } from './PaywallHeader';
import { ProductList, ProductListSkeleton } from './ProductList';
import { StoreUnreachableCard } from './StoreUnreachableCard';

interface PaywallOfferProps {
  showcase: Showcase;
  artistCount: number;
  reason: PaywallReason | undefined;
  /** Offers Lifetime only. */
  isUpgrade: boolean;
}

export function PaywallOffer({
  showcase,
  artistCount,
  reason,
  isUpgrade,
}: PaywallOfferProps): ReactElement {
  const checkout = useCheckout();
  const hasTwoColumns = useHasTwoColumns();
  // With large text, a fixed footer would hide the benefits and the plans behind it.
  const isFooterFixed = !useHasLargeText();
  const { data: allProducts = [], isFetching: isLoading, refetch } = useProducts();
  const [selectedId, setSelectedId] = useState<ProductId>();

  const products = allProducts.filter(({ id }) => !isUpgrade || id === 'lifetime');
  const product = products.find(({ id }) => id === selectedId) ?? products.at(0);
  const introduction = isUpgrade
    ? paywallStrings.upgradeIntroduction
    : reason && getIntroduction(reason, artistCount);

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
    if (checkout.isPurchasing || checkout.isRestoringPurchases) {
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
    <PaywallFooter checkout={checkout} terms={getTerms(product?.id, isUpgrade)}>
      {renderMainButton()}
    </PaywallFooter>
  );

  return (
    <View style={[styles.container, hasTwoColumns && styles.row]}>
      <PaywallHeader drawings={showcase.drawings} />
      <View style={[styles.offer, hasTwoColumns && styles.offerColumn]}>
        <ScrollContent
          alwaysBounceVertical={false}
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="title">
            {paywallStrings.formatHeading(showcase.artistName)}
          </AppText>
          {introduction !== undefined && <AppText color="textSecondary">{introduction}</AppText>}
          <BenefitList />
          {renderProducts()}
          {!isFooterFixed && footer}
        </ScrollContent>
        <ToastSlot />
        {isFooterFixed && <View style={styles.fixedFooter}>{footer}</View>}
      </View>
    </View>
  );
}

function getIntroduction(reason: PaywallReason, artistCount: number): string {
  if (reason !== 'drawingLimit') return paywallStrings.introductions[reason];
  return artistCount > 1
    ? paywallStrings.formatSharedLimitIntroduction(FREE_DRAWING_LIMIT)
    : paywallStrings.formatLimitIntroduction(FREE_DRAWING_LIMIT);
}

function getTerms(productId: ProductId | undefined, isUpgrade: boolean): string {
  if (isUpgrade) return paywallStrings.upgradeTerms;
  return productId === 'lifetime' ? paywallStrings.lifetimeTerms : paywallStrings.renewalTerms;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  row: { flexDirection: 'row' },
  offer: { flexShrink: 1 },
  offerColumn: { width: '45%', justifyContent: 'center' },
  scrollView: { flexGrow: 0 },
  // On iOS, content that can grow stretches the scroll view and leaves the header no spare height.
  content: { flexGrow: 0, gap: 2, paddingTop: 14, paddingBottom: spacing.sm },
  fixedFooter: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: sizes.screenMargin,
  },
});
