import axe from 'axe-core';
import { resolvePath, SCREENS } from '../bench/screens/paths';
import { expect, openAs, test } from './support/test';

async function seriousFindings(page, screen) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Cargando' })).toHaveCount(
    0
  );
  await page.evaluate(axe.source);
  const findings = [];
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await page.evaluate(async () => {
      await new Promise(resolve =>
        requestAnimationFrame(() => requestAnimationFrame(resolve))
      );
      return window.axe.run({ resultTypes: ['violations'] });
    });
    for (const { id, impact, nodes } of violations)
      if (impact === 'serious' || impact === 'critical')
        findings.push(
          `${screen} ${colorScheme} ${id}: ${nodes[0].html.slice(0, 160)}`
        );
  }
  return findings;
}

test('axe finds nothing serious on Welcome', async ({ page }) => {
  await page.goto('/');
  expect(await seriousFindings(page, '/welcome')).toEqual([]);
});

for (const [name, paths] of Object.entries(SCREENS))
  test(`axe finds nothing serious on the screens of ${name}`, async ({
    page,
    sample,
  }) => {
    test.slow();
    const teacher = await sample(name);
    const findings = [];
    for (const path of paths) {
      await openAs(page, teacher, await resolvePath(path, teacher.get));
      findings.push(...(await seriousFindings(page, path)));
    }
    expect(findings).toEqual([]);
  });
