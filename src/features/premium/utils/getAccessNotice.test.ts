import { getAccessNotice } from './getAccessNotice';

function getNotice(accessFields, statusFields = {}, artistId = 'mia') {
  const access = { isPremium: false, usedDrawingCount: 30, artistCount: 1, firstArtistId: 'mia' };
  const status = { hasEnded: false, productId: null, renewal: null };
  return getAccessNotice({ ...access, ...accessFields }, { ...status, ...statusFields }, artistId);
}

test.each([
  [24, null],
  [25, { message: '5 free pages left' }],
  [29, { message: '1 free page left' }],
  [
    30,
    { message: 'No free pages left', detail: 'Every drawing stays yours.', reason: 'drawingLimit' },
  ],
])('with %d drawings on the free tier, the notice is %j', (usedDrawingCount, expectedNotice) => {
  expect(getNotice({ usedDrawingCount })).toEqual(expectedNotice);
});

test('says that the other artists’ drawings count', () => {
  expect(getNotice({ artistCount: 2 })?.message).toBe('No free pages left, across all sketchbooks');
});

test('explains a read-only artist instead of counting pages', () => {
  expect(getNotice({ usedDrawingCount: 27 }, {}, 'leo')?.reason).toBe('readOnlyArtist');
});

test('says that Premium ended', () => {
  expect(getNotice({}, { hasEnded: true })?.detail).toBe('Premium ended. Nothing is lost.');
});

test('warns of a failed payment while Premium is still active', () => {
  expect(getNotice({ isPremium: true }, { productId: 'yearly', renewal: 'paymentFailed' })).toEqual(
    {
      message: 'Your Premium payment failed',
    },
  );
});

test('returns no notice with Premium', () => {
  expect(getNotice({ isPremium: true }, {}, 'leo')).toBeNull();
});
