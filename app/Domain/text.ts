import { countGraphemes } from 'unicode-segmenter/grapheme';

const COMBINING_DIACRITICS = /[\u0300-\u036f]/g;

/** The length that limits apply to: graphemes after trimming. */
export function measureLength(text: string): number {
  return countGraphemes(text.trim());
}

/**
 * Folds case, accents and full-width forms. The final NFC step recomposes Hangul syllables and
 * voiced kana, so that a query does not match part of a character.
 */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFKD').replace(COMBINING_DIACRITICS, '').toLowerCase().normalize('NFC');
}
