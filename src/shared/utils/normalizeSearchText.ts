import { deburr } from 'es-toolkit/string';

/** Removes the differences that search ignores: case, accents and the style of quotation marks. */
export function normalizeSearchText(text: string): string {
  return deburr(text.normalize('NFD')).toLowerCase().replace(/[‘’]/g, "'").replace(/[“”]/g, '"');
}
