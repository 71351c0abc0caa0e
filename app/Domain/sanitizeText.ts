/** A surrogate pair, which is kept, or else NUL or a lone surrogate. */
const SURROGATE_PAIR_OR_INVALID_UNIT = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g;

/**
 * The form in which user text is stored: trimmed, and without NUL characters and lone surrogates,
 * which PostgreSQL cannot store and the server therefore rejects.
 */
export function sanitizeText(text: string): string {
  return text.replace(SURROGATE_PAIR_OR_INVALID_UNIT, '$1').trim();
}
