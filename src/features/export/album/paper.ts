/** In points. */
export const PAPER_SIZES = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

export type PaperFormat = keyof typeof PAPER_SIZES;

/** In points. 17 mm clears a printer's unprintable edge and a ring binder's holes. */
export const PAGE_MARGIN = 48;

const LETTER_REGION_CODES = [
  'BZ',
  'CA',
  'CL',
  'CO',
  'CR',
  'GT',
  'MX',
  'NI',
  'PA',
  'PH',
  'PR',
  'SV',
  'US',
  'VE',
];

export function getDefaultPaperFormat(regionCode: string | null): PaperFormat {
  return regionCode !== null && LETTER_REGION_CODES.includes(regionCode) ? 'letter' : 'a4';
}
