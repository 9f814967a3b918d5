import { artists, drawings, voiceNotes } from '@/lib/database/schema/records';
import type { Services } from '@/lib/services/types';

import { loadSampleSketchbook } from './samples/loadSampleSketchbook';
import type { SampleSketchbook, SampleSketchbookOptions } from './samples/types';
import { setPreviewPremium } from './stand-ins/billing/browserBilling';

/** The setup steps that browser tests and benchmarks call through `window.preview`. */
interface PreviewAutomation {
  loadSampleSketchbook(options: SampleSketchbookOptions): Promise<SampleSketchbook>;
  setPremium(isPremium: boolean): Promise<void>;
  readRecords(): Promise<unknown[]>;
}

declare global {
  interface Window {
    preview: PreviewAutomation;
  }
}

export function exposeAutomation(services: Services): void {
  window.preview = {
    loadSampleSketchbook: (options) => loadSampleSketchbook(services, options),
    setPremium: (isPremium) => setPreviewPremium(services, isPremium),
    readRecords: () =>
      services.database.read(({ db }) =>
        Promise.all([artists, drawings, voiceNotes].map((table) => db.select().from(table))),
      ),
  };
}
