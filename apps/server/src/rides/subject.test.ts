import { expect, it } from 'vitest';
import { testServer } from '../testing/harness';
import { refusal, ridesOf } from './testing/rides';

const { teacher } = await testServer();
const ride = ridesOf({ teacher });

const contact = (who, route, withUid?: string) =>
  who.post('/conversations', {
    contextType: 'route',
    contextId: route.id,
    withUid,
  });

it('gives a driver and a passenger one conversation, whoever starts it', async () => {
  const { driver, route, pending } = await ride();
  const { passenger } = await pending();
  const started = await contact(driver, route, passenger.uid);
  expect(started.status).toBe(201);
  expect(await contact(passenger, route)).toMatchObject({
    status: 200,
    body: { id: started.body.id },
  });
});

it('lets a driver write first only to those who asked for a seat', async () => {
  const [{ driver, route }, ana] = [await ride(), await teacher()];
  expect(await contact(driver, route)).toMatchObject(
    refusal(400, 'INVALID', { field: 'withUid' })
  );
  expect((await contact(driver, route, ana.uid)).status).toBe(404);
  expect((await contact(ana, route)).status).toBe(201);
  expect((await contact(driver, route, ana.uid)).status).toBe(200);
});

it("starts none on a closed route but its passengers', and outlives the route", async () => {
  const { driver, route, url, pending } = await ride();
  const { passenger } = await pending();
  await driver.post(`${url}/close`);
  expect(await contact(await teacher(), route)).toMatchObject(
    refusal(409, 'ROUTE_CLOSED')
  );
  const { body } = await contact(passenger, route);
  expect(JSON.stringify(body)).toContain('Granada – CEIP Las Dunas');
  await driver.delete(url);
  const after = await passenger.get(`/conversations/${body.id}`);
  expect(JSON.stringify(after.body)).toContain('Ruta eliminada');
});
