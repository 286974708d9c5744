import { describe, expect, it } from 'vitest';
import { updateAccount } from '../accounts/accounts';
import { MESSAGE, OWNER_NAME } from './testing/marks';
import { send, validInputs } from './testing/requests';
import { everyRow } from './testing/tables';
import { fullServer, nameOf } from './testing/world';

const PUBLIC = [
  'GET /auth/options',
  'GET /disclaimer',
  'GET /health',
  'GET /legal',
  'POST /auth/forgot',
  'POST /auth/google',
  'POST /auth/login',
  'POST /auth/reset',
  'POST /auth/sample',
  'POST /auth/signup',
];
const BEFORE_ACCEPTING = [
  'DELETE /account',
  'GET /account',
  'GET /account/export',
  'POST /account/disclaimer',
  'POST /auth/logout',
];
/** Routes on which any teacher may name something that is not theirs. */
const SHARED =
  /^GET \/(swap-offers|routes|calls|news)\/:id|^DELETE \/blocks\/:id$/;

const { app, ctx, guest, teacher, withToken, populate } = await fullServer();
const world = await populate();

const closed = app.routeTable.filter(route => !PUBLIC.includes(nameOf(route)));
const named = (routes: typeof closed) =>
  routes.map(route => [nameOf(route), route] as const);

const SURNAME = OWNER_NAME.split(' ')[1];
const PRIVATE = new RegExp(
  ['secreto ', MESSAGE, SURNAME, world.owner.email].join('|'),
  'i'
);

it.each(named(closed))('%s needs a session', async (_name, route) => {
  for (const client of [guest, withToken('inventado')])
    expect((await send(client, route)).status).toBe(401);
});

it('stops a teacher with an old disclaimer everywhere but on the way out', async () => {
  const open: string[] = [];
  for (const route of closed) {
    const outdated = await teacher();
    await updateAccount(ctx.db, outdated.uid, { disclaimerVersion: 'old' });
    const { body } = await send(outdated, route);
    if (body.code !== 'DISCLAIMER_REQUIRED') open.push(nameOf(route));
  }
  expect(open.sort()).toEqual(BEFORE_ACCEPTING);
});

it('refuses a non-editor all that is for editors, or that the fixtures left to one', async () => {
  const forEditors = closed.filter(
    route =>
      route.access === 'editor' ||
      world.calls.some(call => call.route === route && call.by === world.editor)
  );
  expect(forEditors.length).toBeGreaterThan(0);
  for (const route of forEditors)
    expect((await send(world.owner, route)).status, nameOf(route)).toBe(403);
});

describe('another teacher', () => {
  const forTeachers = closed.filter(({ access }) => access !== 'editor');
  const withId = forTeachers.filter(({ url }) => url.includes(':'));
  const theirRows = async () =>
    Object.values(await everyRow(ctx.db))
      .flat()
      .filter(row => world.ids.some(id => row.includes(id)));

  it.each(named(withId))('gets nowhere with %s', async (name, route) => {
    const stranger = await teacher();
    const [input] = validInputs(route, world);
    const before = await theirRows();
    for (const id of world.ids) {
      const { status, body } = await send(stranger, route, { ...input, id });
      if (!SHARED.test(name)) expect(status, id).toBe(404);
      expect(JSON.stringify(body)).not.toMatch(PRIVATE);
    }
    expect(await theirRows()).toEqual(expect.arrayContaining(before));
  });

  it.each(named(forTeachers.filter(({ method }) => method === 'GET')))(
    'sees nothing private in %s',
    async (_name, route) => {
      const stranger = await teacher();
      for (const input of [{}, ...validInputs(route, world).slice(0, 30)]) {
        const { body } = await send(stranger, route, input);
        expect(JSON.stringify(body)).not.toMatch(PRIVATE);
      }
    }
  );

  // Without this, a route that no fixture reaches would pass for a closed one.
  it.each(named(withId))('is alone in not finding %s', async (_name, route) => {
    const own = await populate();
    const [input] = validInputs(route, own);
    for (const id of own.ids)
      if ((await send(own.owner, route, { ...input, id })).status !== 404)
        return;
    expect.fail("Give the owner such a resource in its area's fixture");
  });
});
