import type { InjectOptions } from 'fastify';
import type { App } from '../platform/area';
import type { TestClock } from './testClock';

export interface Answer {
  status: number;
  body: any;
  headers: Record<string, unknown>;
}

/** A body is sent as JSON, or as multipart if it is a FormData. */
export function clientOf(app: App, clock: TestClock, token?: string) {
  async function request(options: InjectOptions): Promise<Answer> {
    const response = await app.inject({
      ...options,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...options.headers,
      },
    });
    // So that rows made one after another sort in that order.
    clock.advance(1);
    const isJson = response.headers['content-type']?.includes('json');
    return {
      status: response.statusCode,
      body: isJson && response.body ? response.json() : response.body,
      headers: response.headers,
    };
  }
  const sender =
    (method: InjectOptions['method']) => (url: string, payload?: object) =>
      request({ method, url, payload });

  return {
    request,
    get: sender('GET'),
    post: sender('POST'),
    put: sender('PUT'),
    patch: sender('PATCH'),
    delete: sender('DELETE'),
    /** Every item of a list, following its cursors. */
    async getAll(url: string) {
      const items: any[] = [];
      let next = url;
      for (;;) {
        const { status, body } = await request({ url: next });
        if (status !== 200) throw new Error(`GET ${next} answered ${status}`);
        items.push(...body.items);
        if (!body.nextCursor) return items;
        next = `${url}${url.includes('?') ? '&' : '?'}cursor=${body.nextCursor}`;
      }
    },
  };
}

export type Client = ReturnType<typeof clientOf>;
