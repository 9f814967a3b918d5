import { mapValues } from 'es-toolkit/object';

import { mergeRecords } from './mergeRecords';

/** Each field is `[value, timestamp]`. */
function createRecord(table, fields) {
  const allFields = table === 'drawings' ? { purgedAt: [null, 1], ...fields } : fields;
  return {
    table,
    id: 'id',
    fields: mapValues(allFields, ([value]) => value),
    fieldUpdatedAt: mapValues(allFields, ([, timestamp]) => timestamp),
  };
}

test('takes each field from the side with the later timestamp', () => {
  const first = createRecord('drawings', { title: ['Cat', 5], note: ['old', 1] });
  const second = createRecord('drawings', { title: ['old', 1], note: ['Purple', 3] });

  expect(mergeRecords(first, second)).toEqual(
    createRecord('drawings', { title: ['Cat', 5], note: ['Purple', 3] }),
  );
});

test('settles equal timestamps the same way in both argument orders', () => {
  const first = createRecord('drawings', { title: ['Cat', 5] });
  const second = createRecord('drawings', { title: ['Dog', 5] });

  expect(mergeRecords(first, second).fields.title).toBe('Dog');
  expect(mergeRecords(second, first).fields.title).toBe('Dog');
});

test.each(['age', 'year', 'month'])('prefers precision %s to day in a tie', (precision) => {
  const drawnAt = ['2026-09-05', 5];
  const chosen = createRecord('drawings', { drawnAt, drawnPrecision: [precision, 5] });
  const upgraded = createRecord('drawings', { drawnAt, drawnPrecision: ['day', 5] });

  expect(mergeRecords(chosen, upgraded).fields.drawnPrecision).toBe(precision);
  expect(mergeRecords(upgraded, chosen).fields.drawnPrecision).toBe(precision);
});

test('takes avatarKind and avatarRef from the same side', () => {
  const photo = createRecord('artists', { avatarKind: ['photo', 5], avatarRef: ['a.jpg', 5] });
  const preset = createRecord('artists', { avatarKind: ['preset', 1], avatarRef: ['cat', 9] });

  expect(mergeRecords(photo, preset).fields).toEqual({ avatarKind: 'preset', avatarRef: 'cat' });
});

describe('with a purged side', () => {
  const purged = createRecord('drawings', {
    deleted: [true, 10],
    purgedAt: [90, 90],
    title: ['', 90],
  });

  test('keeps the text of an undeletion that precedes the purge', () => {
    const undeleted = createRecord('drawings', { deleted: [false, 20], title: ['Cat', 1] });

    expect(mergeRecords(purged, undeleted)).toEqual(undeleted);
  });

  test('discards a later edit from a device that missed the deletion', () => {
    const edited = createRecord('drawings', { deleted: [false, 1], title: ['Cat', 99] });

    expect(mergeRecords(edited, purged)).toEqual(purged);
  });
});
