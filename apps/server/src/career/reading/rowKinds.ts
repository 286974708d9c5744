import vocabulary from './vocabulary.json';
import { Phrases, wordsOf } from './words';

const TOTALS = new Phrases(vocabulary.totals);
const FOOTERS = new Phrases(vocabulary.footers);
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
