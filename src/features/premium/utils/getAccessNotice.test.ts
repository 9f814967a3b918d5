import { getAccessNotice } from './getAccessNotice';

const FREE = { isPremium: false, usedDrawingCount: 0, firstArtistId: 'mia' };

test.each([
  [24, null],
  [25, { message: '5 free pages left' }],
  [29, { message: '1 free page left' }],
  [
    30,
    { message: 'No free pages left', detail: 'Every drawing stays yours.', reason: 'drawingLimit' },
  ],
])('with %d drawings on the free tier, the notice is %j', (usedDrawingCount, expectedNotice) => {
  expect(getAccessNotice({ ...FREE, usedDrawingCount }, 'mia')).toEqual(expectedNotice);
});

test('explains a read-only artist instead of counting pages', () => {
  expect(getAccessNotice({ ...FREE, usedDrawingCount: 27 }, 'leo')?.reason).toBe('readOnlyArtist');
});

test('returns no notice with Premium', () => {
  expect(getAccessNotice({ ...FREE, isPremium: true, usedDrawingCount: 30 }, 'leo')).toBeNull();
});
