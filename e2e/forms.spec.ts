import { button, expect, field, openAs, test, text } from './support/test';

test.use({ locale: 'en-US' });

test('days are typed and picked in Spanish in an English browser', async ({
  page,
  teacher,
}) => {
  const ana = await teacher();
  await openAs(page, ana, '/career/new');
  await field(page, 'Centro').fill('IES Alhambra');
  await field(page, 'Fecha de inicio').pressSequentially('02092024');
  await field(page, 'Fecha de fin').pressSequentially('1609');
  await button(page, 'Guardar').click();
  await expect(text(page, 'La fecha no es válida')).toBeVisible();

  await button(page, 'Fecha de fin: abrir el calendario').click();
  await expect(button(page, 'domingo, 1 de septiembre')).toBeDisabled();
  await button(page, 'lunes, 16 de septiembre').click();
  await expect(field(page, 'Fecha de fin')).toHaveValue('16/09/2024');
  await button(page, 'Guardar').click();
  await expect(text(page, 'Registro guardado')).toBeVisible();
  expect((await ana.get('/service-records')).items).toMatchObject([
    { startDate: '2024-09-02', endDate: '2024-09-16' },
  ]);
});

test('a refused form shows its first faulty field', async ({
  page,
  teacher,
}) => {
  await openAs(page, await teacher(), '/rides/edit');
  await expect(field(page, 'Hora de vuelta')).toHaveValue('14:45');
  await button(page, 'Añadir parada').scrollIntoViewIfNeeded();
  await expect(field(page, 'Origen')).not.toBeInViewport();
  await button(page, 'Publicar').click();
  await expect(field(page, 'Origen')).toBeInViewport();
});
