import { offersMatch, kindsDiffer } from '@trayecto/domain/swaps/matching';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DAY_MS, HOUR_MS } from '../platform/clock';
import { PROFILE } from '../testing/harness';
import { PAUSES_AFTER_MS } from './offer/ageing';
import { remindRenewals } from './offer/reminders';
import { swapPairs, swapSpells } from './tables';
import { MINE, offerOf, swapMarket } from './testing/market';

const { ctx, clock, clear, teacher, publisher, crowd } = await swapMarket();

async function toldTo(teacher) {
  await ctx.jobs.drain();
  return teacher.getAll('/notifications');
}

it('tells both sides once, whatever is edited or resumed', async () => {
  const [ana, bea] = await Promise.all([
    publisher('18', ['41']),
    publisher('41', ['18']),
  ]);
  await ctx.jobs.drain();
  await bea.patch(MINE, { status: 'paused' });
  await bea.patch(MINE, { status: 'active' });
  await ana.put(MINE, { ...ana.input, note: 'Editada' });
  expect(await toldTo(ana)).toMatchObject([
    { kind: 'swap_match', targetId: bea.id },
  ]);
  expect(await toldTo(bea)).toMatchObject([
    { kind: 'swap_match', targetId: ana.id },
  ]);
});

it('leaves out the other kind of post, and whoever switched alerts off', async () => {
  const other = await publisher('41', ['18'], { postKind: 'substitute' });
  const quiet = await publisher('41', ['18']);
  await quiet.put('/profile', { ...PROFILE, notify: { swaps: false } });
  const ana = await publisher('18', ['41'], { postKind: 'definitive' });
  expect(await toldTo(ana)).toMatchObject([{ targetId: quiet.id }]);
  expect(await toldTo(other)).toEqual([]);
  expect(await toldTo(quiet)).toEqual([]);
});

it('gives one digest to a teacher who joins a crowd', async () => {
  await crowd(40, '41', ['18']);
  const ana = await publisher('18', ['41']);
  expect(await toldTo(ana)).toMatchObject([{ kind: 'swap_digest' }]);
});

it('gives three alerts and then a digest to a teacher whom a crowd joins', async () => {
  const ana = await publisher('18', ['41']);
  for (let count = 0; count < 6; count++) {
    await publisher('41', ['18']);
    await ctx.jobs.drain();
  }
  expect((await toldTo(ana)).map(one => one.kind)).toEqual([
    'swap_digest',
    'swap_match',
    'swap_match',
    'swap_match',
  ]);
});

it('tells each pair the first time that it matches, through any run of changes', () => {
  const province = fc.constantFrom('18', '41');
  const change = fc.record({
    who: fc.nat(3),
    home: province,
    targets: fc.uniqueArray(province, { minLength: 1 }),
    postKind: fc.constantFrom(null, 'definitive', 'substitute'),
    status: fc.constantFrom(null, null, 'active', 'paused', 'closed'),
  });
  const changes = fc.array(change, { minLength: 20, maxLength: 20 });
  return fc.assert(
    fc.asyncProperty(changes, async steps => {
      await clear();
      const teachers = await Promise.all([1, 2, 3, 4].map(() => teacher()));
      const offers: any[] = [];
      const due = teachers.map(() => new Set<string>());
      for (const { who, home, targets, postKind, status } of steps) {
        const { body } = await (status && offers[who]
          ? teachers[who].patch(MINE, { status })
          : teachers[who].put(MINE, offerOf(home, targets, { postKind })));
        offers[who] = body;
        offers.forEach((other, at) => {
          const areActive = [body, other].every(one => one.status === 'active');
          if (at === who || !areActive || !offersMatch(body, other)) return;
          if (kindsDiffer(body.postKind, other.postKind)) return;
          due[who].add(other.id);
          due[at].add(body.id);
        });
        await ctx.jobs.drain();
        clock.advance(DAY_MS);
      }
      for (const [at, one] of teachers.entries())
        expect((await toldTo(one)).map(told => told.targetId).sort()).toEqual(
          [...due[at]].sort()
        );
    }),
    { seed: 5, numRuns: 12, endOnFailure: true }
  );
});

it('stores rows for each offer and none for each pair', async () => {
  await crowd(40, '41', ['18']);
  const ana = await publisher('18', ['41']);
  await ctx.jobs.drain();
  await ana.patch(MINE, { status: 'paused' });
  expect(await ctx.db.$count(swapPairs)).toBe(0);
  expect(await ctx.db.$count(swapSpells)).toBe(41);
});

it.each([false, true])(
  'tells of a match published just after an offer lapsed (job run: %s)',
  async hasJobRun => {
    const ana = await publisher('18', ['41']);
    await ctx.jobs.drain();
    clock.advance(PAUSES_AFTER_MS + HOUR_MS);
    const bea = await publisher('41', ['18']);
    expect(await toldTo(bea)).toEqual([]);
    if (hasJobRun) await remindRenewals.run(ctx);
    await ana.patch(MINE, { status: 'active' });
    expect(await toldTo(bea)).toMatchObject([{ targetId: ana.id }]);
  }
);

it('does not tell again a pair that version 1.0.0 told', async () => {
  const ana = await publisher('18', ['41']);
  const bea = await publisher('41', ['18']);
  const [lesserId, greaterId] = [ana.id, bea.id].sort();
  await ctx.db.insert(swapPairs).values({ lesserId, greaterId });
  expect(await toldTo(ana)).toEqual([]);
});
