import { artists, drawings } from '@/lib/database/schema/records';
import { DatabaseCorruptError } from '@/lib/database/sqliteErrors';
import type { ReadContext } from '@/lib/database/types';
import { listDocumentPaths } from '@/lib/files/documentFiles';
import type { Services } from '@/lib/services/types';

export interface DatabaseFault {
  kind: 'corrupt' | 'missing';
  originalCount: number;
  thumbPaths: string[];
}

/** Returns null for an intact database and for a new installation. */
export async function findDatabaseFault({
  database,
  files,
}: Services): Promise<DatabaseFault | null> {
  let kind: DatabaseFault['kind'] = 'missing';
  try {
    if (await database.read(hasRecords)) return null;
  } catch (error) {
    // A lock, a full disk or a newer schema is no reason to replace the database.
    if (!(error instanceof DatabaseCorruptError)) throw error;
    kind = 'corrupt';
  }

  // SQLite creates a missing file, so only the originals show that there was a database before.
  const originalCount = (await listDocumentPaths(files, 'originals')).length;
  if (kind === 'missing' && originalCount === 0) return null;
  return { kind, originalCount, thumbPaths: await listDocumentPaths(files, 'thumbnails') };
}

async function hasRecords({ db }: ReadContext): Promise<boolean> {
  return (await db.$count(artists)) > 0 || (await db.$count(drawings)) > 0;
}
