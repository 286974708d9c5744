import { describe, expect, test } from 'vitest';
import { currentPost } from './currentPost';
import { doubtfulPeriods } from './doubtful';
import { record, TODAY } from './testing/records';
import { uncoveredAppointments } from './uncovered';

const assignment = { type: 'assignment' } as const;
const post = { type: 'post' } as const;
const termination = (day: string, more = {}) =>
  record(day, day, { type: 'termination', ...more });
const typed = { source: 'manual', schoolName: 'IES Picasso' } as const;
const elsewhere = { schoolName: 'IES Norte' };

describe('uncovered appointments', () => {
  test('are those with some day outside every period', () => {
    const partly = record('2024-09-05', '2024-09-15', assignment);
    const records = [
      record('2024-09-01', '2024-09-10'),
      record('2024-09-01', '2024-09-10', post),
      partly,
    ];
    expect(uncoveredAppointments(records, TODAY)).toMatchObject({
      appointments: [{ record: partly }],
      days: 5,
    });
  });

  test('one with only a start ends at its termination, and is never stretched to today', () => {
    const [ended, unknown, current] = [
      record('2020-09-01', null, assignment),
      record('2021-09-01', null, assignment),
      record('2027-01-08', null, assignment),
    ];
    expect(
      uncoveredAppointments(
        [ended, termination('2020-09-10'), unknown, current],
        TODAY
      )
    ).toMatchObject({
      appointments: [
        { record: ended, endDate: '2020-09-10' },
        { record: current, endDate: null },
      ],
      withoutEnd: [unknown],
      days: 15,
    });
  });
});

describe('an open period', () => {
  const open = record('2024-09-01', null);
  test.each([
    [
      'a sync shows it ended',
      [record('2024-09-03', null, typed), record('2024-09-01', '2025-06-30')],
      '2025-06-30',
    ],
    [
      'an import shows it ended',
      [open, record('2024-09-01', '2025-06-30', typed)],
      '2025-06-30',
    ],
    [
      'its school has a termination',
      [open, termination('2025-06-30')],
      '2025-06-30',
    ],
    [
      'the post it was made from has ended',
      [
        record('2024-09-01', null, typed),
        record('2024-09-01', '2025-06-30', post),
      ],
      '2025-06-30',
    ],
    [
      'it vanished',
      [record('2024-09-01', null, { missingSince: '2026-02-01' })],
      '2026-02-01',
    ],
  ])('is doubtful when %s', (_, records, suggestedEnd) => {
    expect(doubtfulPeriods(records, TODAY)).toMatchObject([
      { record: records[0], suggestedEnd },
    ]);
  });

  test.each([
    [
      'a half post that began with it ended',
      [open, record('2024-09-01', '2025-06-30')],
    ],
    [
      'another school has a termination',
      [open, termination('2025-06-30', elsewhere)],
    ],
    [
      'the teacher moved straight to another school',
      [
        open,
        termination('2025-08-31'),
        record('2025-09-01', null, { ...post, ...elsewhere }),
      ],
    ],
    [
      'its end is still to come',
      [open, record('2024-09-01', '2027-06-30', typed)],
    ],
  ])('is not doubtful when %s', (_, records) =>
    expect(doubtfulPeriods(records, TODAY)).toEqual([])
  );
});

test('the current post is the latest record that still covers today', () => {
  const permanent = record('2015-09-01', null, post);
  const secondment = record('2026-09-01', '2027-06-30', {
    ...assignment,
    ...elsewhere,
  });
  expect(currentPost([record('2015-09-01', null), permanent], TODAY)).toBe(
    permanent
  );
  expect(currentPost([permanent, secondment], TODAY)).toBe(secondment);
  expect(
    currentPost(
      [permanent, termination('2020-06-30'), record('2027-02-01', null)],
      TODAY
    )
  ).toBeNull();
});
