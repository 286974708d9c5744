import { resolvePath, SCREENS } from '../bench/screens/paths';
import { cutText, enlargeText } from './support/largeText';
import { button, expect, openAs, test, text } from './support/test';

test.beforeEach(({ page }) => enlargeText(page, 2));

async function expectTextFits(page, screen) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Cargando' })).toHaveCount(
    0
  );
  await page.evaluate(() => document.fonts.ready);
  // A list takes a frame or two to measure its rows. A real cut stays.
  await expect.poll(() => cutText(page), { message: screen }).toEqual([]);
}

test('large text fits Welcome', async ({ page }) => {
  await page.goto('/');
  await expect(text(page, /No está afiliada/)).toHaveCSS('font-size', '28px');
  await expectTextFits(page, '/welcome');
});

for (const [name, paths] of Object.entries(SCREENS))
  test(`large text fits the screens of ${name}`, async ({ page, sample }) => {
    const teacher = await sample(name);
    for (const path of paths) {
      await openAs(page, teacher, await resolvePath(path, teacher.get));
      await expectTextFits(page, path);
    }
  });

test('a long question keeps its answers in view', async ({ page, teacher }) => {
  await openAs(page, await teacher(), '/settings');
  await button(page, 'Eliminar mi cuenta').click();
  await expect(text(page, /No se puede deshacer/)).toBeInViewport({ ratio: 1 });
  for (const answer of ['Cancelar', 'Eliminar para siempre'])
    await expect(button(page, answer)).toBeInViewport({ ratio: 1 });
});
