import {
  assertCanAddArtist,
  assertCanAddDrawing,
  assertCanEditArtist,
  assertPremium,
} from './accessAssertions';

const FREE = { isPremium: false, usedDrawingCount: 0, firstArtistId: 'mia' };
const PREMIUM = { isPremium: true, usedDrawingCount: 30, firstArtistId: 'mia' };

describe('the free tier', () => {
  test('allows the 30th drawing', () => {
    expect(() => assertCanAddDrawing({ ...FREE, usedDrawingCount: 29 }, 'mia')).not.toThrow();
  });

  test('rejects the 31st drawing', () => {
    expect(() => assertCanAddDrawing({ ...FREE, usedDrawingCount: 30 }, 'mia')).toThrow(
      'drawingLimit',
    );
  });

  test('allows the first artist', () => {
    expect(() => assertCanAddArtist({ ...FREE, firstArtistId: null })).not.toThrow();
  });

  test('rejects a second artist', () => {
    expect(() => assertCanAddArtist(FREE)).toThrow('additionalArtist');
  });

  test('allows edits to the first artist at the drawing limit', () => {
    expect(() => assertCanEditArtist({ ...FREE, usedDrawingCount: 30 }, 'mia')).not.toThrow();
  });

  test('rejects edits to another artist', () => {
    expect(() => assertCanEditArtist(FREE, 'leo')).toThrow('readOnlyArtist');
  });

  test('rejects a drawing for another artist below the drawing limit', () => {
    expect(() => assertCanAddDrawing(FREE, 'leo')).toThrow('readOnlyArtist');
  });

  test('rejects a Premium feature with the given reason', () => {
    expect(() => assertPremium(FREE, 'pdfAlbum')).toThrow('pdfAlbum');
  });
});

describe('Premium', () => {
  test('allows a drawing for any artist past the free limit', () => {
    expect(() => assertCanAddDrawing(PREMIUM, 'leo')).not.toThrow();
  });

  test('allows a second artist', () => {
    expect(() => assertCanAddArtist(PREMIUM)).not.toThrow();
  });

  test('allows a Premium feature', () => {
    expect(() => assertPremium(PREMIUM, 'voiceNote')).not.toThrow();
  });
});
