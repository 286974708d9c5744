import { dayOf, isDay } from '@trayecto/domain/common/day';

interface Spelling {
  /** Adds the separators, which a phone's number pad lacks. */
  punctuate: (typed: string) => string;
  /** Text that is no day or time comes back as it is, for the form to refuse. */
  read: (typed: string) => string;
  write: (value: string) => string;
}

/** How a day and a time are typed in Spain: `01/09/2024` and `14:45`. */
export const SPELLINGS: Record<'date' | 'time', Spelling> = {
  date: {
    punctuate: typed =>
      typed.includes('-')
        ? typed
        : typed
            .replace(/^(\d\d)(?=\d)/, '$1/')
            .replace(/^(\d\d?\/\d\d)(?=\d)/, '$1/'),
    read(typed) {
      const [, day, month, year] =
        /^(\d\d?)[/.-](\d\d?)[/.-](\d{4})$/.exec(typed.trim()) ?? [];
      const read = dayOf(Number(year), Number(month), Number(day));
      return isDay(read) ? read : typed.trim();
    },
    write: value =>
      isDay(value) ? value.split('-').reverse().join('/') : value,
  },
  time: {
    punctuate: typed => typed.replace(/^([01]\d|2[0-3]|[3-9])(?=\d)/, '$1:'),
    read: typed =>
      typed
        .trim()
        .replace(/[.,]/, ':')
        .replace(/^\d:\d\d$/, '0$&'),
    write: value => value,
  },
};
