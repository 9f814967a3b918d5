import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import DataLoader from 'dataloader';
import { memoize } from 'es-toolkit/function';

import type { Drawing } from '@/lib/database/schema/records';
import type { Database } from '@/lib/database/types';
import { useDatabaseQuery } from '@/lib/query/useDatabaseQuery';
import { useServices } from '@/lib/services/context';
import { presentErrorWithRetry } from '@/shared/feedback/presentError';

import { drawingQueryKeys } from '../queryKeys';
import { type DrawingEdit, editDrawings } from '../services/drawingMutations';
import { findDrawings, listDrawingIds, PAGE_ORDER_FIELDS } from '../services/drawingQueries';

/** Short, so that scrolling does not leave thousands of rows for each commit to check. */
const RECORD_GC_TIME_MS = 10_000;

/** Items that mount together share one read. docs/performance.md has the measurement. */
const getDrawingLoader = memoize(
  (database: Database) =>
    new DataLoader<string, Drawing | null>(
      (ids) => database.read((context) => findDrawings(context, ids)),
      { cache: false },
    ),
);

/** Lists hold only ids, and each visible item reads its own record, so an edit reloads one row. */
export function useDrawingIds(artistId: string): string[] | undefined {
  return useDatabaseQuery({
    queryKey: drawingQueryKeys.ids(artistId),
    dependencies: [{ table: 'drawings', fields: PAGE_ORDER_FIELDS }],
    read: (context) => listDrawingIds(context, artistId),
  });
}

/** Returns the drawing with `id`, deleted or not, or null if there is none. */
export function useDrawing(id: string): Drawing | null | undefined {
  const { database } = useServices();
  return useQuery({
    queryKey: drawingQueryKeys.record(id),
    queryFn: () => getDrawingLoader(database).load(id),
    meta: { dependencies: [{ table: 'drawings', id }] },
    gcTime: RECORD_GC_TIME_MS,
    throwOnError: true,
  }).data;
}

export function useEditDrawing(id: string): UseMutationResult<void, Error, DrawingEdit> {
  const services = useServices();
  const mutation: UseMutationResult<void, Error, DrawingEdit> = useMutation({
    mutationFn: (edit) => editDrawings(services, [id], edit),
    onError: (error, edit) => presentErrorWithRetry(error, () => mutation.mutate(edit)),
  });
  return mutation;
}
