import { ActionControl, ControlGroup, type ControlsProps } from '@dev/control-panel/controls';
import { sql } from 'drizzle-orm';
import { deleteDatabaseAsync } from 'expo-sqlite';
import type { ReactElement } from 'react';

import type { ReadContext } from '@/lib/database/types';
import { DATABASE_NAME, SNAPSHOT_NAME } from '@/lib/device/sqliteConnection';

export function DatabaseControls({ services: { database } }: ControlsProps): ReactElement {
  /** Holds the database's queue until the page unloads, so that no query follows the fault. */
  function restartAfterFault(injectFault: (context: ReadContext) => Promise<void>): Promise<void> {
    return database.read(async (context) => {
      await injectFault(context);
      await new Promise(() => location.replace('/'));
    });
  }

  return (
    <ControlGroup title="Database">
      <ActionControl label="Save a snapshot now" onRun={database.saveSnapshot} />
      <ActionControl label="Corrupt the database" onRun={() => restartAfterFault(corruptSchema)} />
      <ActionControl
        label="Delete the database and its snapshot"
        onRun={() => restartAfterFault(deleteDatabases)}
      />
    </ControlGroup>
  );
}

async function corruptSchema({ db }: ReadContext): Promise<void> {
  await db.run(sql`PRAGMA writable_schema = ON`);
  await db.run(sql`UPDATE sqlite_schema SET sql = 'corrupt' WHERE name = 'drawings'`);
}

async function deleteDatabases(): Promise<void> {
  await deleteDatabaseAsync(DATABASE_NAME);
  await deleteDatabaseAsync(SNAPSHOT_NAME);
}
