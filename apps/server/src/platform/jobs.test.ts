import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { testServer } from '../testing/harness';
import type { Job } from './jobs';

let seen: string[] = [];
let onRun = () => {};
const note: Job<{ text: string }> = {
  name: 'note',
  async run(_ctx, { text }) {
    seen.push(text);
    onRun();
  },
};
const slow: Job<object> = {
  name: 'slow',
  async run() {
    onRun();
    await sleep(500);
    seen.push('lenta');
  },
};
const broken: Job<{ secret: string }> = {
  name: 'broken',
  run: ({ db }, { secret }) => db.execute(sql`select ${secret + '!'}::uuid`),
};

const { ctx } = await testServer({ areas: [{ jobs: [note, slow, broken] }] });
const { db, jobs } = ctx;
const stored = async () =>
  (await db.execute(sql`select name, state, output from pgboss.job`)).rows;

beforeEach(() => void (seen = []));

it('runs a job once, and keeps nothing of it', async () => {
  await jobs.send(db, note, { text: 'uno' });
  await jobs.drain();
  await jobs.drain();
  expect(seen).toEqual(['uno']);
  expect(await stored()).toEqual([]);
});

it('sends a job only if its transaction commits', async () => {
  await db.transaction(tx => jobs.send(tx, note, { text: 'sí' }));
  await expect(
    db.transaction(async tx => {
      await jobs.send(tx, note, { text: 'no' });
      tx.rollback();
    })
  ).rejects.toThrow();
  await jobs.drain();
  expect(seen).toEqual(['sí']);
});

it('refuses a job that no area lists', async () => {
  await expect(
    jobs.send(db, { ...note, name: 'stray' }, { text: '' })
  ).rejects.toThrow('No area lists the job stray');
});

it("keeps a failed job for a retry, without the error's values, until forgotten", async () => {
  await jobs.send(db, broken, { secret: 'privado' });
  await expect(jobs.drain()).rejects.toThrow();
  expect(await stored()).toMatchObject([{ name: 'broken', state: 'retry' }]);
  expect(JSON.stringify(await stored())).not.toContain('privado');
  await jobs.forget(db, 'privado');
  expect(await stored()).toEqual([]);
});

it('picks jobs up by itself once it works, and keeps the schedules', async () => {
  const ran = new Promise<void>(resolve => (onRun = resolve));
  await jobs.work();
  await jobs.send(db, note, { text: 'sola' });
  await ran;
  expect(seen).toEqual(['sola']);
  const { rows } = await db.execute(sql`select * from pgboss.schedule`);
  expect(rows).toContainEqual(
    expect.objectContaining({ name: 'prune-limits', timezone: 'Europe/Madrid' })
  );
});

it('drains a job that the poller has already taken', async () => {
  const taken = new Promise<void>(resolve => (onRun = resolve));
  await jobs.send(db, slow, {});
  await taken;
  await jobs.drain();
  expect(seen).toEqual(['lenta']);
});
