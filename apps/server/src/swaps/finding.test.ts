import { describe, expect, it } from 'vitest';
import { idsOf, MATCHES, MINE, swapMarket } from './testing/market';

const { publisher, crowd, teacher } = await swapMarket();
const keysOf = chains => chains.map(chain => idsOf(chain.offers).join());

describe('browsing', () => {
  it('reaches each of over 1,000 matches once, ahead of the rest', async () => {
    const ana = await publisher('18', ['41', '11'], {
      wantedMunicipality: '41091',
    });
    await crowd(600, '41', ['18']);
    await crowd(450, '11', ['18', '29']);
    await crowd(30, '29', ['18']);
    const listed = await ana.getAll('/swap-offers?limit=100');
    expect(new Set(idsOf(listed)).size).toBe(1080);
    expect(listed).toHaveLength(1080);
    expect(listed.findIndex(offer => !offer.isMatch)).toBe(1050);
  });

  it('needs no offer and no profile', async () => {
    const bea = await publisher('41', ['18']);
    const guest = await teacher({ profile: null });
    expect(await guest.getAll('/swap-offers')).toMatchObject([
      { id: bea.id, isMatch: false },
    ]);
    expect(await guest.getAll(MATCHES)).toEqual([]);
    expect(await guest.getAll('/swap-chains?length=4')).toEqual([]);
    expect((await guest.get('/swap-offers/outlook')).body.basis).toBeNull();
  });

  it('says how much closer a post is, and shows only a first name', async () => {
    const ana = await publisher('18', ['41'], {
      municipality: '18087',
      wantedMunicipality: '41091',
    });
    const bea = await publisher('41', ['18'], {
      municipality: '41091',
      wantedMunicipality: '18140',
    });
    const [match] = await ana.getAll(MATCHES);
    expect(match).toMatchObject({ firstName: 'Ana', distanceKm: 0 });
    expect(match.closerKm).toBeCloseTo(211, -1);
    expect(JSON.stringify(match)).not.toMatch(
      new RegExp(`Ana Prueba|18140|${bea.email}`)
    );
  });

  it.each([
    '/swap-offers?matchesOnly=quizá',
    '/swap-offers?cursor=e30',
    '/swap-chains?length=5',
    '/swap-chains?cursor=e30',
  ])('refuses %s', async url =>
    expect((await (await teacher()).get(url)).status).toBe(400)
  );
});

describe('chains', () => {
  it.each([3, 4])(
    'of %i spread their first page over many people',
    async length => {
      const ana = await publisher('18', ['18']);
      await crowd(300, '18', ['18']);
      const { items } = (
        await ana.get(`/swap-chains?length=${length}&limit=20`)
      ).body;
      for (let seat = 1; seat < length; seat++)
        expect(
          new Set(items.map(chain => chain.offers[seat].id)).size
        ).toBeGreaterThan(6);
    }
  );

  it('skip and repeat none when offers come and go between pages', async () => {
    const ana = await publisher('18', ['41']);
    await crowd(40, '41', ['29']);
    await crowd(35, '29', ['18']);
    const leaver = await publisher('41', ['29']);
    const url = '/swap-chains?length=3&limit=100';
    const first = (await ana.get(url)).body;
    await leaver.patch(MINE, { status: 'closed' });
    const lasting = keysOf(await ana.getAll(url));
    await crowd(3, '29', ['18']);

    const seen = keysOf(first.items);
    for (let { nextCursor } = first; nextCursor;) {
      const { body } = await ana.get(`${url}&cursor=${nextCursor}`);
      expect(body.items).not.toEqual([]);
      seen.push(...keysOf(body.items));
      nextCursor = body.nextCursor;
    }
    expect(lasting).toHaveLength(40 * 35);
    expect(new Set(seen).size).toBe(seen.length);
    expect(lasting.filter(key => !seen.includes(key))).toEqual([]);
  });

  it('are found on the first page behind a crowd of dead ends', async () => {
    const ana = await publisher('18', ['41']);
    const last = await publisher('11', ['18']);
    const middle = await publisher('29', ['11']);
    // These lead back only through the teacher who already has the first seat.
    await crowd(1500, '29', ['41']);
    const first = await publisher('41', ['29', '18']);
    const { body } = await ana.get('/swap-chains?length=4');
    expect(keysOf(body.items)).toEqual([
      idsOf([ana, first, middle, last]).join(),
    ]);
    expect(body.nextCursor).toBeNull();
  });
});

describe('the outlook', () => {
  it('counts matches, and hints at provinces with the same kind of post', async () => {
    const ana = await publisher('18', ['41'], { postKind: 'definitive' });
    await publisher('41', ['18'], { postKind: 'substitute' });
    await publisher('29', ['18'], { postKind: 'substitute' });
    await crowd(12, '21', ['18']);
    await crowd(2, '11', ['29']);
    const hints = [{ province: '21', count: 12 }];
    expect((await ana.get('/swap-offers/outlook')).body).toMatchObject({
      matchCount: 1,
      hints,
      demand: hints,
    });
    await ana.put(MINE, { ...ana.input, desiredProvinces: ['41', '21'] });
    expect((await ana.get('/swap-offers/outlook')).body).toMatchObject({
      matchCount: 13,
      hints: [],
    });
  });

  it('maps demand from the profile when there is no offer, up to a ceiling', async () => {
    await crowd(120, '41', ['18']);
    const { body } = await (await teacher()).get('/swap-offers/outlook');
    expect(body.demand).toEqual([{ province: '41', count: 100 }]);
  });
});
