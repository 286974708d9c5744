import { fold } from '../common/text';

const LONGEST_WORD = 40;

/** A text's distinct words, with no accents, capitals or punctuation. */
export function searchWords(text: string): string[] {
  const words = fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];
  return [
    ...new Set(words.map(word => [...word].slice(0, LONGEST_WORD).join(''))),
  ];
}

/** Every word typed must begin some word of the text, as on the server. */
export function matchesSearch(text: string, typed: string): boolean {
  const wanted = searchWords(typed);
  const words = wanted.length > 0 ? searchWords(text) : [];
  return wanted.every(start => words.some(word => word.startsWith(start)));
}
