import { type Settings, settings } from './schema/local';
import type { ReadContext, Transaction } from './types';

export async function readSettings({ sql }: ReadContext): Promise<Settings> {
  const [row] = await sql.select().from(settings);
  return row;
}

export async function updateSettings(
  transaction: Transaction,
  fields: Partial<Settings>,
): Promise<void> {
  await transaction.sql.update(settings).set(fields);
  transaction.reportChange({ table: 'settings', fields: Object.keys(fields) });
}
