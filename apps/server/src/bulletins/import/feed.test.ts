import { expect, it } from 'vitest';
import { titles } from '../testing/bulletins';
import { importingServer } from '../testing/importing';
import { atom, rss } from '../testing/sourceServer';
import { readFeedDate } from './feedDate';

const { sites, run, drafts, lastCheck } = await importingServer();

async function importNews(answer) {
  sites.pages['/news.xml'] = answer;
  await run();
  return drafts('news');
}

it('reads RSS as plain text, with its own link and date', async () => {
  const feed = rss(`<title>Becas &amp; ayudas</title><link>/avisos/1</link>
    <pubDate>Mon, 11 Jan 2027 09:30:00 +0100</pubDate>
    <description><![CDATA[<p>Un <b>a&ntilde;o</b></p><script>x()</script><p>1 &lt; 2</p>]]></description>`);
  expect(await importNews(feed)).toMatchObject([
    {
      title: 'Becas & ayudas',
      body: 'Un año\n\n1 < 2',
      publishedAt: '2027-01-11T08:30:00.000Z',
      sourceRef: `${sites.origin}/avisos/1`,
    },
  ]);
});

it("leaves Atom's plain text as it is", async () => {
  const feed = atom(`<id>1</id><title>Ratio &lt;b 25</title>
    <link rel="enclosure" href="/a.pdf"/><link href="/aviso"/>
    <published>2027-01-04T10:00:00Z</published><updated>2027-01-05T10:00:00Z</updated>
    <summary>Uno\n\nDos</summary>`);
  expect(await importNews(feed)).toMatchObject([
    {
      title: 'Ratio <b 25',
      body: 'Uno\n\nDos',
      publishedAt: '2027-01-04T10:00:00.000Z',
      sourceRef: `${sites.origin}/aviso`,
    },
  ]);
});

const ACCENTED = rss('<title>Educación añade</title>');

it.each([
  [
    'its declaration',
    Buffer.from(ACCENTED.replace('UTF-8', 'ISO-8859-1'), 'latin1'),
  ],
  ['a byte order mark', Buffer.from(`\ufeff${ACCENTED}`, 'utf16le')],
  [
    'the header',
    response =>
      response
        .setHeader('content-type', 'text/xml; charset=iso-8859-1')
        .end(ACCENTED, 'latin1'),
  ],
])('takes the charset from %s', async (_, answer) => {
  expect(titles(await importNews(answer))).toEqual(['Educación añade']);
});

it('cuts what is too long, and keeps only web links', async () => {
  const [item] = await importNews(
    rss(`<title>${'t'.repeat(2000)}</title><link>javascript:x()</link>
      <description>${'b '.repeat(20_000)}</description>`)
  );
  expect(item.title).toHaveLength(1000);
  expect(item.body).toHaveLength(20_000);
  expect(item.sourceRef).toBe(sites.origin);
});

it('keeps the good entries beside one that it cannot read, and retries that one', async () => {
  const feed = date =>
    rss(
      '<title>Buena</title>',
      `<title>Rara</title><pubDate>${date}</pubDate>`
    );
  expect(titles(await importNews(feed('ayer')))).toEqual(['Buena']);
  expect(await lastCheck('feed')).toMatchObject({ outcome: 'changed' });
  expect(await importNews(feed('2027-01-11'))).toHaveLength(2);
});

it.each([
  ['Mon, 1 Feb 2027 09:30:15 GMT', '2027-02-01T09:30:15.000Z'],
  ['Mon, 01 Feb 27 04:30 EST', '2027-02-01T09:30:00.000Z'],
  ['mié, 11 ago 2027 9:30:00 CEST', '2027-08-11T07:30:00.000Z'],
  ['2027-02-01T09:30:00.250+01:00', '2027-02-01T08:30:00.000Z'],
  ['2027-02-01T09:30:00', '2027-02-01T08:30:00.000Z'],
  ['01/02/2027', '2027-01-31T23:00:00.000Z'],
  ['2027-02-30T09:30:00Z', undefined],
  ['2027-02-01T39:30:00', undefined],
])('reads the date %s', (text, instant) => {
  expect(readFeedDate(text)?.toISOString()).toBe(instant);
});
