import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Product } from '@/lib/services/billing';
import { useServices } from '@/lib/services/context';

/** Requests the products at each mount, because prices change with the storefront. */
export function useProducts(): UseQueryResult<Product[]> {
  const { billing } = useServices();
  return useQuery({ queryKey: ['products'], queryFn: () => billing.getProducts(), gcTime: 0 });
}
