import { errorSchema } from '@trayecto/domain/common/schemas';
import { z } from '@trayecto/domain/common/zod';
import { expect, it } from 'vitest';
import type { RouteEntry } from '../platform/http/routeTable';
import { send, validInputs, type Input } from './testing/requests';
import { fullServer, nameOf, type World } from './testing/world';

const GENERATED_PER_ROUTE = 12;

const asCursor = (key: unknown) =>
  Buffer.from(JSON.stringify(key)).toString('base64url');
const ID = '00000000-0000-4000-8000-000000000000';

// prettier-ignore
const BAD_VALUES = [
  undefined, null, true, {}, [], [[]], [null], -1, 0.5, 2 ** 31, 1e308, '', ' ',
  'NaN', '99999999999', 'a\0b', '\ud800', `'"%_\\&|!:(`, 'ñ'.repeat(30_000), ID,
  '2027-02-30', '0000-01-01', '9999-12-31', '0000-01-01T00:00:00Z', '25:61',
];
// prettier-ignore
const KEY_PARTS = [
  2 ** 53 - 1, -1, 0.5, 'a\0b', true, ID, '2027-02-30', '0000-01-01T00:00:00.000Z',
];
const BAD_CURSORS = [
  ...KEY_PARTS,
  ...KEY_PARTS.flatMap(part => [
    [part],
    [part, ID],
    ['2027-01-12T09:00:00.000Z', part],
    [part, part, ID],
  ]),
].map(asCursor);
const BAD_BODIES = ['{', '{"__proto__":{}}', `"${'a'.repeat(6_000_000)}"`];

const { app, populate } = await fullServer();

/** The value, with each of its parts and each field it might have, spoiled in turn. */
function* spoiled(value: any, schema: any = {}): Generator<unknown> {
  yield* BAD_VALUES;
  if (Array.isArray(value))
    for (const item of spoiled(value[0])) yield [item, ...value.slice(1)];
  else if (value && typeof value === 'object')
    for (const key of Object.keys({ ...schema.properties, ...value }))
      for (const field of spoiled(value[key])) yield { ...value, [key]: field };
}

const describe = (schema: z.ZodType) =>
  z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });

function* badInputs(route: RouteEntry, good: Input): Generator<Input> {
  if (route.url.includes(':'))
    for (const id of [ID, 'a\0b', '99999999999', "'"]) yield { ...good, id };
  const query = Object(good.query);
  const fields = route.querystring && describe(route.querystring).properties;
  for (const key of Object.keys(fields ?? {}))
    for (const value of key === 'cursor' ? BAD_CURSORS : BAD_VALUES)
      yield {
        ...good,
        query: { ...query, [key]: String(value).slice(0, 3000) },
      };
  if (route.body)
    for (const body of spoiled(good.body ?? {}, describe(route.body)))
      yield { ...good, body };
}

/** Who can call the route, and on what, so that bad input reaches its logic. */
async function reach(route: RouteEntry, world: World, input: Input) {
  const call = world.calls.find(each => each.route === route);
  const by =
    call?.by ?? (route.access === 'editor' ? world.editor : world.owner);
  if (call || !route.url.includes(':')) return { by, id: call?.id };
  for (const id of world.ids)
    if ((await send(by, route, { ...input, id })).status !== 404)
      return { by, id };
  return { by };
}

it.each(app.routeTable.map(route => [nameOf(route), route] as const))(
  '%s answers bad input with a clear refusal, never a 500',
  async (_name, route) => {
    const world = await populate();
    const valid = validInputs(route, world).slice(0, GENERATED_PER_ROUTE);
    const { by, id } = await reach(route, world, valid[0]);
    const inputs = valid.map(({ query, body }) => ({ id, query, body }));

    const answers = [];
    for (const input of [...badInputs(route, inputs[0]), ...inputs])
      answers.push({ input, ...(await send(by, route, input)) });
    for (const payload of route.body ? BAD_BODIES : [])
      answers.push({
        input: payload,
        ...(await by.request({
          method: route.method as 'POST',
          url: route.url.replace(/:\w+/, id ?? ID),
          headers: { 'content-type': 'application/json' },
          payload,
        })),
      });

    const faults = answers
      .filter(
        ({ status, body }) =>
          status === 500 ||
          (status >= 400 && !errorSchema.safeParse(body).success)
      )
      .map(({ input }) => JSON.stringify(input).slice(0, 400));
    expect(faults).toEqual([]);
  },
  240_000
);
