import {
  placeQuerySchema,
  placeSchema,
} from '@trayecto/domain/catalogue/schemas';
import { z } from '@trayecto/domain/common/zod';
import type { Area } from '../platform/area';
import { placeDirectory } from './directory';

export const placesArea: Area = {
  routes(app, ctx) {
    app.get(
      '/places',
      {
        schema: {
          querystring: placeQuerySchema,
          response: { 200: z.object({ items: z.array(placeSchema) }) },
        },
      },
      async ({ query }) => ({
        items: (await placeDirectory(ctx)).search(query),
      })
    );
  },
};
