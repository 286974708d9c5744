import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { runCommand } from '../testing/processes';
import { scratchStorage } from '../testing/scratch';

const FILE = join(import.meta.dirname, '../places/testing/directory.csv');

it('imports a file, imports it again from an address, and says what it cannot read', async () => {
  const site = createServer(({ url }, response) =>
    url === '/centros.csv'
      ? response.end(readFileSync(FILE))
      : response.writeHead(404).end()
  );
  await once(site.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void site.close());
  const origin = `http://127.0.0.1:${site.address().port}`;
  const storage = await scratchStorage();
  const run = (source: string) =>
    runCommand(['import-schools', source], storage);

  expect(await run(FILE)).toEqual({
    code: 0,
    output: expect.stringMatching(
      /5 new, 0 already known.*left out: 1.*14990006/s
    ),
  });
  expect((await run(`${origin}/centros.csv`)).output).toContain(
    '0 new, 5 already known'
  );
  expect(await run(`${origin}/otro.csv`)).toEqual({
    code: 1,
    output: expect.stringContaining('answered 404'),
  });
}, 240_000);
