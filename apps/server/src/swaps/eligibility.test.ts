import { expect, it } from 'vitest';
import { DAY_MS } from '../platform/clock';
import { MATCHES, MINE, swapMarket } from './testing/market';

const { clock, publisher } = await swapMarket();
const facts = { twoYearsInPost: true, noSwapInTenYears: true };

const serve = (teacher, startDate) =>
  teacher.post('/service-records', {
    type: 'service_period',
    schoolName: 'Centro',
    specialty: '',
    startDate,
  });

async function seeker(province, wants, since, extras = {}) {
  const one = await publisher(province, [wants]);
  if (since) await serve(one, since);
  const input = { ...one.input, postKind: 'definitive', facts, ...extras };
  await one.put(MINE, input);
  return { ...one, input };
}

async function verdicts(viewer, other) {
  const { body } = await viewer.get(`/swap-offers/${other.id}`);
  return Object.fromEntries(
    body.eligibility.conditions.map(one => [one.condition, one.verdict])
  );
}

it('gives verdicts and nothing else, and never hides a match', async () => {
  const ana = await seeker('18', '41', '2016-09-01');
  const bea = await seeker('41', '18', '2011-09-01', {
    facts: { ...facts, noSwapInTenYears: false },
  });
  expect(await verdicts(ana, bea)).toEqual({
    bothDefinitive: 'met',
    twoYearsInPost: 'met',
    serviceGap: 'met',
    noSwapInTenYears: 'not_met',
    tenYearsToRetirement: 'unknown',
    sameNature: 'unknown',
    authorisation: 'unknown',
  });
  const { body } = await ana.get(`/swap-offers/${bea.id}`);
  expect(body.eligibility.source).toContain('1364/2010');
  const matches = await ana.getAll(MATCHES);
  expect(matches).toHaveLength(1);
  expect(JSON.stringify([body, matches])).not.toMatch(
    /facts|serviceYears|2011-09/
  );
});

it.each([
  ['six years apart', 'not_met', '2010-09-01', {}],
  ['an empty history', 'unknown', null, {}],
  ['a teacher who did not opt in', 'unknown', '2016-09-01', { facts: null }],
])(
  'the service gap with %s is %s, both ways',
  async (_case, verdict, since, extras) => {
    const ana = await seeker('18', '41', '2016-09-01');
    const bea = await seeker('41', '18', since, extras);
    expect((await verdicts(ana, bea)).serviceGap).toBe(verdict);
    expect((await verdicts(bea, ana)).serviceGap).toBe(verdict);
  }
);

it("applies the substitutes' rules to a substitute", async () => {
  const ana = await seeker('18', '41', null, { postKind: 'substitute' });
  expect(await verdicts(ana, await seeker('41', '18', null))).toEqual({
    bothSubstitutes: 'not_met',
    sameSpecialty: 'met',
    serviceGap: 'unknown',
    noSwapThisSchoolYear: 'unknown',
  });
});

it('keeps the years fixed for 90 days, through opting out and closing', async () => {
  const ana = await seeker('18', '41', '2016-09-01');
  await serve(ana, '2000-09-01');
  await ana.put(MINE, { ...ana.input, facts: null });
  await ana.patch(MINE, { status: 'closed' });
  for (const years of [10, 10, 26]) {
    clock.advance(30 * DAY_MS);
    expect((await ana.put(MINE, ana.input)).body.serviceYears).toBe(years);
  }
});
