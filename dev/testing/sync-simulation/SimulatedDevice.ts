import { setTestPremium } from '@dev/stand-ins/billing/nodeBilling';
import {
  createDatabaseFiles,
  openNodeSqliteConnection,
} from '@dev/stand-ins/database/nodeSqliteConnection';
import type { FakeZone } from '@dev/stand-ins/sync-store/FakeZone';
import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { createTextImageServices } from '@dev/testing/textImageServices';
import { once } from 'es-toolkit/function';

import { enableSync } from '@/features/sync';
import { applyMigrations } from '@/lib/database/applyMigrations';
import { createDatabase } from '@/lib/database/createDatabase';
import type { SqliteConnection } from '@/lib/database/types';

import { ContentTracker } from './ContentTracker';

export interface SimulatedDevice extends TestServices {
  contentTracker: ContentTracker;
  /** The app crashes when this reaches 0: no later statement runs until `restart`. */
  statementsUntilCrash: number;
  restart(): void;
  close(): void;
}

/** Each device opens a copy of this, which is much faster than applying the migrations. */
const getMigratedDatabase = once(async () => {
  const files = createDatabaseFiles();
  const connection = await openNodeSqliteConnection(files);
  await applyMigrations(connection);
  connection.close();
  return files.database;
});

/** Creates a Premium device with sync on. A deterministic `createId` makes a seed reproducible. */
export async function createSimulatedDevice(
  zone: FakeZone,
  createId: () => string,
): Promise<SimulatedDevice> {
  const services = { ...createTestServices(), createId };
  const database = await getMigratedDatabase();
  const connection = await openNodeSqliteConnection({ ...createDatabaseFiles(), database });
  const crashingConnection: SqliteConnection = {
    ...connection,
    executeStatement(statement, parameters) {
      if (device.statementsUntilCrash-- <= 0) throw new Error('simulated crash');
      return connection.executeStatement(statement, parameters);
    },
  };

  const device: SimulatedDevice = {
    ...services,
    ...createTextImageServices(services),
    contentTracker: new ContentTracker(),
    statementsUntilCrash: Infinity,
    restart() {
      device.statementsUntilCrash = Infinity;
      device.database = createDatabase(async () => crashingConnection, services.getCurrentTime);
    },
    close: connection.close,
  };

  device.restart();
  device.syncStore.zones.primary = zone;
  await setTestPremium(device, true);
  await enableSync(device);
  return device;
}
