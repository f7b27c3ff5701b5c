import deburr from 'lodash/deburr';

import { parseTypedBarcode } from './barcode';
import { extractProductLink } from './productLink';

const MIN_SUGGESTION_QUERY_LENGTH = 2;
const MAX_TEXT_QUERY_LENGTH = 200;
export const MAX_SEARCH_INPUT_LENGTH = 2000;

export interface SearchInput {
  kind: 'barcode' | 'link' | 'text';
  query: string;
}

interface TextRun {
  text: string;
  isMatch: boolean;
}

/** Returns null for blank input. */
export function parseSearchInput(input: string): SearchInput | null {
  const link = extractProductLink(input);
  if (link) return { kind: 'link', query: link };

  const barcode = parseTypedBarcode(input);
  if (barcode) return { kind: 'barcode', query: barcode };

  const characters = [...input.trim().replace(/\s+/g, ' ')];
  const query = characters.slice(0, MAX_TEXT_QUERY_LENGTH).join('');
  return query ? { kind: 'text', query } : null;
}

export function canSuggest(input: SearchInput): boolean {
  return input.kind === 'text' && input.query.length >= MIN_SUGGESTION_QUERY_LENGTH;
}

/** Splits `suggestion` into runs that do and do not match the start of a word of `query`. */
export function splitMatches(suggestion: string, query: string): TextRun[] {
  const queryWords = foldText(query).split(' ');
  return suggestion.split(/( )/).flatMap((word) => {
    const matchLength = Math.max(0, ...queryWords.map((prefix) => getPrefixLength(word, prefix)));
    return [
      { text: word.slice(0, matchLength), isMatch: true },
      { text: word.slice(matchLength), isMatch: false },
    ].filter((run) => run.text !== '');
  });
}

/** Folding can change the length (ß to ss), so the prefix is measured in the original word. */
function getPrefixLength(word: string, foldedPrefix: string): number {
  for (let length = 1; length <= word.length; length += 1) {
    if (foldText(word.slice(0, length)) === foldedPrefix) return length;
  }
  return 0;
}

function foldText(text: string): string {
  return deburr(text).toLowerCase();
}
