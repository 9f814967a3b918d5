import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { embedFonts, type Printer } from '@/lib/services/printer';

import { convertWriteError } from './convertWriteError';

export function createPrinter(): Printer {
  return {
    async printToPdf({ html, pageWidth, pageHeight }) {
      try {
        const { uri } = await printToFileAsync({
          // The expo-font plugin copies the font files to the root of the app bundle.
          html: await embedFonts(html, (fileName) => new File(Paths.bundle, fileName).base64()),
          width: pageWidth,
          height: pageHeight,
        });
        return uri;
      } catch (error) {
        throw convertWriteError(error);
      }
    },
  };
}
