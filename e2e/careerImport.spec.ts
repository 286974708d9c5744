import { readFile } from 'node:fs/promises';
import { addRecords, days, period, total } from './support/career';
import {
  button,
  expect,
  field,
  openAs,
  pill,
  test,
  text,
} from './support/test';

async function choose(page, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Elegir un archivo').click();
  await (await chooser).setFiles({ name, mimeType: 'text/csv', buffer });
}

const recordsOf = async teacher =>
  (await teacher.get('/service-records')).items;

test('a file from Spanish Excel is previewed, and saved only when confirmed', async ({
  page,
  teacher,
}) => {
  const ana = await teacher();
  await openAs(page, ana, '/career');
  await button(page, 'Importar un archivo').click();
  const csv =
    'Centro;Desde;Hasta\r\nIES Zaidín;01/09/24;10/09/24\r\nIES Cañada;5-sep-2024;15-sep-2024\r\n';
  await choose(page, 'servicios.csv', Buffer.from(csv, 'latin1'));

  await expect(text(page, 'IES Cañada')).toBeVisible();
  await expect(text(page, /suman 15 días/)).toBeVisible();
  expect(await recordsOf(ana)).toEqual([]);
  await button(page, 'Guardar 2 registros').click();
  await expect(total(page)).toHaveText(days(15));
});

test('a pasted table is saved as the type that the teacher chooses', async ({
  page,
  teacher,
}) => {
  const ana = await teacher();
  await openAs(page, ana, '/career/import');
  await field(page, 'Tabla copiada').fill(
    'Centro\tDesde\tHasta\nIES Zaidín\t1/10/2024\t20/10/2024'
  );
  await button(page, 'Leer la tabla').click();
  await pill(page, 'Nombramientos').click();
  await expect(pill(page, 'Nombramientos')).toBeChecked();
  await button(page, 'Guardar 1 registro').click();

  await expect(text(page, '1 nombramiento no cuenta')).toBeVisible();
  expect(await recordsOf(ana)).toMatchObject([
    { type: 'assignment', source: 'manual', endDate: '2024-10-20' },
  ]);
});

test('what cannot be read is named, and nothing typed is lost', async ({
  page,
  teacher,
}) => {
  await openAs(page, await teacher(), '/career/import');
  const table = 'Centro;Desde;Hasta\nIES Zaidín;31/02/2024;20/10/2024';
  await field(page, 'Tabla copiada').fill(table);
  await button(page, 'Leer la tabla').click();
  await expect(page.getByRole('alert')).toContainText(/fila 2.*31\/02\/2024/i);
  await expect(field(page, 'Tabla copiada')).toHaveValue(table);

  await choose(page, 'enorme.csv', Buffer.alloc(6 * 1024 * 1024, 'a'));
  await expect(page.getByRole('alert')).toHaveText(
    '«enorme.csv» ocupa más de 5 MB.'
  );
});

test('the export keeps the mark that Excel needs, and imports back unchanged', async ({
  page,
  teacher,
}) => {
  const ana = await teacher();
  await addRecords(ana, period('2024-09-01', '2024-09-10', { note: '=1+1' }));
  await openAs(page, ana, '/career');
  const download = page.waitForEvent('download');
  await button(page, 'Exportar a CSV').click();
  const file = await readFile(await (await download).path());
  expect(file.toString()).toMatch(/^\ufeff[^\ufeff]*Matemáticas/);

  await button(page, 'Añadir o sincronizar').click();
  await button(page, 'Importar un archivo').click();
  await choose(page, 'copia.csv', file);
  await expect(text(page, 'Ya lo tienes')).toBeVisible();
  await expect(button(page, 'Nada nuevo que guardar')).toBeDisabled();
});
