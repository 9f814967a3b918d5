import { getDrawings } from '@/features/drawings';
import type { Drawing } from '@/lib/database/schema/records';
import type { Database } from '@/lib/database/types';

interface Batch {
  ids: string[];
  drawings: Promise<Drawing[]>;
}

/** Returns a function whose calls share one query for as long as that query waits in the queue. */
export function createDrawingLoader(database: Database): (id: string) => Promise<Drawing> {
  let openBatch: Batch | null = null;

  function createBatch(): Batch {
    const ids: string[] = [];
    const drawings = database.read((context) => {
      openBatch = null;
      return getDrawings(context, ids);
    });
    return { ids, drawings };
  }

  return async function loadDrawing(id) {
    openBatch ??= createBatch();
    const { ids, drawings } = openBatch;
    const index = ids.length;
    ids.push(id);
    return (await drawings)[index];
  };
}
