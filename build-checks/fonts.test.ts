import path from 'node:path';

import { typefaces } from '@/shared/theme/tokens';

import appConfig from '../app.config';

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
