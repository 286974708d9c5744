// Local mode on a database in memory, with a clock that the tests can move.
import { sql } from 'drizzle-orm';
import { openLocalServer } from '../../apps/server/src/local/localServer';
import { createClock } from '../../apps/server/src/platform/clock';
import { readSettings } from '../../apps/server/src/platform/settings';
import { runServer } from '../../apps/server/src/server';
import { memoryDatabase } from '../../apps/server/src/testing/testDatabase';

let offset = 0;
const server = await openLocalServer(
  readSettings(JSON.parse(process.argv[2]), 'local'),
  {
    clock: createClock(() => Date.now() + offset),
    database: await memoryDatabase(),
  }
);

const commands = {
  setClock: instant =>
    void (offset = instant ? Date.parse(instant) - Date.now() : 0),
  sql: async text => (await server.ctx.db.execute(sql.raw(text))).rows,
  drainJobs: () => server.ctx.jobs.drain(),
};

process.on('message', async ([name, argument]) =>
  process.send({ answer: await commands[name](argument) })
);
process.on('disconnect', () => process.exit());
await runServer(server, origin => process.send({ answer: origin }));
