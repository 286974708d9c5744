import { z } from '@trayecto/domain/common/zod';
import fc from 'fast-check';
import type { RouteEntry } from '../../platform/http/routeTable';
import type { Client } from '../../testing/client';
import { nameOf, type World } from './world';

export interface Input {
  id?: string;
  query?: unknown;
  body?: unknown;
}

export function send(client: Client, route: RouteEntry, input: Input = {}) {
  const path = route.url.replace(/:\w+/, encodeURIComponent(input.id ?? 'x'));
  const query = new URLSearchParams(input.query as Record<string, string>);
  return client.request({
    method: route.method as 'GET',
    url: `${path}?${query}`,
    payload: JSON.stringify(input.body),
    headers: { 'content-type': 'application/json' },
  });
}

function stringFor(schema: any, ids: string[]): fc.Arbitrary<string> {
  const { format, pattern, minLength, maxLength } = schema;
  if (format === 'uuid') return fc.constantFrom(...ids);
  if (format === 'date')
    return fc.constantFrom('1900-01-01', '2027-01-19', '2199-12-31');
  if (format === 'date-time')
    return fc.constantFrom('1900-01-01T00:00:00Z', '2027-01-19T10:00:00Z');
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return fc.oneof(
    fc.string({
      unit: 'grapheme',
      minLength,
      maxLength: Math.min(maxLength ?? 9, 20),
    }),
    fc.constantFrom(...ids),
    fc.constant('prueba@example.test')
  );
}

function arbitraryFor(schema: any, ids: string[]): fc.Arbitrary<unknown> {
  const next = (inner: unknown) => arbitraryFor(inner, ids);
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map(next));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if ('const' in schema) return fc.constant(schema.const);
  const { minimum: min = -99, maximum: max = 99 } = schema;
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {});
      return fc.record(
        Object.fromEntries(fields.map(([key, field]) => [key, next(field)])),
        { requiredKeys: schema.required ?? [] }
      );
    }
    case 'array':
      return fc.array(next(schema.items ?? {}), {
        minLength: schema.minItems,
        maxLength: Math.max(2, schema.minItems ?? 0),
      });
    case 'integer':
      return fc.integer({ min, max });
    case 'number':
      return fc.double({ min, max, noNaN: true });
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return stringFor(schema, ids);
  }
}

/** Seeded values that the schema accepts. Its cross-field rules may leave few. */
function valuesFor(schema: z.ZodType | undefined, ids: string[]): any[] {
  if (!schema) return [undefined];
  const json = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return fc
    .sample(arbitraryFor(json, ids), { seed: 2027, numRuns: 150 })
    .filter(
      value => schema.safeParse(value).success && !(value as any)?.cursor
    );
}

/** Inputs that pass a route's schemas: the fixtures' own first, then generated ones. */
export function validInputs(route: RouteEntry, world: World): Input[] {
  const queries = valuesFor(route.querystring, world.ids);
  const bodies = valuesFor(route.body, world.ids);
  const generated = Array.from(
    { length: bodies.length > 0 ? Math.max(queries.length, bodies.length) : 0 },
    (_, at) => ({
      query: queries[at % queries.length],
      body: bodies[at % bodies.length],
    })
  );
  const inputs = [
    ...world.calls.filter(call => call.route === route),
    ...generated,
  ];
  if (inputs.length === 0)
    throw new Error(`Call ${nameOf(route)} in its area's fixture`);
  return inputs;
}
