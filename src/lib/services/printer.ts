/** Lengths are in points. */
export interface PrintJob {
  /** Can refer to images only by data URI, and to system fonts only. */
  html: string;
  pageWidth: number;
  pageHeight: number;
  margin: number;
}

interface PrintedPdf {
  /** A new file in the cache directory. */
  uri: string;
  pageCount: number;
}

export interface Printer {
  /** Never settles if the system terminates the web process that renders `job`. */
  printToPdf(job: PrintJob): Promise<PrintedPdf>;
}
