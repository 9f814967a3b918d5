import { sketchbookStrings } from '@/shared/strings/sketchbook';

/** Returns `note` as one quoted paragraph, or null if it is blank. */
export function formatNoteExcerpt(note: string): string | null {
  const paragraph = note.replace(/\s+/g, ' ').trim();
  if (paragraph === '') return null;

  const hasQuotationMarks = /["“”«»]/.test(paragraph);
  return hasQuotationMarks ? paragraph : sketchbookStrings.formatQuotation(paragraph);
}
