import { expect, it } from 'vitest';
import { readSettings } from '../../platform/settings';
import { runCommand } from '../../testing/processes';
import { scratchStorage } from '../../testing/scratch';
import { titles } from '../testing/bulletins';
import { importingServer } from '../testing/importing';
import { atom, bojaEntry, rss } from '../testing/sourceServer';
import { listSources } from './checks';
import { runImporters } from './runImporters';

const { ctx, sites, editor, teacher, logs, run, drafts, lastCheck } =
  await importingServer();

const FEED = rss(
  '<guid>1</guid><title>Uno</title>',
  '<guid>2</guid><title>Dos</title>',
  '<guid>2</guid><title>Dos</title>'
);

it('imports each item once, after a race, a change and a discard, and tells only editors', async () => {
  const [ana, eva] = [await teacher(), await teacher({ editor: true })];
  sites.pages['/news.xml'] = FEED;
  await Promise.all([run(), run()]);
  const [first] = await drafts('news');
  await editor.post('/news/review', { action: 'discard', ids: [first.id] });
  sites.pages['/news.xml'] = FEED.replaceAll('Dos', 'Retocada');
  await run();
  expect(titles(await drafts('news'))).toEqual(['Dos']);
  expect(await eva.getAll('/notifications')).toMatchObject([
    { kind: 'drafts', title: '2 borradores nuevos de 127.0.0.1' },
  ]);
  expect(await ana.getAll('/notifications')).toEqual([]);
  expect(await ana.getAll('/news')).toEqual([]);
});

it.each([
  ['down', response => response.writeHead(503).end()],
  ['down', response => response.destroy()],
  ['changed', response => response.writeHead(404).end(rss())],
  ['changed', '<html><p>Nueva web</p></html>'],
  ['changed', FEED.slice(0, -40)],
  ['changed', FEED + ' '.repeat(6_000_000)],
  ['changed', rss(...Array(1001).fill('<title>Otra</title>'))],
])('loses nothing to a source that is %s (%#)', async (outcome, answer) => {
  sites.pages['/news.xml'] = FEED;
  await run();
  const { checkedAt } = await lastCheck('feed');
  sites.pages['/news.xml'] = answer;
  sites.pages['/boja.xml'] = atom(bojaEntry(1, 'Oposiciones'));
  await run();
  expect(await lastCheck('feed')).toMatchObject({
    outcome,
    lastOkAt: checkedAt,
    lastAddedAt: checkedAt,
  });
  expect(await drafts('news')).toHaveLength(2);
  expect(await lastCheck('boja')).toMatchObject({ outcome: 'ok', added: 1 });
});

it('gives up on a source that never finishes', async () => {
  const limit = new AbortController();
  sites.pages['/news.xml'] = response =>
    response.write('<rss>', () => limit.abort());
  await run(limit.signal);
  expect(await lastCheck('feed')).toMatchObject({ outcome: 'down' });
});

it("shows and logs an address without its query's secrets", async () => {
  delete sites.pages['/news.xml'];
  await run();
  const shown = JSON.stringify(await editor.getAll('/sources')) + logs.join('');
  expect(shown).toContain('/news.xml');
  expect(shown).not.toContain('secreto');
});

it('reads nothing until an address is set', async () => {
  const unset = { ...ctx, settings: readSettings({}, 'local') };
  expect(await runImporters(unset)).toEqual([]);
  expect(await listSources(unset)).toEqual(
    ['boja', 'sipri', 'feed'].map(kind => ({
      kind,
      address: null,
      lastCheck: null,
    }))
  );
});

it('runs from the command line, which fails if a source does', async () => {
  sites.pages['/news.xml'] = FEED;
  delete sites.pages['/boja.xml'];
  const env = { ...sites.env, ...(await scratchStorage()) };
  const { code, output } = await runCommand(['run-importers'], env);
  expect(output).toContain('/news.xml: ok, 3 found, 2 new');
  expect(output).toContain('/boja.xml: changed (status 404)');
  expect(code).toBe(1);
});
