import { madridInstant } from '@trayecto/domain/common/madrid';
import {
  bookSeat,
  confirmWith,
  newSchool,
  NEXT_MONDAY,
  pickPlace,
  publishRoute,
} from './support/rides';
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

test('a driver publishes a route, and reorders its stops by button and by dragging', async ({
  page,
  teacher,
}) => {
  const driver = await teacher();
  const stored = async () => (await driver.get('/routes/mine')).items[0];
  const stops = async () =>
    (await stored()).stops.map(stop => `${stop.label} ${stop.offsetMin}`);
  await openAs(page, driver, '/rides/mine');
  await button(page, 'Publicar una ruta').click();
  await field(page, 'Origen').fill('Mi casa');
  await button(page, /^Publicar$/).click();
  await expect(text(page, 'Elige un lugar de la lista')).toBeVisible();

  await pickPlace(page, 'Origen', 'Antequera');
  await field(page, 'Centro de destino').fill(newSchool());
  await pickPlace(page, 'Municipio del centro', 'Ronda');
  await field(page, 'Coste por persona y trayecto (€)').fill('2,50');
  for (const town of ['Teba', 'Campillos']) {
    await button(page, 'Añadir parada').click();
    await pickPlace(page, 'Lugar de la parada', town);
    await button(page, 'Hecho').click();
  }
  await button(page, 'Subir Campillos').click();
  await button(page, /^Publicar$/).click();
  await expect(text(page, 'Conduces tú · 2,50 € por trayecto')).toBeVisible();
  expect(await stops()).toEqual(['Antequera 0', 'Campillos 10', 'Teba 20']);
  expect(await stored()).toMatchObject({ municipalityName: 'Ronda' });

  await button(page, 'Editar ruta').click();
  const handle = page.getByTestId('drag Campillos');
  await handle.hover();
  const { x, y, height } = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 20, y + height * 1.7, { steps: 30 });
  await page.mouse.up();
  await expect(button(page, 'Subir Teba')).toBeDisabled();
  await button(page, 'Guardar').click();
  await expect.poll(stops).toEqual(['Antequera 0', 'Teba 10', 'Campillos 20']);
});

test('a passenger asks for a round trip; the driver answers and writes; the passenger cancels', async ({
  page,
  otherPage,
  teacher,
}) => {
  const driver = await teacher({ displayName: 'Carmen Secreta' });
  const route = await publishRoute(driver);
  await openAs(page, await teacher({ displayName: 'Pablo Prueba' }), '/rides');
  await pickPlace(page, 'Centro o destino', 'Huéscar');
  await field(page, 'Día (opcional)').fill(NEXT_MONDAY);
  await expect(
    page.getByRole('img', { name: 'Mapa de las paradas' })
  ).toContainText('Cúllar');
  await field(page, 'Centro o destino').fill(route.schoolName);
  await button(page, new RegExp(`${route.schoolName}.*Lunes`)).click();
  await expect(
    text(page, 'Conduce Carmen · 2,50 € por trayecto')
  ).toBeVisible();

  await pill(page, /^Vuelta$/).click();
  await expect(pill(page, /Baza|Cúllar/)).toHaveText([/Cúllar/, /Baza/]);
  await pill(page, 'Ida y vuelta').click();
  await pill(page, 'Cúllar 07:50').click();
  await button(page, 'Pedir plaza en Cúllar').click();
  await button(page, 'Has pedido plaza').click();
  await expect(text(page, /^Pendiente$/)).toHaveCount(2);

  await openAs(otherPage, driver);
  await button(otherPage, 'Tienes solicitudes sin responder').click();
  await button(otherPage, 'Aceptar').first().click();
  await expect(text(otherPage, 'Aceptada')).toBeVisible();
  await button(otherPage, 'Rechazar').click();
  await expect(text(otherPage, 'Rechazada')).toBeVisible();
  await button(otherPage, 'Escribir a Pablo').first().click();
  await field(otherPage, 'Mensaje').fill('Te recojo en la plaza');
  await button(otherPage, 'Enviar').click();

  await page.reload();
  await expect(text(page, 'Aceptada')).toBeVisible();
  await button(page, 'Cancelar reserva').click();
  await confirmWith(page, 'Cancelar reserva');
  await expect(text(page, 'Cancelada')).toBeVisible();
  await button(page, 'Escribir a Carmen').first().click();
  await expect(heading(page, 'Carmen')).toBeVisible();
  await expect(text(page, 'Te recojo en la plaza')).toBeVisible();
});

test('an edit that would strand a passenger is refused with the reason', async ({
  page,
  teacher,
}) => {
  const driver = await teacher();
  const route = await publishRoute(driver);
  await bookSeat(await teacher(), route, driver);
  await openAs(page, driver, `/rides/edit?id=${route.id}`);
  await button(page, 'Quitar Cúllar').click();
  await button(page, 'Guardar').click();
  await expect(text(page, /No puedes quitar la parada «Cúllar»/)).toBeVisible();
});

test('"near me" finds the routes that pass by', async ({
  page,
  context,
  teacher,
}) => {
  const stops = [{ label: 'Ayamonte', lat: 37.21, lng: -7.41, offsetMin: 0 }];
  const route = await publishRoute(await teacher(), {
    originLabel: 'Ayamonte',
    stops,
  });
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 37.2, longitude: -7.35 });
  await openAs(page, await teacher(), '/rides');
  await page.getByRole('checkbox', { name: 'Cerca de mí' }).click();
  await expect(button(page, /Conduce/)).toHaveText([
    new RegExp(route.schoolName),
  ]);
});

test('offline, a route can be read but not booked', async ({
  page,
  context,
  teacher,
}) => {
  const route = await publishRoute(await teacher());
  await openAs(page, await teacher(), `/rides/${route.id}`);
  await expect(button(page, 'Pedir plaza')).toBeEnabled();
  await context.setOffline(true);
  await expect(
    button(page, 'Pedir plaza en Baza · Sin conexión')
  ).toBeDisabled();
});

test("the dashboard shows today's rides to the driver and the passenger", async ({
  page,
  teacher,
  server,
}) => {
  const [driver, passenger] = [await teacher(), await teacher()];
  await bookSeat(passenger, await publishRoute(driver), driver);
  const morning = madridInstant(NEXT_MONDAY, '06:00');
  await server.setClock(morning.toISOString());
  await page.clock.install({ time: morning });
  await openAs(page, driver);
  await expect(button(page, /Ida 07:30.*con 1 pasajero/)).toBeVisible();
  await expect(button(page, /Vuelta 14:45.*sin pasajeros/)).toBeVisible();
  await openAs(page, passenger);
  await expect(button(page, /Ida 07:50.*De Cúllar a .*Aceptada/)).toBeVisible();
});
