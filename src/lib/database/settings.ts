import { describeUpdate } from './changes';
import { type Settings, settings } from './schema/local';
import type { ReadContext, Transaction } from './types';

export async function readSettings({ db }: ReadContext): Promise<Settings> {
  const [row] = await db.select().from(settings);
  return row;
}

export async function updateSettings(
  transaction: Transaction,
  fields: Partial<Settings>,
): Promise<void> {
  await transaction.db.update(settings).set(fields);
  transaction.reportChange(describeUpdate('settings', fields));
}
