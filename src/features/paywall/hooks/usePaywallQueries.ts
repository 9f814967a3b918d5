import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDatabaseQuery } from '@/lib/query/useDatabaseQuery';
import type { Product } from '@/lib/services/billing';
import { useServices } from '@/lib/services/context';

import { paywallQueryKeys } from '../queryKeys';
import { readShowcase, type Showcase } from '../services/readShowcase';

/** Requests the products at each mount, because prices change with the storefront. */
export function useProducts(): UseQueryResult<Product[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: paywallQueryKeys.products,
    queryFn: () => billing.getProducts(),
    gcTime: 0,
  });
}

export function useShowcase(): Showcase | undefined {
  return useDatabaseQuery({
    queryKey: paywallQueryKeys.showcase,
    dependencies: [
      { table: 'artists' },
      { table: 'drawings' },
      { table: 'settings', fields: ['activeArtistId'] },
    ],
    read: readShowcase,
  });
}
