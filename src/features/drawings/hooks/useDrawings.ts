import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { findRecord } from '@/lib/database/records';
import type { Drawing } from '@/lib/database/schema/records';
import { useDatabaseQuery } from '@/lib/query/useDatabaseQuery';
import { useServices } from '@/lib/services/context';
import { presentErrorWithRetry } from '@/shared/feedback/presentError';

import { drawingQueryKeys } from '../queryKeys';
import { type DrawingEdit, editDrawings } from '../services/drawingMutations';
import { listDrawingIds, PAGE_ORDER_FIELDS } from '../services/drawingQueries';

/** Short, so that scrolling does not leave thousands of rows for each commit to check. */
const RECORD_GC_TIME_MS = 10_000;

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
  return useDatabaseQuery({
    queryKey: drawingQueryKeys.record(id),
    dependencies: [{ table: 'drawings', id }],
    read: (context) => findRecord(context, 'drawings', id),
    gcTime: RECORD_GC_TIME_MS,
  });
}

export function useEditDrawing(id: string): UseMutationResult<void, Error, DrawingEdit> {
  const services = useServices();
  const mutation: UseMutationResult<void, Error, DrawingEdit> = useMutation({
    mutationFn: (edit) => editDrawings(services, [id], edit),
    onError: (error, edit) => presentErrorWithRetry(error, () => mutation.mutate(edit)),
  });
  return mutation;
}
