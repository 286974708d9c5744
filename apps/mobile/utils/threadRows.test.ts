import { formatLastActivity, formatThreadDay } from './messageTime';
import { threadRows } from './threadRows';

const stored = (id, senderUid, sentAt) => ({
  id,
  clientId: `client-${id}`,
  senderUid,
  sentAt,
  text: id,
});

it("separates days at Madrid's midnight, and turns by sender", () => {
  const rows = threadRows(
    [
      stored('d', 'me', '2027-01-11T23:10:00Z'),
      stored('c', 'other', '2027-01-11T23:05:00Z'),
      stored('b', 'other', '2027-01-11T23:00:00Z'),
      stored('a', 'other', '2027-01-11T22:59:00Z'),
    ],
    [],
    'me'
  );
  expect(rows.map(row => [row.opensDay, row.opensTurn])).toEqual([
    [null, true],
    [null, false],
    ['2027-01-12', true],
    ['2027-01-11', true],
  ]);
});

it('puts unsent messages last, and never beside their stored copy', () => {
  const writtenAt = '2027-01-10T10:00:00Z';
  const rows = threadRows(
    [stored('a', 'me', '2027-01-11T10:00:00Z')],
    ['a', 'b', 'c'].map(text => ({
      clientId: `client-${text}`,
      text,
      writtenAt,
    })),
    'me'
  );
  expect(rows.map(row => [row.text, row.opensDay])).toEqual([
    ['c', null],
    ['b', null],
    ['a', '2027-01-11'],
  ]);
});

it.each([
  ['2027-01-12', 'Hoy', '09:30'],
  ['2027-01-11', 'Ayer', 'Ayer'],
  ['2027-01-07', 'Jueves, 7 de enero', '7 ene'],
  ['2026-05-03', '3 de mayo de 2026', '3 may 2026'],
])('names %s', (day, inThread, inList) => {
  expect(formatThreadDay(day, '2027-01-12')).toBe(inThread);
  expect(formatLastActivity(`${day}T08:30:00Z`, '2027-01-12')).toBe(inList);
});
