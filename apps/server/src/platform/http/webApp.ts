import { existsSync } from 'node:fs';
import fastifyStatic from '@fastify/static';
import type { App } from '../area';
import { notFound } from '../errors';

/** Expo puts a hash of the content in the names of scripts and assets. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const BUILD_FILE = /^\/app\/(_expo|assets)\//;

/** Serves the app's web build under /app. */
export async function serveWebApp(pages: App, root: string): Promise<void> {
  pages.get('/', { schema: { hide: true } }, (_request, reply) =>
    reply.redirect('/app')
  );
  if (!existsSync(root)) return;

  await pages.register(
    async web => {
      web.addHook('onSend', async (request, reply) => {
        const isFixed = reply.statusCode < 400 && HASHED_NAME.test(request.url);
        reply.header(
          'cache-control',
          isFixed && BUILD_FILE.test(request.url)
            ? 'public, max-age=31536000, immutable'
            : 'no-cache'
        );
      });
      await web.register(fastifyStatic, { root, preCompressed: true });
      // Any other address is one of the app's screens.
      web.setNotFoundHandler((request, reply) => {
        const isRead = request.method === 'GET' || request.method === 'HEAD';
        if (!isRead || BUILD_FILE.test(request.url)) throw notFound();
        return reply.code(200).sendFile('index.html');
      });
    },
    { prefix: '/app' }
  );
}
