import { range } from 'es-toolkit/math';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Product, ProductId } from '@/lib/services/billing';
import { useServices } from '@/lib/services/context';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Touchable } from '@/shared/components/Touchable';
import { paywallStrings, premiumStrings } from '@/shared/strings/premium';
import { createThemedStyles } from '@/shared/theme/createThemedStyles';
import { radii, spacing } from '@/shared/theme/tokens';

import { calculateYearlySaving } from '../utils/calculateYearlySaving';

interface ProductListProps {
  products: Product[];
  selectedId: ProductId;
  /** Disables the unselected products. */
  isLocked: boolean;
  onSelect: (productId: ProductId) => void;
}

export function ProductList({
  products,
  selectedId,
  isLocked,
  onSelect,
}: ProductListProps): ReactElement {
  const { system } = useServices();
  const styles = useStyles();
  const yearlySaving = calculateYearlySaving(products);

  function selectProduct(productId: ProductId): void {
    system.playHaptic('selection');
    onSelect(productId);
  }

  return (
    <View role="radiogroup" aria-label={paywallStrings.plans} style={styles.list}>
      {products.map(({ id, displayPrice }) => {
        const isSelected = id === selectedId;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            disabled={isLocked && !isSelected}
            onPress={() => selectProduct(id)}
            style={[styles.row, isSelected ? styles.selected : styles.unselected]}
          >
            <Icon icon={isSelected ? CircleCheck : Circle} />
            <View style={styles.text}>
              <View style={styles.titleRow}>
                <AppText weight="semibold">{premiumStrings.productTitles[id]}</AppText>
                {id === 'yearly' && yearlySaving !== null && (
                  <View style={styles.savingBadge}>
                    <AppText variant="caption" weight="semibold" color="textOnHighlight">
                      {paywallStrings.formatSaving(yearlySaving)}
                    </AppText>
                  </View>
                )}
              </View>
              <AppText variant="caption" color="textSecondary">
                {paywallStrings.productPeriods[id]}
              </AppText>
            </View>
            <AppText variant="body" weight="bold">
              {displayPrice}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

interface ProductListSkeletonProps {
  rowCount: number;
}

export function ProductListSkeleton({ rowCount }: ProductListSkeletonProps): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.list}>
      {range(rowCount).map((index) => (
        <View key={index} style={[styles.row, styles.skeleton]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: spacing.sm },
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  // Border and padding have the same sum in both states, so the text does not move.
  unselected: { borderWidth: 1, paddingHorizontal: 15, borderColor: colors.separator },
  selected: { borderWidth: 2, paddingHorizontal: 14, borderColor: colors.textPrimary },
  skeleton: { backgroundColor: colors.surfaceInset },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  savingBadge: {
    paddingHorizontal: spacing.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.highlight,
  },
}));
