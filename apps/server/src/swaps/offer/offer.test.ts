import { describe, expect, it } from 'vitest';
import { openSession } from '../../accounts/sessions';
import { findAccountByEmail } from '../../accounts/accounts';
import { DAY_MS } from '../../platform/clock';
import { swapsArea } from '../area';
import { idsOf, MATCHES, MINE, offerOf, swapMarket } from '../testing/market';
import { remindRenewals } from './reminders';
import { reportableOffer } from './withdraw';

const { ctx, clock, teacher, publisher, withToken } = await swapMarket();
const pair = async () => [
  await publisher('18', ['41']),
  await publisher('41', ['18']),
];

describe('an offer', () => {
  it('is one per teacher, even under a race', async () => {
    const ana = await teacher({ profile: null });
    expect((await ana.get(MINE)).status).toBe(404);
    const answers = await Promise.all(
      ['41', '29', '11', '18'].map(code => ana.put(MINE, offerOf('18', [code])))
    );
    expect(answers.map(answer => answer.status)).toEqual([200, 200, 200, 200]);
    expect(new Set(answers.map(answer => answer.body.id)).size).toBe(1);
  });

  it.each([
    ['desiredProvinces', []],
    ['desiredProvinces', ['04', '11', '14', '18', '21', '23']],
    ['currentPost', '  '],
    ['municipality', '41091'],
    ['wantedMunicipality', '41999'],
  ])('refuses %s = %j', async (field, value) => {
    const answer = await (
      await teacher()
    ).put(MINE, offerOf('18', ['41'], { [field]: value }));
    expect(answer).toMatchObject({ status: 400, body: { field } });
  });

  it('stays paused when edited, and reopens under its id when closed', async () => {
    const [ana, bea] = await pair();
    await bea.patch(MINE, { status: 'paused' });
    expect((await bea.put(MINE, bea.input)).body.status).toBe('paused');
    expect(await ana.getAll('/swap-offers')).toEqual([]);
    expect((await ana.get(`/swap-offers/${bea.id}`)).status).toBe(404);
    await bea.patch(MINE, { status: 'closed' });
    await bea.put(MINE, bea.input);
    expect(idsOf(await ana.getAll(MATCHES))).toEqual([bea.id]);
  });

  it('that an editor removed comes back only with another text', async () => {
    const [ana, bea] = await pair();
    await reportableOffer.remove(ctx, bea.id);
    expect(await ana.getAll(MATCHES)).toEqual([]);
    for (const answer of [
      await bea.patch(MINE, { status: 'active' }),
      await bea.patch(MINE, { status: 'paused' }),
      await bea.put(MINE, bea.input),
    ])
      expect(answer.body.code).toBe('OFFER_REMOVED');
    await bea.put(MINE, { ...bea.input, currentPost: 'Otro centro' });
    expect(await ana.getAll(MATCHES)).toHaveLength(1);
  });

  it.each([
    ['suspended', bea => swapsArea.suspend(ctx, ctx.db, bea.uid)],
    ['deleted', bea => bea.delete('/account')],
  ])('vanishes when its account is %s', async (_how, end) => {
    const [ana, bea] = await pair();
    await ctx.jobs.drain();
    await end(bea);
    expect(await ana.getAll('/swap-offers')).toEqual([]);
  });

  it('is the subject of a conversation, which outlives it', async () => {
    const [ana, bea] = await pair();
    const contact = { contextType: 'swap', contextId: bea.id };
    expect((await ana.post('/conversations', contact)).status).toBe(201);
    await bea.patch(MINE, { status: 'closed' });
    expect(
      (await ana.post('/conversations', contact)).body.subject
    ).toMatchObject({ hasEnded: true, linkId: null });
    expect(
      (await (await teacher()).post('/conversations', contact)).status
    ).toBe(404);
  });

  it('asks at 150 days, pauses at 180 with or without the job, and is renewed', async () => {
    const { id, email, offer } = await publisher('41', ['18']);
    const account = await findAccountByEmail(ctx.db, email);
    let bea;
    const at = async (days, milliseconds = 0) => {
      clock.set(
        new Date(
          Date.parse(offer.updatedAt) + days * DAY_MS + milliseconds
        ).toISOString()
      );
      bea = withToken((await openSession(ctx, account)).token);
      return (await bea.get(MINE)).body;
    };
    expect(await at(150, -10)).toMatchObject({ renewal: null });
    expect(await at(150)).toMatchObject({ status: 'active', renewal: 'due' });
    await remindRenewals.run(ctx);
    await remindRenewals.run(ctx);

    expect(await at(180)).toMatchObject({
      status: 'paused',
      renewal: 'lapsed',
    });
    const ana = await publisher('18', ['41']);
    expect(await ana.getAll('/swap-offers')).toEqual([]);
    await remindRenewals.run(ctx);
    expect(await at(181)).toMatchObject({
      status: 'paused',
      renewal: 'lapsed',
    });
    expect((await bea.getAll('/notifications')).map(one => one.kind)).toEqual([
      'swap_renewal',
      'swap_renewal',
    ]);

    expect(
      (await bea.patch(MINE, { status: 'active' })).body.renewal
    ).toBeNull();
    expect(idsOf(await ana.getAll(MATCHES))).toEqual([id]);
  });
});
