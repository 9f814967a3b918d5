import {
  avatarColors,
  darkColors,
  darkPageColors,
  getMaxFontScale,
  lightColors,
  viewerColors,
} from './tokens';

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries({ lightColors, darkColors, viewerColors }))('%s', (_name, colors) => {
  test.each(['textPrimary', 'textSecondary', 'destructive'])(
    '%s has a contrast of 4.5 on every background',
    (colorName) => {
      const contrasts = [colors.background, colors.surface, colors.surfaceInset].map((background) =>
        calculateContrast(colors[colorName], background),
      );

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    },
  );

  test('every avatar color has a contrast of 3 on surface', () => {
    const lowContrastColors = Object.values(avatarColors).filter(
      (color) => calculateContrast(color, colors.surface) < 3,
    );

    expect(lowContrastColors).toEqual([]);
  });
});

test.each(['surface', 'surfaceInset'])(
  'textSecondary has a contrast of 4.5 on the dark page’s %s',
  (name) => {
    expect(
      calculateContrast(darkPageColors.textSecondary, darkPageColors[name]),
    ).toBeGreaterThanOrEqual(4.5);
  },
);

test.each([
  ['body', 2],
  ['story', 2],
  ['heading', 1.6],
  ['display', 1.6],
])('limits the font scale of %s to %s', (variant, expected) => {
  expect(getMaxFontScale(variant)).toBe(expected);
});
