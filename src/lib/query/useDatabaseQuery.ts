import { keepPreviousData, type QueryKey, useQuery } from '@tanstack/react-query';

import type { Dependency } from '@/lib/database/changes';
import type { ReadContext } from '@/lib/database/types';
import { useServices } from '@/lib/services/context';

interface DatabaseQueryOptions<Result> {
  queryKey: QueryKey;
  /** The query runs again after each commit that changes one of these. */
  dependencies: Dependency[];
  read: (context: ReadContext) => Promise<Result>;
  /** Returns the previous key's result while a new key loads. */
  keepsPreviousResult?: boolean;
}

/** Returns the live result of `read`, or undefined while loading. Throws to the error boundary. */
export function useDatabaseQuery<Result>({
  queryKey,
  dependencies,
  read,
  keepsPreviousResult = false,
}: DatabaseQueryOptions<Result>): Result | undefined {
  const { database } = useServices();
  const { data } = useQuery({
    queryKey,
    queryFn: () => database.read(read),
    meta: { dependencies },
    placeholderData: keepsPreviousResult ? keepPreviousData : undefined,
    throwOnError: true,
  });
  return data;
}
