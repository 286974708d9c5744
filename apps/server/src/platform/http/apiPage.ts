import swagger from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { SHORT_NOTICE } from '@trayecto/domain/legal/disclaimer';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { App } from '../area';

/** Must come before the routes that it describes. */
export async function describeRoutes(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Trayecto', version: '1', description: SHORT_NOTICE },
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform(document) {
      const { url, schema } = jsonSchemaTransform(document);
      const isPublic = document.route.config?.access === 'public';
      return {
        url,
        schema: {
          tags: url.split('/').slice(1, 2),
          security: isPublic ? [] : [{ session: [] }],
          ...schema,
        },
      };
    },
  });
}

export async function serveApiPage(pages: App): Promise<void> {
  await pages.register(swaggerUi, { routePrefix: '/docs' });
}
