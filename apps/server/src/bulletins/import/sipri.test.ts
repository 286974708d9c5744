import { expect, it } from 'vitest';
import { importingServer } from '../testing/importing';
import { sipriPosts } from '../testing/sourceServer';

const { sites, run, drafts, lastCheck } = await importingServer();

const MATHS = '00590006 - MATEMÁTICAS P.E.S.';
const POSTS = sipriPosts(
  ['Cádiz', '00597FPB - BÁSICA'],
  ['Cádiz', MATHS],
  ['CADIZ', MATHS],
  ['Jaén', MATHS]
);
const sipriRequests = () =>
  sites.requests.filter(({ url }) => url.startsWith('/sipri'));

it('makes a call for each province and date, with its posts by specialty', async () => {
  sites.openSipriCall('14 DE ENERO DE 2027', POSTS);
  await run();
  expect(await drafts('calls')).toMatchObject([
    {
      province: '11',
      category: 'sub_list',
      title: 'Vacantes y sustituciones del 14/01/2027: 3 puestos en Cádiz',
      summary: expect.stringMatching(
        /\n2 × MATEMÁTICAS P.E.S. \(00590006\)\n1 × BÁSICA \(00597FPB\)$/
      ),
      publishedOn: '2027-01-14',
      isTueThu: true,
      sourceRef: sites.env.SIPRI_URL,
    },
    { province: '23', title: expect.stringContaining('1 puesto en Jaén') },
  ]);
  expect(sipriRequests()).toMatchObject([
    { method: 'GET', url: '/sipri/plazas/plaza' },
    {
      method: 'POST',
      url: '/sipri/plazas/buscarjson',
      body: 'pos=0',
      headers: {
        cookie: 'JSESSIONID=abc',
        'x-requested-with': 'XMLHttpRequest',
      },
    },
  ]);

  await run();
  sites.openSipriCall('20 DE ENERO DE 2027', POSTS);
  await run();
  expect(await drafts('calls')).toHaveLength(4);
});

it('asks for no posts between calls', async () => {
  await run();
  expect(await lastCheck('sipri')).toMatchObject({ outcome: 'ok', found: 0 });
  expect(sipriRequests()).toHaveLength(1);
});

it.each(['convocados', 'adjudicaciones'])(
  'never opens %s, even when sent there',
  async name => {
    sites.pages['/sipri/plazas/plaza'] = response =>
      response.writeHead(302, { location: `/sipri/${name}/lista` }).end();
    await run();
    expect(await lastCheck('sipri')).toMatchObject({ outcome: 'changed' });
    expect(sipriRequests()).toHaveLength(1);
  }
);

it.each([
  ['31 DE FEBRERO DE 2027', POSTS],
  ['14 DE ENERO DE 2027', '<p>Sesión caducada</p>'],
  ['14 DE ENERO DE 2027', POSTS.replaceAll('Puesto', 'Plaza')],
  ['14 DE ENERO DE 2027', POSTS.replace('Jaén', 'Atlántida')],
])(
  'writes no summary from an answer that has changed (%#)',
  async (day, posts) => {
    sites.openSipriCall(day, posts);
    await run();
    expect(await lastCheck('sipri')).toMatchObject({ outcome: 'changed' });
    expect(await drafts('calls')).toEqual([]);
  }
);
