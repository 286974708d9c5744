import {
  button,
  expect,
  field,
  heading,
  openAs,
  openTab,
  pill,
  test,
  text,
} from './support/test';

const TODAY = '2027-01-12T09:00:00Z';

const day = (page, name) => button(page, new RegExp(`^\\p{L}+, ${name}`, 'u'));

const colourOf = cell =>
  cell.evaluate(element => getComputedStyle(element.firstElementChild).color);

async function goForward(page, months) {
  for (let month = 0; month < months; month++)
    await button(page, 'Mes siguiente').click();
}

test.beforeEach(({ page }) => page.clock.install({ time: TODAY }));

test('9. Regional holidays', async ({ page, teacher }) => {
  await openAs(page, await teacher({ province: '18' }));
  await openTab(page, 'Más');
  await button(page, /^Calendario/).click();
  await expect(text(page, 'Calendario laboral de Granada')).toBeVisible();
  await expect(text(page, /No es el escolar/)).toBeVisible();
  await goForward(page, 2);

  const regional = button(page, 'Festivo autonómico: Día de Andalucía');
  const national = button(page, 'Festivo nacional: Viernes Santo');
  const cells = [regional, national, day(page, '2 de marzo')];
  expect(new Set(await Promise.all(cells.map(colourOf))).size).toBe(3);
  const shapeOf = async cell => (await cell.innerText()).replace(/\d/g, '');
  expect(await shapeOf(regional)).not.toBe(await shapeOf(national));
  await expect(page.getByRole('group', { name: 'Leyenda' })).toContainText(
    /Nacional.*Autonómico/
  );

  await expect(heading(page, 'Puentes de 2027')).toBeVisible();
  await expect(text(page, 'Del 27 de febrero al 1 de marzo')).toBeVisible();
  await expect(text(page, 'Del 25 al 28 de marzo')).toBeVisible();
  await expect(text(page, '4 días, si libras el lunes 11')).toBeVisible();
});

test('weeks start on Monday, in days that a thumb can hit', async ({
  page,
  teacher,
}) => {
  await openAs(page, await teacher(), '/calendar');
  const monday = await button(page, 'lunes, 4 de enero').boundingBox();
  const sunday = await button(page, 'domingo, 10 de enero').boundingBox();
  expect(sunday.y).toBe(monday.y);
  expect(Math.min(monday.width, monday.height)).toBeGreaterThanOrEqual(44);
  await expect(button(page, 'martes, 12 de enero. hoy')).toBeVisible();
  await expect(button(page, /En qué municipio trabajas/)).toBeVisible();
});

test("a town's day counts for its own teachers and is named to the rest", async ({
  page,
  teacher,
  sample,
}) => {
  const editor = await sample('editora');
  await editor.post('/holidays', {
    municipality: '18140',
    date: '2027-01-15',
    name: 'San Mauro',
  });

  await openAs(page, await teacher({ municipality: '18087' }));
  await expect(text(page, 'Día de Andalucía')).toBeVisible();
  await expect(day(page, '15 de enero$')).toBeVisible();
  await day(page, '15 de enero').click();
  await expect(heading(page, 'Viernes, 15 de enero')).toBeVisible();
  await expect(text(page, /Motril/)).toBeVisible();
  await expect(text(page, 'Del 15 al 17 de enero')).toBeHidden();

  await openAs(page, await teacher({ municipality: '18140' }));
  await expect(button(page, /Festivo local en Motril/).first()).toBeVisible();
  await button(page, 'Próximo festivo').click();
  await expect(text(page, 'Local de Motril')).toBeVisible();
  await expect(
    button(page, 'Festivo local en Motril: San Mauro')
  ).toBeVisible();
  await expect(text(page, 'Del 15 al 17 de enero')).toBeVisible();
});

test('a year with no official table says so', async ({ page, teacher }) => {
  await openAs(page, await teacher(), '/calendar?day=2031-03-03');
  await expect(text(page, 'Sin calendario oficial de 2031')).toBeVisible();
  await expect(heading(page, /Puentes/)).toBeHidden();
  await button(page, 'Ir a hoy').click();
  await expect(heading(page, 'Puentes de 2027')).toBeVisible();
});

test('an editor adds, corrects and removes local days', async ({
  page,
  sample,
}) => {
  const editor = await sample('editora');
  const stored = async () =>
    (await editor.get('/holidays?province=29&year=2027')).items
      .filter(holiday => holiday.locality === 'Ronda')
      .map(holiday => `${holiday.date} ${holiday.name}`);
  const [, second] = await stored();

  await openAs(page, editor, '/editor/holidays');
  await field(page, 'Provincia').selectOption('29');
  await expect(pill(page, '2027')).toBeChecked();
  await field(page, 'Buscar un municipio').fill('ronda');
  await button(page, /^Eliminar el .* en Ronda/)
    .first()
    .click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Eliminar' })
    .click();
  await expect(button(page, /^Ronda/)).toHaveCount(1);
  expect(await stored()).toEqual([second]);

  await button(page, /^Ronda/).click();
  await field(page, 'Fecha').fill('2027-09-03');
  await field(page, 'Nombre de la fiesta').fill('Pedro Romero');
  await button(page, 'Guardar').click();
  await expect(button(page, /3 de septiembre · Pedro Romero/)).toBeVisible();

  await button(page, 'Añadir un festivo').click();
  await button(page, 'Guardar').click();
  await expect(text(page, 'Elige un municipio de la lista')).toBeVisible();
  await field(page, 'Municipio').fill('ronda');
  await button(page, 'Ronda Málaga').click();
  await field(page, 'Fecha').fill('2027-09-03');
  await field(page, 'Nombre de la fiesta').fill('La Paz');
  await button(page, 'Guardar').click();
  await expect(text(page, /ya tiene un festivo ese día/)).toBeVisible();
  await field(page, 'Fecha').fill('2027-01-25');
  await button(page, 'Guardar').click();
  await expect(button(page, /25 de enero · La Paz/)).toBeVisible();
  expect(await stored()).toEqual([
    '2027-01-25 La Paz',
    '2027-09-03 Pedro Romero',
  ]);
});
