import fs from 'node:fs';
import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { runCommand, serverProcess } from '../../testing/processes';
import { scratchFolder } from '../../testing/scratch';
import { POSTGRES_URL } from '../../testing/testDatabase';
import { openEmbedded } from './embedded';

describe.skipIf(POSTGRES_URL)('the embedded database', () => {
  it('syncs every commit to disk', async () => {
    const { db, close } = await openEmbedded(scratchFolder());
    await db.execute(sql`create table marks (mark int)`);
    const fsync = vi.spyOn(fs, 'fsyncSync');
    for (let mark = 0; mark < 20; mark++) {
      fsync.mockClear();
      await db.execute(sql`insert into marks values (${mark})`);
      expect(fsync).toHaveBeenCalled();
    }
    await close();
  });

  it('admits one process, and the next as soon as that one is killed', async () => {
    const env = { DATA_DIR: scratchFolder(), SAMPLE_DATA: 'off' };
    const first = await serverProcess('start', env);
    const token = await first.signUp('ana@example.test');

    const intruder = await runCommand(['start'], env);
    expect(intruder.code).toBe(1);
    expect(intruder.output).toContain('Another Trayecto process is using');

    await first.stop('SIGKILL');
    const next = await serverProcess('start', env);
    expect((await next.withToken(token).get('/account')).status).toBe(200);
  }, 180_000);
});
