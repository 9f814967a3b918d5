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

      const uri = files.getCacheUri(`Print/${crypto.randomUUID()}.pdf`);
      await files.writeBytes(uri, await response.bytes());
      return uri;
    },
  };
}
