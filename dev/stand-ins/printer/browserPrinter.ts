import type { FileStore } from '@/lib/services/fileStore';
import type { Printer } from '@/lib/services/printer';

/** Prints on the development server, with printRoute.ts. */
export function createBrowserPrinter(files: FileStore): Printer {
  return {
    async printToPdf(job) {
      const response = await fetch('/print', {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: new Blob([JSON.stringify(job)]),
      });
      if (!response.ok) throw new Error(`/print failed: ${await response.text()}`);

      const pdfBytes = await response.bytes();
      const uri = files.getCacheUri(`Print/${crypto.randomUUID()}.pdf`);
      await files.writeBytes(uri, pdfBytes);
      return { uri, pageCount: countPages(pdfBytes) };
    },
  };
}

/** Chromium writes its page dictionaries uncompressed. */
function countPages(pdfBytes: Uint8Array): number {
  return [...new TextDecoder('latin1').decode(pdfBytes).matchAll(/\/Type \/Page\b/g)].length;
}
