import { expect, test } from 'vitest';
import { readDate } from '../../platform/writtenDates';
import { isOpenEnd, splitRange } from './dates';

test.each([
  '01/09/2024',
  '1/9/2024',
  '01/09/24',
  '1-9-24',
  '01.09.2024',
  '01 / 09 / 2024',
  '2024-09-01',
  '2024/9/1',
  '20240901',
  '1-sep-2024',
  '01-SEPT.-24',
  '01SEP2024',
  '1 de septiembre de 2024',
  '1º de Setiembre del 2.024',
  'domingo, 1 de septiembre de 2024',
  'dom 01/09/2024',
  'Sep 1, 2024',
  '01/09/2024 0:00',
  '2024-09-01T00:00:00',
  '2024-09-01 00:00:00.0',
  '01/09/2024 (*)',
  '45536',
])('%s is 1 September 2024', text => expect(readDate(text)).toBe('2024-09-01'));

test.each([
  ['15/09/98', '1998-09-15'],
  ['mar 5, 2024', '2024-03-05'],
  ['mar, 5 mar 2024', '2024-03-05'],
  ['2024-08-31T22:00:00Z', '2024-09-01'],
])('%s is %s', (text, day) => expect(readDate(text)).toBe(day));

test.each([
  '31/02/2024',
  '09/13/2024',
  '29/02/2023',
  '2024',
  '09/2024',
  '1/9/202',
  'pendiente',
  '1 de foo de 2024',
  '',
])('"%s" is no date', text => expect(readDate(text)).toBeNull());

test.each([
  '',
  '-',
  '—',
  '--/--/----',
  'Actualidad',
  'en la actualidad',
  '(continúa)',
  '31/12/9999',
])('"%s" is an open end', text => expect(isOpenEnd(text)).toBe(true));

test.each([
  ['Del 01/09/2024 al 30/06/2025', '01/09/2024', '30/06/2025'],
  ['01-09-2024 - 30-06-2025', '01-09-2024', '30-06-2025'],
  ['1 de mayo de 2024 a actualidad', '1 de mayo de 2024', 'actualidad'],
])('%s is a range', (text, start, end) =>
  expect(splitRange(text)).toEqual([start, end])
);
