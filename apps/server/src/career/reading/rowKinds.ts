import { looksLikeDate } from '../../platform/writtenDates';
import vocabulary from './vocabulary.json';
import { Phrases, wordsOf } from './words';

const TOTALS = new Phrases(vocabulary.totals);
const FOOTERS = new Phrases(vocabulary.footers);
const DURATIONS = new Phrases(vocabulary.durations);
const SCHOOL_WORDS = new Phrases(vocabulary.schoolWords);
const NOTHING = new Phrases(vocabulary.notices.nothing).list.join('|');
const RECORDS = new Phrases(vocabulary.notices.records).list.join('|');
const NO_RECORDS = new RegExp(
  `\\b(${NOTHING}) (ningun |ninguna |todavia |aun )?(${RECORDS})\\b`
);
const NOT_LOADED = new Phrases(vocabulary.notices.loading);

/** A row's different texts: one for a title, however many columns it spans. */
export const valuesOf = (cells: readonly string[]): string[] => [
  ...new Set(cells.filter(Boolean)),
];

export const isTotal = (text: string): boolean => TOTALS.starts(wordsOf(text));

export const isFooter = (text: string): boolean =>
  FOOTERS.starts(wordsOf(text));

export const looksLikeSchool = (text: string): boolean =>
  /^\d{8}\b/.test(text) ||
  SCHOOL_WORDS.starts(wordsOf(text.replaceAll('.', '')));

/** `No hay registros`, but not `No hay mensajes`. */
export const saysNoRecords = (text: string): boolean =>
  NO_RECORDS.test(wordsOf(text));

/** `Cargando…` or an error, standing where the rows should be. */
export const saysNotLoaded = (text: string): boolean =>
  NOT_LOADED.starts(wordsOf(text));

export const isRemark = (text: string): boolean =>
  isTotal(text) || isFooter(text) || text.endsWith(':');

/** A total, a pager or a footer inside a table. `school` is that column's cell. */
export function isRemarkRow(
  cells: readonly string[],
  school: string,
  isDated: boolean
): boolean {
  const values = valuesOf(cells);
  const [first = ''] = values;
  if (looksLikeSchool(school)) return false;
  const namesNoSchool = !school || school === first || looksLikeDate(school);
  if (isDated) {
    const isStamp =
      values.length === 2 && (isRemark(first) || / (el|a)$/.test(first));
    return namesNoSchool && (isTotal(first) || isStamp);
  }
  const isSum = (text: string): boolean =>
    isTotal(text) || DURATIONS.isIn(wordsOf(text));
  return (
    (school ? isSum(school) : values.some(isSum)) ||
    (namesNoSchool && (isRemark(first) || /^curso\b/i.test(first))) ||
    values.every(text => /^\W*\d{0,4}\W*$/.test(text)) ||
    // Nothing but sums, wherever they fall.
    (isTotal(first) && values.slice(1).every(text => /\d/.test(text)))
  );
}

/** Judged with no header to go by. Labelled values (`Alta: …`) are not a record. */
export function looksLikeRecord(
  cells: readonly string[],
  isLabelled: boolean
): boolean {
  if (
    cells.some(cell => /:$|^(fecha|f\.|centro( actual)?$|destino)/i.test(cell))
  )
    return false;
  const dates = cells.map(looksLikeDate);
  const hasPeriod = dates.some((isDate, at) => isDate && dates[at + 1]);
  return (
    (isLabelled && hasPeriod) ||
    (dates.includes(true) &&
      valuesOf(cells).length > 2 &&
      cells.some(looksLikeSchool))
  );
}
