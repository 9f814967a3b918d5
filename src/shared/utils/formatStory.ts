import { sketchbookStrings } from '@/shared/strings/sketchbook';

/** Returns `note` in quotation marks, unless it has its own, or null if it is blank. */
export function formatStory(note: string): string | null {
  const story = note.trim();
  if (story === '') return null;

  const hasQuotationMarks = /["“”«»]/.test(story);
  return hasQuotationMarks ? story : sketchbookStrings.formatQuotation(story);
}

/** Like `formatStory`, as one paragraph, for a space with few lines. */
export function formatStoryParagraph(note: string): string | null {
  return formatStory(note.replace(/\s+/g, ' '));
}
