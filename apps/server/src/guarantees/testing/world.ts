import type { RouteEntry } from '../../platform/http/routeTable';
import type { Environment } from '../../platform/settings';
import { testServer, type TestTeacher } from '../../testing/harness';
import { mailServer } from '../../testing/mailServer';
import { FIXTURES } from './fixtures';
import { OWNER_NAME, type Actor } from './marks';

/** A request that a fixture made, and that succeeded. */
export interface Call {
  by: TestTeacher;
  route: RouteEntry;
  id?: string;
  query: Record<string, unknown>;
  body?: object;
}

export const nameOf = ({ method, url }: RouteEntry) => `${method} ${url}`;

/** The server with every optional route on, and no rate limit in the way. */
export async function fullServer(settings: Environment = {}) {
  const { env } = await mailServer();
  const server = await testServer({
    local: true,
    env: {
      ...env,
      RATE_LIMIT_FACTOR: '100000',
      LOG_LEVEL: 'error',
      ...settings,
    },
  });

  function routeOf(method: string, path: string) {
    const routes = server.app.routeTable.filter(each => each.method === method);
    const route = routes.find(({ url }) => url === path);
    if (route) return { route };
    for (const route of routes) {
      const pattern = `^${route.url.replace(/:\w+/, '([^/]+)')}$`;
      const id = path.match(pattern)?.[1];
      if (id) return { route, id };
    }
    throw new Error(`No route for ${method} ${path}`);
  }

  /** New teachers, one of whom, the owner, has one of everything. */
  async function populate() {
    const owner = await server.teacher({ displayName: OWNER_NAME });
    const partner = await server.teacher({ province: '41' });
    const editor = await server.teacher({ editor: true });
    const calls: Call[] = [];
    const ids = new Set([owner.uid, partner.uid]);

    function actor(by: TestTeacher): Actor {
      const sender = (method: string) => async (url: string, body?: object) => {
        const answer = await by[method.toLowerCase()](url, body);
        const text = JSON.stringify(answer.body);
        if (answer.status >= 400) throw new Error(`${method} ${url}: ${text}`);
        for (const [, id] of text.matchAll(/"id":"([^"]+)"/g)) ids.add(id);
        const { pathname, searchParams } = new URL(url, 'http://127.0.0.1');
        const query = Object.fromEntries(searchParams);
        calls.push({ by, ...routeOf(method, pathname), query, body });
        return answer.body;
      };
      return {
        ...by,
        get: sender('GET'),
        post: sender('POST'),
        put: sender('PUT'),
        patch: sender('PATCH'),
      };
    }

    for (const fixture of FIXTURES)
      await fixture({
        owner: actor(owner),
        partner: actor(partner),
        editor: actor(editor),
        today: server.clock.today(),
      });
    return { owner, partner, editor, calls, ids: [...ids] };
  }

  return { ...server, populate };
}

export type World = Awaited<
  ReturnType<Awaited<ReturnType<typeof fullServer>>['populate']>
>;
