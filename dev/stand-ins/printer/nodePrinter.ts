import { randomUUID } from 'node:crypto';

import type { FileStore } from '@/lib/services/fileStore';
import type { Printer, PrintJob } from '@/lib/services/printer';

interface NodePrinter extends Printer {
  jobs: PrintJob[];
}

/** Does no layout: the output file contains the HTML, and each section counts as one page. */
export function createNodePrinter(files: FileStore): NodePrinter {
  const jobs: PrintJob[] = [];
  return {
    jobs,
    async printToPdf(job) {
      jobs.push(job);
      const uri = files.getCacheUri(`Print/${randomUUID()}.pdf`);
      await files.writeBytes(uri, Buffer.from(job.html));
      return { uri, pageCount: [...job.html.matchAll(/<section/g)].length };
    },
  };
}
