import { getDrawing } from '@/features/drawings';
import { type RecordFields, updateRecord } from '@/lib/database/records';
import type { Services } from '@/lib/services/types';
import { progressStore } from '@/shared/feedback/progress';

import type { TestServices } from './createTestServices';

export function getSharedFileNames({ shareSheet }: TestServices): string[] {
  return shareSheet.sharedFiles.map((file) => file.name);
}

/** Writes `fields` without any access check. */
export function setDrawingFields(
  { database }: Services,
  id: string,
  fields: Partial<RecordFields<'drawings'>>,
): Promise<void> {
  return database.write(async (transaction) =>
    updateRecord(transaction, 'drawings', await getDrawing(transaction, id), fields),
  );
}

/** Presses the progress sheet's Cancel button when the next task reports `completedCount`. */
export function cancelTaskAt(completedCount: number): void {
  const unsubscribe = progressStore.subscribe(({ tasks: [task] }) => {
    if (task?.completedCount !== completedCount) return;
    unsubscribe();
    task.abortController.abort();
  });
}
