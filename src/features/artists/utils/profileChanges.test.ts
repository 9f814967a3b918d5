import { getProfileChanges } from './profileChanges';

const PROFILE = {
  name: 'Mia',
  birthday: '2020-01-10',
  avatarKind: 'preset',
  avatarRef: 'cat',
} as const;

describe('getProfileChanges', () => {
  test('returns only the edited field', () => {
    expect(getProfileChanges(PROFILE, { ...PROFILE, birthday: null })).toStrictEqual({
      birthday: null,
    });
  });

  test('ignores whitespace around the name', () => {
    expect(getProfileChanges(PROFILE, { ...PROFILE, name: 'Mia ' })).toStrictEqual({});
  });

  test('returns avatarKind with a changed avatarRef', () => {
    expect(getProfileChanges(PROFILE, { ...PROFILE, avatarRef: 'dog' })).toStrictEqual({
      avatarKind: 'preset',
      avatarRef: 'dog',
    });
  });
});
