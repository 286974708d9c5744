import { expect, it } from 'vitest';
import { testServer } from '../testing/harness';
import { MINUTE_MS } from './clock';
import { enforceLimit, pruneLimits } from './limits';
import { rateLimits } from './tables';

const { ctx, clock } = await testServer({ env: { RATE_LIMIT_FACTOR: '1.5' } });
const LIMIT = { name: 'test', max: 2, minutes: 10 };

async function admitted(uses: number, key: string) {
  const outcomes = await Promise.allSettled(
    Array.from({ length: uses }, () => enforceLimit(ctx, LIMIT, key))
  );
  return outcomes.filter(({ status }) => status === 'fulfilled').length;
}

it('admits the limit times the factor, per key and per window', async () => {
  expect(await admitted(10, 'ana')).toBe(3);
  expect(await admitted(1, 'eva')).toBe(1);
  clock.advance(10 * MINUTE_MS - 1);
  expect(await admitted(1, 'ana')).toBe(0);
  clock.advance(1);
  expect(await admitted(10, 'ana')).toBe(3);
});

it('stores no readable key, and prunes only closed windows', async () => {
  clock.advance(10 * MINUTE_MS);
  await enforceLimit(ctx, LIMIT, 'rosa@example.test');
  await pruneLimits.run(ctx);
  const rows = await ctx.db.select().from(rateLimits);
  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain('rosa');
});
