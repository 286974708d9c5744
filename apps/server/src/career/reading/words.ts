import { fold } from '@trayecto/domain/common/text';

const PARTICLES = new Set(['de', 'del', 'el', 'la', 'los', 'las']);

/**
 * Text as the vocabulary is compared with it: lower-case words with no accents,
 * punctuation or articles. `F. de Inicio` and `fInicio` both give `f inicio`.
 */
export function wordsOf(text: string): string {
  return fold(text.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'))
    .split(/[^a-z0-9]+/)
    .filter(word => word && !PARTICLES.has(word))
    .join(' ');
}

/** A list from the vocabulary. Its methods take the result of `wordsOf`. */
export class Phrases {
  readonly list: string[];
  private readonly anywhere: RegExp;

  constructor(phrases: readonly string[]) {
    this.list = phrases.map(wordsOf);
    const longestFirst = this.list.toSorted((a, b) => b.length - a.length);
    this.anywhere = new RegExp(`\\b(?:${longestFirst.join('|')})\\b`, 'g');
  }

  /** Where the first of the phrases occurs, or -1. */
  position(words: string): number {
    return words.search(this.anywhere);
  }

  isIn(words: string): boolean {
    return this.position(words) >= 0;
  }

  starts(words: string): boolean {
    return this.position(words) === 0;
  }

  is(words: string): boolean {
    return this.list.includes(words);
  }

  removeFrom(words: string): string {
    return words.replace(this.anywhere, '').replace(/ +/g, ' ').trim();
  }
}
