import type { RecordType } from '@trayecto/domain/career/record';
import vocabulary from './vocabulary.json';
import { Phrases, wordsOf } from './words';

/**
 * `other` is a dated table that is not service, such as courses or leave.
 * `portal` is the same, but its words head side boxes too, so it gives way to a
 * table that has a school column.
 */
export type Subject = RecordType | 'other' | 'portal';

const LONGEST_TITLE = 100;
const TYPES = Object.entries(vocabulary.types).map(([type, phrases]) => ({
  type: type as RecordType,
  phrases: new Phrases(phrases),
  names: new Phrases([
    ...phrases,
    ...vocabulary.typesInSingular[type as RecordType],
  ]),
}));
const SERVICE = new Phrases(vocabulary.types.service_period);
const ANY_TYPE = new Phrases(Object.values(vocabulary.types).flat());
const WHOLE_CAREER = new Phrases(vocabulary.wholeCareer);
const OTHER_TABLES = new Phrases(vocabulary.otherTables);
const NOT_OTHER_TABLES = new Phrases(vocabulary.notOtherTables);
const PORTAL_MATTERS = new Phrases(vocabulary.portalMatters);
const FILLERS = new Phrases(vocabulary.fillers);

/** Without `Ver mis…`, a section number or a count. */
const gist = (words: string): string =>
  FILLERS.removeFrom(words.replace(/^([a-h]|[ivx]+) |\b\d+\b/g, ''));

/** What a caption or a heading says its table holds. */
export function subjectOf(label: string): Subject | undefined {
  const words = WHOLE_CAREER.removeFrom(wordsOf(label));
  if (SERVICE.isIn(words) || /\by servicios\b|\bservicios y\b/.test(words))
    return 'service_period';
  if (PORTAL_MATTERS.starts(gist(words))) return 'portal';
  if (OTHER_TABLES.starts(gist(words)) && !NOT_OTHER_TABLES.isIn(words))
    return 'other';
  const [first] = TYPES.filter(({ phrases }) => phrases.isIn(words)).sort(
    (a, b) => a.phrases.position(words) - b.phrases.position(words)
  );
  if (first) return first.type;
  return gist(words).startsWith('servicios')
    ? 'service_period'
    : typeNamed(label);
}

export const isRecordType = (
  subject: Subject | undefined
): subject is RecordType =>
  !!subject && subject !== 'other' && subject !== 'portal';

/** Whether a text leads with a kind of record, as `Mis destinos` does. */
export function namesRecords(text: string): boolean {
  const words = wordsOf(text);
  return (
    WHOLE_CAREER.isIn(words) ||
    SERVICE.isIn(words) ||
    ANY_TYPE.starts(gist(words)) ||
    gist(words) === 'servicios'
  );
}

/**
 * The subject of a loose line of text. Only a title has one: a sentence or a
 * `Puesto: Inglés` merely mentions the word.
 */
export function titleSubject(text: string): Subject | undefined {
  const isSentence = text.endsWith('.') && text.split(' ').length > 5;
  // `Trienios: 3` is a figure, not the title of a table of them.
  if (text.length > LONGEST_TITLE || isSentence || /:\s*\d{1,3}$/.test(text))
    return undefined;
  const subject = subjectOf(text);
  return !isRecordType(subject) || namesRecords(text) || typeNamed(text)
    ? subject
    : undefined;
}

/** The type that a text is nothing but the name of. */
export function typeNamed(text: string): RecordType | undefined {
  const words = gist(wordsOf(text));
  return TYPES.find(({ names }) => names.is(words))?.type;
}

/** `Servicios` alone may be the career, or all that a portal offers. */
export const isVague = (text: string): boolean => wordsOf(text) === 'servicios';
