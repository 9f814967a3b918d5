import generated from './migrations/migrations';
import { runTransaction } from './runTransaction';
import { assertIntegrity } from './sqliteErrors';
import type { SqliteConnection } from './types';

const MIGRATION_SCRIPTS: string[] = Object.values(generated.migrations);

/** Applies each pending migration in its own transaction. `user_version` counts those applied. */
export async function applyMigrations(connection: SqliteConnection): Promise<void> {
  const [[userVersion]] = await connection.executeStatement('PRAGMA user_version', []);
  const appliedCount = Number(userVersion);
  if (appliedCount > MIGRATION_SCRIPTS.length) {
    throw new Error(
      `user_version must be at most ${MIGRATION_SCRIPTS.length}, received ${appliedCount}`,
    );
  }

  const isUpgrade = appliedCount > 0 && appliedCount < MIGRATION_SCRIPTS.length;
  // An upgrade rewrites the whole file, which must not happen to a corrupt one.
  if (isUpgrade) await assertIntegrity(connection);

  for (let index = appliedCount; index < MIGRATION_SCRIPTS.length; index++) {
    await runTransaction(connection, async () => {
      await connection.executeScript(MIGRATION_SCRIPTS[index]);
      await connection.executeScript(`PRAGMA user_version = ${index + 1}`);
    });
  }

  if (isUpgrade) {
    // Free pages can hold text that was deleted without `secure_delete`. A full disk fails this
    // step, which must not keep the database from opening.
    await connection
      .executeScript('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)')
      .catch((error) => console.warn('VACUUM failed', error));
  }
}
