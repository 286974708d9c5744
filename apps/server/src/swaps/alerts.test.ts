import { expect, it } from 'vitest';
import { PROFILE } from '../testing/harness';
import { MINE, swapMarket } from './testing/market';

const { ctx, publisher, crowd } = await swapMarket();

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
