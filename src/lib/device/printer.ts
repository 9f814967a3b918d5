import { printToFileAsync } from 'expo-print';

import type { Printer } from '@/lib/services/printer';

import { convertWriteError } from './convertWriteError';

export function createPrinter(): Printer {
  return {
    async printToPdf({ html, pageWidth, pageHeight, margin }) {
      try {
        const { uri, numberOfPages } = await printToFileAsync({
          html,
          width: pageWidth,
          height: pageHeight,
          margins: { top: margin, right: margin, bottom: margin, left: margin },
        });
        return { uri, pageCount: numberOfPages };
      } catch (error) {
        throw convertWriteError(error);
      }
    },
  };
}
