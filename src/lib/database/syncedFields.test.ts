import { getTableColumns } from 'drizzle-orm';

import { drawings } from './schema/records';
import { DRAWING_DEFAULTS, PURGED_VALUES, SYNCED_FIELDS } from './syncedFields';

test('a purge resets the title and the note', () => {
  expect(PURGED_VALUES).toMatchObject({ title: '', note: '' });
});

test('a migrated row and a record of an earlier release get the same defaults', () => {
  const columns = getTableColumns(drawings);
  const columnDefaults = SYNCED_FIELDS.drawings
    .filter((field) => columns[field].hasDefault)
    .map((field) => [field, columns[field].default]);

  expect(DRAWING_DEFAULTS).toMatchObject(Object.fromEntries(columnDefaults));
});
