import path from 'node:path';

import { typefaces, typography } from '@/shared/theme/tokens';

import appConfig from '../app.config';

/** The ascent plus the descent, in em. */
const LORA_LINE_HEIGHT = 1.28;

const [, { fonts: fontPaths }] = appConfig.plugins.find(([name]) => name === 'expo-font');

// React Native takes only the family from `fontFamily`, even if it is the name of one face.
test.each([
  ['title', 'Lora_600SemiBold.ttf'],
  ['story', 'Lora_400Regular_Italic.ttf'],
])('the weight and style of the %s typeface select %s', (typeface, expectedFileName) => {
  const { fontWeight, fontStyle } = typefaces[typeface];

  const fileNames = fontPaths
    .map((fontPath) => path.basename(fontPath))
    .filter((name) => name.includes(fontWeight))
    .filter((name) => name.includes('Italic') === (fontStyle === 'italic'));

  expect(fileNames).toEqual([expectedFileName]);
});

// iOS cuts off the top of a first line that is lower than its font, such as the ring of Å.
test.each(Object.entries(typography))('the %s line height fits Lora', (_, style) => {
  expect(style.lineHeight / style.fontSize).toBeGreaterThanOrEqual(LORA_LINE_HEIGHT);
});
