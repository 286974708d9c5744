import type { z } from '@trayecto/domain/common/zod';
import type { Access, App } from '../area';

export interface RouteEntry {
  method: string;
  url: string;
  access?: Access;
  body?: z.ZodType;
  querystring?: z.ZodType;
  params?: z.ZodType;
}

declare module 'fastify' {
  interface FastifyInstance {
    /** Every API endpoint, for the tests and benchmarks that must miss none. */
    routeTable: RouteEntry[];
  }
}

export function recordRoutes(api: App): void {
  api.addHook('onRoute', ({ method: methods, url, config, schema }) => {
    const { body, querystring, params } = (schema ?? {}) as Partial<RouteEntry>;
    const access = config?.access;
    for (const method of [methods].flat())
      if (method !== 'HEAD')
        api.routeTable.push({ method, url, access, body, querystring, params });
  });
}
