import { addDays, dayOf, isDay, type Day } from '@trayecto/domain/common/day';
import { madridDay } from '@trayecto/domain/common/madrid';
import { fold } from '@trayecto/domain/common/text';

// English names too: databases and spreadsheets print them by default.
const MONTHS = [
  'enero january',
  'febrero february',
  'marzo march',
  'abril april',
  'mayo',
  'junio june',
  'julio july',
  'agosto august',
  'septiembre setiembre september',
  'octubre october',
  'noviembre november',
  'diciembre december',
].map(names => names.split(' '));

export const LONGEST_DATE = 70;
const EXCEL_DAY_ZERO = '1899-12-30';
const WEEKDAY = /^(lun|mar|mie|jue|vie|sab|dom)[a-z]*\.?,? (?=\d+[^\d,]+\w+\W)/;
const TIME = /(t|,? )\d{1,2}:\d\d[\d:.]*\s?(z|h|[ap]\.? ?m\.?|[+-][\d:]+)?$/;
const ZONED_INSTANT = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
const FOOTNOTE = /\s*(\*+|\((\*+|\d|[a-z. ]+)\))$/;

function monthNumber(word: string): number {
  if (/^\d\d?$/.test(word)) return +word;
  const names = (name: string): boolean =>
    word.length >= 3 && name.startsWith(word);
  return MONTHS.findIndex(month => month.some(names)) + 1;
}

/** Year, month and day as written, whether or not that day exists. */
export function dateParts(text: string): [number, number, number] | null {
  if (text.length > LONGEST_DATE || !/\d/.test(text)) return null;
  const bare = fold(text)
    .replace(FOOTNOTE, '')
    .replace(TIME, '')
    .replace(WEEKDAY, '')
    .replace(/^((?:19|20)\d\d)([01]\d)([0-3]\d)$/, '$1-$2-$3')
    .replace(/\b([12])\.(\d{3})$/, '$1$2');
  const parts = bare.match(/\d+|[a-z]+/g)?.filter(part => !/^del?$/.test(part));
  if (parts?.length !== 3) return null;
  const [first, second, third] = parts as [string, string, string];
  const [year, month, day] = /^\d{4}$/.test(first)
    ? [first, second, third]
    : /^\d/.test(first)
      ? [third, second, first]
      : [third, first, second];
  const isShaped =
    /^(\d\d|\d{4})$/.test(year) &&
    /^\d\d?$/.test(day) &&
    (/^\d\d?$/.test(month) || monthNumber(month) > 0);
  if (!isShaped) return null;
  const century = year.length === 4 ? 0 : +year < 50 ? 2000 : 1900;
  return [century + +year, monthNumber(month), +day];
}

/** Written like a date, even if an impossible one. */
export const looksLikeDate = (text: string): boolean =>
  dateParts(text) !== null;

/** Reads a date as people and spreadsheets write it. Days come before months. */
export function readDate(text: string): Day | null {
  // A date cell that lost its format shows Excel's count of days.
  if (/^[2-5]\d{4}([.,]0+)?$/.test(text))
    return addDays(EXCEL_DAY_ZERO, parseInt(text));
  if (ZONED_INSTANT.test(text) && isDay(text.slice(0, 10)) && Date.parse(text))
    return madridDay(new Date(text));
  const parts = dateParts(text);
  const day = parts && dayOf(...parts);
  return day && isDay(day) ? day : null;
}

/** Finds the dates inside running text. */
export const DATES_IN_TEXT =
  /\b(?:\d{1,2}[/.-](?:\d{1,2}|[a-z]{3,4}\.?)[/.-](?:\d{4}|\d\d)|\d{4}-\d\d-\d\d|\d{1,2} de [a-z]+ de \d{4})\b/gi;

export const countDates = (text: string): number =>
  text.match(DATES_IN_TEXT)?.length ?? 0;

/** `2024-09-01` as `01/09/2024`. */
export const spanishDay = (day: Day): string =>
  day.split('-').reverse().join('/');
