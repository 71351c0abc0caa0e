import { splitIntoChunks } from '@Domain/arrays';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Parts of at most `maxLength` graphemes. Empty text has none. */
export function splitText(text: string, maxLength: number): string[] {
  if (text.length <= maxLength) return text === '' ? [] : [text];
  return splitIntoChunks([...splitGraphemes(text)], maxLength)
    .map((part) => part.join('').trim())
    .filter((part) => part !== '');
}

/** One line of at most `maxLength` graphemes. A shortened name ends with an ellipsis. */
export function shortenName(text: string, maxLength: number): string {
  const name = text.replace(/\s*\n\s*/g, ' ');
  const graphemes = [...splitGraphemes(name)];
  return graphemes.length <= maxLength ? name : `${graphemes.slice(0, maxLength - 1).join('')}…`;
}
