import { deburr } from 'es-toolkit/string';

/** Accents and vowel signs. U+3099 and U+309A change a kana's consonant, so they stay. */
const MARKS = /(?![\u3099\u309a])\p{M}/gu;
/** Punctuation, invisible formatting, and the Arabic and Japanese lengthening strokes. */
const IGNORED_CHARACTERS = /[\p{P}\p{Cf}\u0640\u30fc]/gu;
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = -0x60;

/**
 * Removes the differences that search ignores: case, width, marks, punctuation and kana type.
 * A change to the result requires a new `SEARCH_TEXT_VERSION`.
 */
export function normalizeSearchText(text: string): string {
  return deburr(text.normalize('NFKD').toLowerCase())
    .replace(MARKS, '')
    .replace(IGNORED_CHARACTERS, '')
    .replace(KATAKANA, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .replaceAll('ς', 'σ')
    .normalize('NFC');
}
