import { keyBy } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';

import { type Dependency, isAffectedByChanges } from '@/lib/database/changes';
import { updateRecords } from '@/lib/database/records';
import type { Drawing } from '@/lib/database/schema/records';
import { SYNCED_FIELDS } from '@/lib/database/syncedFields';
import type { Transaction } from '@/lib/database/types';
import type { Services } from '@/lib/services/types';
import { presentErrorWithRetry } from '@/shared/feedback/presentError';
import { dismissToast, showToast, toastStore } from '@/shared/feedback/toast';
import { commonStrings } from '@/shared/strings/common';

import { getDrawings } from './drawingQueries';

/** A render or a page turn also commits, but writes none of these fields. */
const EDITED_FIELDS: Dependency[] = [
  { table: 'artists', fields: SYNCED_FIELDS.artists },
  { table: 'drawings', fields: SYNCED_FIELDS.drawings },
];

/** The values of one drawing's changed fields. */
export interface DrawingChange {
  id: string;
  before: Partial<Drawing>;
  after: Partial<Drawing>;
}

/** Returns the change that writing `fields` makes to `drawing`. */
export function describeChange(drawing: Drawing, fields: Partial<Drawing>): DrawingChange {
  const fieldNames = Object.keys(fields) as (keyof Drawing)[];
  return { id: drawing.id, before: pick(drawing, fieldNames), after: fields };
}

/** Like `updateRecords`, and returns the changes for `revertChanges`. Checks no access rule. */
export async function updateDrawings(
  transaction: Transaction,
  drawings: Drawing[],
  getFields: (drawing: Drawing, index: number) => Partial<Drawing>,
): Promise<DrawingChange[]> {
  await updateRecords(transaction, 'drawings', drawings, getFields);
  return drawings.map((drawing, index) => describeChange(drawing, getFields(drawing, index)));
}

/**
 * Writes `before` to each drawing that still has the values of `after`, so an edit that sync has
 * delivered meanwhile stays. `changes` must all have the same fields. Checks no access rule.
 */
export async function revertChanges(
  transaction: Transaction,
  changes: DrawingChange[],
): Promise<void> {
  const changesById = keyBy(changes, ({ id }) => id);
  const revertedDrawings = (await getDrawings(transaction, Object.keys(changesById))).filter(
    (drawing) => drawing.purgedAt === null && hasValues(drawing, changesById[drawing.id].after),
  );
  await updateRecords(
    transaction,
    'drawings',
    revertedDrawings,
    ({ id }) => changesById[id].before,
  );
}

function hasValues(drawing: Drawing, fields: Partial<Drawing>): boolean {
  return isEqual(describeChange(drawing, fields).before, fields);
}

/** Shows `message` with an Undo button that calls `revert`. The next local edit dismisses it. */
export function offerUndo(
  { database }: Services,
  message: string,
  revert: () => Promise<void>,
): void {
  function runRevert(): void {
    revert().catch((error) => presentErrorWithRetry(error, runRevert));
  }

  showToast(message, { label: commonStrings.undo, onPress: runRevert });

  const unsubscribeFromDatabase = database.subscribeToChanges((changes, origin) => {
    if (origin === 'local' && isAffectedByChanges(EDITED_FIELDS, changes)) dismissToast();
  });
  const unsubscribeFromToast = toastStore.subscribe((state, previousState) => {
    if (state.toast === previousState.toast) return;
    unsubscribeFromDatabase();
    unsubscribeFromToast();
  });
}
