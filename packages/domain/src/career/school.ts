import { fold } from '../common/text';

/** Stands in for the school where a source names none. */
export const UNNAMED_SCHOOL = 'Centro no indicado';

const FILLER =
  /^(ies|ceip|cepr|ceper|cpr|eoi|instituto|colegio|de|del|el|la|los|las)$/;

interface SchoolName {
  code: string | undefined;
  words: string[];
}

function parse(name: string): SchoolName {
  const words = fold(name)
    .replace(/\./g, '')
    .split(/[^a-z0-9]+/);
  const code = words.find(word => /^\d{8}$/.test(word));
  return {
    code,
    words: words.filter(word => word && word !== code && !FILLER.test(word)),
  };
}

export type SchoolMatcher = (a: string, b: string) => boolean;

/**
 * Makes a test of whether two spellings name one school, as `IES Picasso` and
 * `41011129 - I.E.S. Pablo Picasso` do. It parses each spelling only once.
 */
export function schoolMatcher(): SchoolMatcher {
  const known = new Map<string, SchoolName>();
  const parsed = (name: string): SchoolName =>
    known.get(name) ?? known.set(name, parse(name)).get(name)!;
  const isPartOf = (part: SchoolName, whole: SchoolName): boolean =>
    part.words.length > 0 &&
    part.words.every(word => whole.words.includes(word));

  return (a, b) => {
    if (a === b) return true;
    const [first, second] = [parsed(a), parsed(b)];
    if (first.code && second.code) return first.code === second.code;
    return isPartOf(first, second) || isPartOf(second, first);
  };
}
