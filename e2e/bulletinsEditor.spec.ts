import {
  call,
  titles,
  WEDNESDAY,
} from '../apps/server/src/bulletins/testing/bulletins';
import {
  button,
  expect,
  field,
  heading,
  openAs,
  pill,
  test,
  text,
} from './support/test';

const checkbox = (page, name) => page.getByRole('checkbox', { name });

test('an editor writes, corrects, withdraws and republishes a call, with one push', async ({
  page,
  teacher,
  sample,
  server,
}) => {
  const ana = await teacher({ province: '14' });
  const notices = async () => {
    await server.drainJobs();
    return titles((await ana.get('/notifications')).items);
  };
  await openAs(page, await sample('editora'), '/editor');
  await button(page, 'Escribir convocatoria').click();
  await button(page, 'Guardar borrador').click();
  await expect(text(page, 'Elige una categoría')).toBeVisible();

  await field(page, 'Título').fill('Puestos de Córdoba');
  await pill(page, 'Sustituciones').click();
  await field(page, 'Provincia').selectOption('14');
  await field(page, 'Fecha de publicación').fill(WEDNESDAY);
  await field(page, 'Fin del plazo (opcional)').fill('2090-07-03');
  await field(page, 'Fuente').fill('SIPRI');
  await pill(page, 'Publicada').click();
  await checkbox(page, 'Avisar igualmente').click();
  await button(page, 'Publicar').click();
  await expect(text(page, /Indica la hora/)).toBeVisible();
  await field(page, 'Hora de cierre (peninsular)').fill('14:00');
  await button(page, 'Publicar').click();
  await expect(text(page, 'Publicada.')).toBeVisible();
  expect(await notices()).toEqual(['Puestos de Córdoba']);

  const [saved] = (await ana.get('/calls?q=puestos+cordoba')).items;
  expect(saved.closesAt).toBe('2090-07-03T12:00:00.000Z');
  await page.goto(`/app/calls/${saved.id}`);
  await expect(text(page, 'Hasta el 3 jul 2090, 14:00')).toBeVisible();
  await button(page, 'Corregir').click();
  await expect(text(page, /no habrá otro aviso/)).toBeVisible();
  await field(page, 'Título').fill('Plazas de Córdoba');
  await button(page, 'Guardar corrección').click();
  await expect(heading(page, 'Plazas de Córdoba')).toBeVisible();

  await button(page, 'Retirar').click();
  await expect(text(page, '¿Retirar la publicación?')).toBeVisible();
  await button(page, 'Retirar').last().click();
  await expect(text(page, /Retirada/)).toBeVisible();
  await page.goto('/app/editor');
  await checkbox(page, /Plazas de Córdoba/).click();
  await expect(text(page, /sin aviso/)).toBeVisible();
  await button(page, 'Publicar').click();
  await expect(text(page, 'Borrador publicado.')).toBeVisible();
  expect(await notices()).toEqual(['Puestos de Córdoba']);
});

test('an editor publishes and discards several drafts at once', async ({
  page,
  teacher,
  sample,
  server,
}) => {
  const [ana, editor] = [
    await teacher({ province: '02' }),
    await sample('editora'),
  ];
  const draft = { province: '02', publishedOn: WEDNESDAY, status: 'draft' };
  for (const title of ['Lote D', 'Lote C', 'Lote B', 'Lote A'])
    await editor.post('/calls', call({ ...draft, title }));
  await openAs(page, editor, '/editor');

  for (const name of [/Lote A/, /Lote B/]) await checkbox(page, name).click();
  await checkbox(page, 'Avisar igualmente').click();
  await button(page, 'Publicar').click();
  await expect(text(page, '2 borradores publicados.')).toBeVisible();

  for (const name of [/Lote C/, /Lote D/]) await checkbox(page, name).click();
  await button(page, 'Descartar').click();
  await expect(text(page, '¿Descartar 2 borradores?')).toBeVisible();
  await button(page, 'Descartar').last().click();
  await expect(button(page, /Lote/)).toHaveCount(0);
  await server.drainJobs();
  expect((await ana.get('/notifications')).items).toHaveLength(2);
  expect(titles((await editor.get('/calls?q=lote')).items)).toEqual([
    'Lote A',
    'Lote B',
  ]);
});

test('an editor saves a notice, reviews it and sees the sources', async ({
  page,
  sample,
}) => {
  await openAs(page, await sample('editora'), '/editor');
  await pill(page, /Noticias/).click();
  await button(page, 'Escribir noticia').click();
  await field(page, 'Título').fill('Aviso de comedores');
  await field(page, 'Texto').fill('Abren en octubre.');
  await field(page, 'Fuente').fill('https://educacion.example.test/1');
  await button(page, 'Guardar borrador').click();
  await button(page, /Aviso de comedores/).click();
  await pill(page, 'Publicada').click();
  await button(page, 'Publicar').click();

  await button(page, /Fuentes/).click();
  await expect(text(page, 'Desactivada')).toHaveCount(3);
  await page.goto('/app/news');
  await button(page, /Aviso de comedores/).click();
  await expect(text(page, 'Abren en octubre.')).toBeVisible();
});
