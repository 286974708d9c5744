import { expect, type Page } from '@playwright/test';
import { text } from './screen';

export const banner = (page: Page) =>
  text(page, 'Sin conexión. Los datos pueden estar desactualizados.');

/** Everything but the web build's own files, which a phone has installed. */
export const isApi = (url: URL) => !url.pathname.startsWith('/app');

export const cutApi = (page: Page) => page.route(isApi, call => call.abort());

/** Waits until the device's cache holds each of these texts. */
export async function untilStored(page: Page, ...texts: string[]) {
  for (const words of texts)
    await expect
      .poll(() => page.evaluate(() => Object.values(localStorage).join('')))
      .toContain(words);
}

/** The two screens that the web build fetches apart from the rest. */
export const untilScreensFetched = (page: Page) =>
  Promise.all(
    ['ServiceTimeScreen', 'RouteFormScreen'].map(async name => {
      const file = new RegExp(`/web/${name}-\\w+\\.js$`);
      await (await page.waitForResponse(file, { timeout: 60_000 })).finished();
    })
  );

export async function expectCutOff(page: Page, label: string) {
  await expect(
    page
      .getByRole('button', { name: label })
      .filter({ hasText: 'Sin conexión' })
      .first()
  ).toBeDisabled();
}
