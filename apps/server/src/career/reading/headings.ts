import { countDates } from '../../platform/writtenDates';
import vocabulary from './vocabulary.json';
import { Phrases, wordsOf } from './words';

/** `date` is a column headed only `Fecha`. */
export type Field = keyof typeof vocabulary.columns | 'date';

export interface Heading {
  field: Field;
  /** Among columns for one field, the lowest wins. */
  rank: number;
  isExact: boolean;
}

const LONGEST_HEADING = 70;
const LOOSE = 100;
const FIELDS = Object.entries(vocabulary.columns).map(([field, phrases]) => ({
  field: field as Field,
  phrases: new Phrases(phrases),
}));
const DATE_WORDS = new Phrases(vocabulary.dateWords);
const NOT_DATE_WORDS = new Phrases(vocabulary.notDateWords);

const isDateField = (field: Field): boolean =>
  field === 'start' || field === 'end';

/** Fields that a heading may merely begin with, as in `Centro adjudicado`. */
const OPEN_ENDED: Field[] = [
  'school',
  'locality',
  'specialty',
  'range',
  'foreign',
];

export function readHeading(text: string): Heading | undefined {
  if (
    text.length > LONGEST_HEADING ||
    countDates(text.replace(/\(.*?\)/g, '')) > 0
  )
    return undefined;
  const all = wordsOf(text.replace(/\(.*?\)/g, ''));
  const words = DATE_WORDS.removeFrom(all);
  const saysDate = words !== all;
  if (/^del$/i.test(text))
    return { field: 'start', rank: LOOSE, isExact: true };
  if (all === 'fecha') return { field: 'date', rank: 0, isExact: true };
  if (/^(desde hasta|inicio fin)$/.test(words))
    return { field: 'range', rank: 0, isExact: true };

  const candidates = FIELDS.filter(({ field }) =>
    isDateField(field) ? !NOT_DATE_WORDS.isIn(words) : !saysDate
  );
  for (const { field, phrases } of candidates) {
    if (!phrases.is(words)) continue;
    // Beside a `Fecha de baja`, a bare `Cese` holds the reason.
    const bonus = field === 'end' && saysDate ? LOOSE : 0;
    return { field, rank: phrases.list.indexOf(words) - bonus, isExact: true };
  }

  // The earliest word decides: `Fecha fin del nombramiento` is an end.
  const [loose] = candidates
    .filter(({ field, phrases }) =>
      isDateField(field)
        ? !words.startsWith('al ') &&
          (phrases.starts(words) || (saysDate && phrases.isIn(words)))
        : (OPEN_ENDED.includes(field) && phrases.starts(words)) ||
          (field === 'id' &&
            /^(id|identificador) (?!centro|puesto)/.test(words))
    )
    .sort((a, b) => a.phrases.position(words) - b.phrases.position(words));
  if (!loose) return undefined;
  const rank = loose.phrases.list.findIndex(phrase => words.includes(phrase));
  // `Fecha inicio real` still beats a plain `Fecha de adjudicación`.
  const penalty = loose.field === 'start' ? 0.5 : LOOSE;
  return { field: loose.field, rank: rank + penalty, isExact: false };
}

/** A heading under a group heading, such as `Código` under `Centro`. */
export function readStackedHeading(
  upper: string,
  lower: string
): Heading | undefined {
  if (!lower || upper === lower) return readHeading(upper);
  const joined = [`${lower} ${upper}`, `${upper} ${lower}`].map(readHeading);
  return joined.find(one => one?.isExact) ?? readHeading(lower) ?? joined[0];
}
