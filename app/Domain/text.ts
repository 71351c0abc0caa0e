import { countGraphemes } from 'unicode-segmenter/grapheme';

/** A surrogate pair, which is kept, or else NUL or a lone surrogate. */
const SURROGATE_PAIR_OR_INVALID_UNIT = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g;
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

/**
 * The form in which user text is stored: trimmed, and without NUL characters and lone surrogates,
 * which PostgreSQL cannot store and the server therefore rejects.
 */
export function sanitizeText(text: string): string {
  return text.replace(SURROGATE_PAIR_OR_INVALID_UNIT, '$1').trim();
}
