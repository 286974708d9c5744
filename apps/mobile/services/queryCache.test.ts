import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { SESSION } from '@/testing/account';
import { createQueryCache, KEPT_OFFLINE } from './queryCache';
import { beginSession } from './session';

/** Fills a cache, stores it, and opens it in a new client a week later. */
async function afterAWeek(fill) {
  jest.useFakeTimers();
  await beginSession(SESSION);
  const before = createQueryCache(SESSION.uid);
  await fill(before.client);
  await persistQueryClientSave({
    queryClient: before.client,
    ...before.persistOptions,
  });
  jest.setSystemTime(Date.now() + 7 * 86_400_000);
  const after = createQueryCache(SESSION.uid);
  await persistQueryClientRestore({
    queryClient: after.client,
    ...after.persistOptions,
  });
  return after.client;
}

it('keeps only allowed queries, and those even after a failed refresh', async () => {
  const client = await afterAWeek(async before => {
    const kept = {
      queryKey: ['kept'],
      staleTime: 0,
      retry: false,
      ...KEPT_OFFLINE,
    };
    await before.prefetchQuery({ ...kept, queryFn: () => 'good' });
    await before.prefetchQuery({
      ...kept,
      queryFn: () => Promise.reject(new Error('down')),
    });
    await before.prefetchQuery({
      queryKey: ['other'],
      queryFn: () => 'private',
    });
  });
  expect(client.getQueryState(['kept'])).toMatchObject({
    status: 'success',
    data: 'good',
  });
  expect(client.getQueryData(['other'])).toBeUndefined();
});

it('stores 500 items of 5 KB whole, in values under 2 MB', async () => {
  const news = Array.from({ length: 500 }, (_, id) => ({
    id,
    body: 'año 😀 €'.repeat(600),
  }));
  const client = await afterAWeek(before =>
    before.prefetchQuery({
      queryKey: ['news'],
      queryFn: () => news,
      ...KEPT_OFFLINE,
    })
  );
  expect(client.getQueryData(['news'])).toEqual(news);
  for (const value of Object.values(AsyncStorage.__INTERNAL_MOCK_STORAGE__)) {
    expect(Buffer.byteLength(value)).toBeLessThan(2_000_000);
    expect(value.isWellFormed()).toBe(true);
  }
});
