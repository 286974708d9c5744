import { SPELLINGS } from './typedMoment';

function typeKeys(mode, keys) {
  const { punctuate, read } = SPELLINGS[mode];
  return read([...keys].reduce((text, key) => punctuate(text + key), ''));
}

it.each(['01092024', '01/09/2024', '1/9/2024', '1-9-2024', '01.09.2024 '])(
  'reads %s with the day first, typed or pasted',
  keys => {
    const { punctuate, read } = SPELLINGS.date;
    expect(typeKeys('date', keys)).toBe('2024-09-01');
    expect(read(punctuate(keys))).toBe('2024-09-01');
  }
);

it.each(['31/02/2024', '09/13/2024', '01/09/98', '01/09'])(
  'guesses no day from %s',
  keys => expect(typeKeys('date', keys)).toBe(keys)
);

it.each([
  ['730', '07:30'],
  ['0730', '07:30'],
  ['7.30', '07:30'],
  ['1445', '14:45'],
  ['14:45', '14:45'],
])('reads the time %s', (keys, time) =>
  expect(typeKeys('time', keys)).toBe(time)
);
