import { type SQL, sql } from 'drizzle-orm';

import { RECORD_TABLES, type RecordTable } from './records';
import { syncQueue } from './schema/sync';

/** Returns the condition that selects the rows of `tableName` whose last write iCloud lacks. */
export function matchUnsynced(tableName: RecordTable): SQL {
  return sql`exists (
    select 1 from ${syncQueue}
    where ${syncQueue.tableName} = ${tableName}
      and ${syncQueue.recordId} = ${RECORD_TABLES[tableName].id})`;
}
