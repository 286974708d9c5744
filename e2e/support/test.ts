import { test as base, expect, type Page } from '@playwright/test';
import { startServer, type Server } from './server';
import { createTeacher, sampleTeacher, type Teacher } from './teachers';

export const test = base.extend<
  {
    teacher: (profile?: object) => Promise<Teacher>;
    /** `interina`, `funcionario`, `conductora` or `editora`. */
    sample: (name: string) => Promise<Teacher>;
    /** Another teacher's phone. */
    otherPage: Page;
  },
  { serverEnv: Record<string, string>; server: Server }
>({
  serverEnv: [{}, { scope: 'worker', option: true }],
  server: [
    async ({ serverEnv }, provide) => {
      const server = await startServer(serverEnv);
      await provide(server);
      server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: async ({ server }, provide) => {
    await provide(server.origin);
    await server.setClock();
  },
  page: async ({ page }, provide) => {
    const crashes = [];
    page.on('pageerror', error => crashes.push(error.message));
    await provide(page);
    expect(crashes).toEqual([]);
  },
  otherPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
  teacher: ({ server }, provide) =>
    provide(profile => createTeacher(server.origin, profile)),
  sample: ({ server }, provide) =>
    provide(name => sampleTeacher(server.origin, name)),
});

export { expect };
export * from './screen';
export { openAs } from './teachers';
