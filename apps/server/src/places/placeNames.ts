import { fold } from '@trayecto/domain/common/text';

/** Articles and linking words in Spain's languages, which people drop or move. */
const SMALL_WORDS = new Set(
  'el la los las l els les a o os as es s sa ses de del d da do y i'.split(' ')
);

/** `I.E.S. Vélez-Málaga` gives ies, velez and malaga. */
export function wordsOf(name: string): string[] {
  return (
    fold(name)
      .replace(/(?<=\b[a-z])\.(?=[a-z]\b)|·/g, '')
      .match(/[a-z0-9]+/g) ?? []
  );
}

/** The words that tell one name from another; all of them, if none does. */
export function keyWordsOf(name: string): string[] {
  const words = wordsOf(name);
  const keyWords = words.filter(word => !SMALL_WORDS.has(word));
  return keyWords.length > 0 ? keyWords : words;
}

/** The same for `I.E.S. La Rosaleda` and `ies rosaleda`. */
export function nameKey(name: string): string {
  return keyWordsOf(name).join(' ');
}

/** A bilingual name, `Alacant/Alicante`, is also each of its halves. */
export function variantsOf(name: string): string[] {
  return name.includes('/') ? [name, ...name.split('/')] : [name];
}
