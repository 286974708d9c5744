import { button, expect, openAs, openTab, pill, test } from './support/test';

const titles = page =>
  page.getByRole('heading').filter({ hasNotText: /Inicio|Hola/ });

test('the cards follow the status, the moment it changes', async ({
  page,
  teacher,
}) => {
  await openAs(page, await teacher({ status: 'active' }));
  await expect(titles(page)).toContainText([
    'Puesto actual',
    'Próximo festivo',
    'Viajes de hoy',
    'Convocatorias',
  ]);
  await expect(titles(page).first()).toHaveText('Puesto actual');
  await expect(
    page
      .getByRole('group', { name: 'Los próximos siete días' })
      .getByRole('button')
  ).toHaveCount(7);

  await openTab(page, 'Más');
  await button(page, /^Ajustes/).click();
  await button(page, /^Mi perfil/).click();
  await pill(page, /espera/i).click();
  await button(page, 'Guardar').click();
  await expect(button(page, /^Mi perfil/)).toBeVisible();
  await button(page, 'Volver').click();
  await openTab(page, 'Inicio');
  await expect(titles(page).first()).toHaveText('Convocatorias');
  await expect(titles(page).last()).toHaveText('Próximo festivo');
});
