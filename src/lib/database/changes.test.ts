import { isAffectedByChanges } from './changes';

const dependency = { table: 'drawings', id: 'a', fields: ['position', 'deleted'] };

test.each([
  ['one of its fields', { table: 'drawings', id: 'a', fields: ['title', 'deleted'] }],
  ['every field of its row', { table: 'drawings', id: 'a' }],
  ['any row of its table', { table: 'drawings' }],
])('a dependency is affected by a change to %s', (_description, change) => {
  expect(isAffectedByChanges([dependency], [change])).toBe(true);
});

test.each([
  ['another field', { table: 'drawings', id: 'a', fields: ['favorite'] }],
  ['another row', { table: 'drawings', id: 'b' }],
  ['another table', { table: 'artists' }],
])('a dependency is not affected by a change to %s', (_description, change) => {
  expect(isAffectedByChanges([dependency], [change])).toBe(false);
});
