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

// Tests share a server, so each takes an unlisted specialty of its own.
let nextSpecialty = 900;
const MINE = '/swap-offers/mine';

function market(teacher) {
  const specialty = String(nextSpecialty++);
  const join = (displayName, profile = {}) =>
    teacher({ displayName, specialty, ...profile });
  async function publish(name, province, desiredProvinces, extras = {}) {
    const one = await join(`${name} Prueba`, { province });
    const offer = await one.put(MINE, {
      body: '590',
      specialty,
      province,
      currentPost: `I.E.S. de ${name}`,
      desiredProvinces,
      ...extras,
    });
    return { ...one, offer };
  }
  return { specialty, join, publish };
}

const check = (page, name) => page.getByRole('checkbox', { name }).click();

test('acceptance check 7: swap match', async ({ page, teacher }) => {
  const { join, publish } = market(teacher);
  await publish('Berta', '41', ['18'], { municipality: '41093' });
  const ana = await join('Ana Prueba', {
    schoolName: 'I.E.S. del Genil',
    municipality: '18087',
  });
  await openAs(page, ana);
  await openTab(page, 'Permutas');
  await button(page, 'Publicar mi oferta').click();
  await expect(field(page, 'Puesto actual')).toHaveValue('I.E.S. del Genil');
  await button(page, /^Publicar$/).click();
  await expect(text(page, 'Indica qué tipo de puesto tienes')).toBeVisible();
  await pill(page, 'Destino definitivo').click();
  await check(page, 'Sevilla');
  await field(page, 'Quiero estar cerca de (opcional)').fill('dos hermanas');
  await button(page, /^Dos Hermanas/).click();
  await button(page, /^Publicar$/).click();

  const card = button(page, /Berta · Tomares/);
  await expect(card).toContainText('Está en Sevilla y quiere ir a Granada');
  await expect(card).toContainText(/Te acerca 19\d km a Dos Hermanas/);
  await card.click();
  await button(page, 'Contactar con Berta').click();
  await expect(heading(page, 'Berta')).toBeVisible();
  await expect(field(page, 'Mensaje')).toBeVisible();
});

test('acceptance check 8: paused offer hidden', async ({
  page,
  otherPage,
  teacher,
}) => {
  const { publish } = market(teacher);
  const berta = await publish('Berta', '41', ['18']);
  await openAs(page, await publish('Ana', '18', ['41']), '/swaps');
  await expect(button(page, /Berta/)).toBeVisible();

  await openAs(otherPage, berta, '/swaps');
  await button(otherPage, /Mi oferta/).click();
  await button(otherPage, 'Pausar').click();
  await expect(button(otherPage, 'Reanudar')).toBeVisible();

  await page.reload();
  await expect(text(page, 'Aún no hay coincidencias')).toBeVisible();
  await expect(button(page, /Berta/)).toHaveCount(0);
  await page.goto(`/app/swaps/${berta.offer.id}`);
  await expect(text(page, 'Esta oferta ya no está disponible')).toBeVisible();
});

test('a hint adds its province, and the dashboard shows the matches', async ({
  page,
  teacher,
}) => {
  const { publish } = market(teacher);
  await publish('Hugo', '21', ['18']);
  await publish('Irene', '21', ['18']);
  await openAs(page, await publish('Ana', '18', ['41']), '/swaps');
  await expect(
    page.getByRole('img', { name: 'Quién quiere ir a Granada' })
  ).toBeVisible();
  await button(page, 'Añade Huelva: 2 coincidencias más').click();
  await expect(button(page, /Hugo/)).toContainText('Coincide');
  await openTab(page, 'Inicio');
  await expect(button(page, /2\s*coincidencias de permuta/)).toBeVisible();
  await expect(button(page, /Irene · Huelva/)).toBeVisible();
});

test('chains say who moves where, and each member can be contacted', async ({
  page,
  teacher,
}) => {
  const { publish } = market(teacher);
  await publish('Berta', '41', ['29', '14']);
  await publish('Carlos', '29', ['18']);
  await publish('Diana', '14', ['29']);
  await openAs(page, await publish('Ana', '18', ['41']), '/swaps');
  await button(page, 'Buscar cadenas').click();
  await expect(text(page, /la Administración debe confirmar/)).toBeVisible();
  await expect(text(page, / vas? a /)).toHaveText([
    'Tú vas a Sevilla',
    'Berta va a Málaga',
    'Carlos va a Granada',
  ]);
  await pill(page, 'De cuatro').click();
  await button(page, 'Contactar con Diana').click();
  await expect(heading(page, 'Diana')).toBeVisible();
});

test('the filter sheet works without an offer', async ({ page, teacher }) => {
  const { join, publish } = market(teacher);
  await publish('Berta', '42', ['44']);
  await publish('Carlos', '42', ['18']);
  await openAs(page, await join('Ana'), '/swaps');
  await button(page, 'Filtrar ofertas').click();
  await field(page, 'Provincia del puesto').selectOption('42');
  await field(page, 'Provincia a la que quiere ir').selectOption('44');
  await button(page, /^Ver ofertas/).click();
  await expect(button(page, /· Soria/)).toHaveText([/Berta/]);
  await button(page, 'Quitar filtros').click();
  await expect(button(page, /Carlos · Soria/)).toBeVisible();
});

test('eligibility is unknown until the teacher opts in', async ({
  page,
  teacher,
}) => {
  const { publish } = market(teacher);
  const postKind = 'definitive';
  const berta = await publish('Berta', '41', ['18'], {
    postKind,
    facts: { twoYearsInPost: true },
  });
  await openAs(
    page,
    await publish('Ana', '18', ['41'], { postKind }),
    `/swaps/${berta.offer.id}`
  );
  const verdict = text(page, 'Lleváis al menos 2 años en él').locator('..');
  await expect(verdict).toContainText('Sin confirmar');
  await button(page, /Activa la orientación/).click();
  await check(page, /Comprobar los requisitos/);
  await page
    .getByRole('radiogroup', { name: /2 años/ })
    .getByRole('radio', { name: 'Sí' })
    .click();
  await button(page, 'Guardar').click();
  await expect(verdict).toContainText('Se cumple');
  await expect(button(page, /Faltan tus años de servicio/)).toBeVisible();
  await expect(text(page, /Real Decreto 1364\/2010/)).toBeVisible();
});

test('an old offer is renewed with one tap, and can be closed', async ({
  page,
  teacher,
  server,
}) => {
  const ana = await market(teacher).publish('Ana', '18', ['41']);
  await server.sql(
    `update swap_offers set updated_at = updated_at - interval '181 days' where id = '${ana.offer.id}'`
  );
  await openAs(page, ana, '/swaps');
  await expect(text(page, '¿Sigues buscando?')).toBeVisible();
  await button(page, 'Sí, renovar mi oferta').click();
  await button(page, /Mi oferta · Activa/).click();
  await button(page, 'Cerrar oferta').click();
  await button(page, 'Cerrar oferta').last().click();
  await expect(button(page, 'Volver a publicar')).toBeVisible();
  expect((await ana.get(MINE)).status).toBe('closed');
});
