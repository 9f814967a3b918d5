import { randomUUID } from 'node:crypto';

import { PDFDocument } from '@cantoo/pdf-lib';

import type { FileStore } from '@/lib/services/fileStore';
import type { Printer } from '@/lib/services/printer';

/** Does no layout: the output has one blank page for each section of the HTML. */
export function createNodePrinter(files: FileStore): Printer {
  return {
    async printToPdf({ html, pageWidth, pageHeight }) {
      const pdf = await PDFDocument.create();
      html.match(/<section/g)?.forEach(() => pdf.addPage([pageWidth, pageHeight]));
      const uri = files.getCacheUri(`Print/${randomUUID()}.pdf`);
      await files.writeBytes(uri, await pdf.save());
      return uri;
    },
  };
}
