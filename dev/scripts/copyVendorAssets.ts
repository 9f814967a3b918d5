import { cpSync } from 'node:fs';
import path from 'node:path';

/** Files that the preview page loads by URL, keyed by their name in dev/public/vendor. */
const VENDOR_ASSETS = {
  'opencv.js': '@techstark/opencv-js',
  'inter.woff2': '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2',
  'Lora-SemiBold.ttf': '@expo-google-fonts/lora/600SemiBold/Lora_600SemiBold.ttf',
  'Lora-Italic.ttf': '@expo-google-fonts/lora/400Regular_Italic/Lora_400Regular_Italic.ttf',
};

for (const [fileName, moduleName] of Object.entries(VENDOR_ASSETS)) {
  cpSync(require.resolve(moduleName), path.join(__dirname, '../public/vendor', fileName));
}
