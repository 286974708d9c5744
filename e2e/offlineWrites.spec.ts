import { resolvePath } from '../bench/screens/paths';
import { banner } from './support/offline';
import { publishRoute } from './support/rides';
import { messageBox, sendButton, twoTalking } from './support/talk';
import { button, expect, openAs, test, text } from './support/test';

/** Loses the network on a screen that is open, and gets it back. */
async function expectDisabledOffline(page, labels: string[]) {
  for (const label of labels)
    await expect(button(page, label).first()).toBeEnabled();
  await page.context().setOffline(true);
  for (const label of labels)
    await expect(
      button(page, new RegExp(`^${label}.*Sin conexión`)).first()
    ).toBeDisabled();
  await page.context().setOffline(false);
  await expect(banner(page)).toBeHidden();
}

const WRITES = {
  funcionario: {
    '/career': ['Exportar a CSV'],
    '/career/sync': ['Sincronizar ahora'],
    '/career/import': ['Elegir un archivo', 'Leer la tabla'],
    '/swaps/{/swap-offers}': ['Contactar con'],
    '/swaps/mine': ['Pausar', 'Cerrar oferta'],
    '/swaps/edit': ['Guardar'],
    '/rides/bookings': ['Cancelar reserva', 'Escribir a'],
  },
  conductora: { '/rides/mine': ['Aceptar', 'Rechazar'] },
  editora: {
    '/editor/calls/new': ['Guardar borrador'],
    '/editor/news/new': ['Guardar borrador'],
  },
};

for (const [name, screens] of Object.entries(WRITES))
  test(`offline, the writes of ${name} say "Sin conexión"`, async ({
    page,
    sample,
  }) => {
    const teacher = await sample(name);
    for (const [path, labels] of Object.entries(screens))
      await test.step(path, async () => {
        await openAs(page, teacher, await resolvePath(path, teacher.get));
        await expectDisabledOffline(page, labels);
      });
  });

test('offline, a route cannot be ended', async ({ page, teacher }) => {
  const driver = await teacher();
  await openAs(page, driver, `/rides/${(await publishRoute(driver)).id}`);
  await expectDisabledOffline(page, ['Cerrar ruta', 'Eliminar ruta']);
});

test('offline, drafts cannot be reviewed', async ({ page, sample }) => {
  await openAs(page, await sample('editora'), '/editor');
  await page
    .getByRole('checkbox', { name: /^Seleccionar:/ })
    .first()
    .click();
  await expectDisabledOffline(page, ['Publicar', 'Descartar']);
});

test('offline, a message waits in its box', async ({ page, teacher }) => {
  const { ana, path } = await twoTalking(teacher);
  await openAs(page, ana, path);
  await messageBox(page).fill('Hola');
  await page.context().setOffline(true);
  await expect(text(page, 'Sin conexión. Tu borrador')).toBeVisible();
  await expect(sendButton(page)).toBeDisabled();
  await page.context().setOffline(false);
  await expect(sendButton(page)).toBeEnabled();
});
