import {
  placeQuerySchema,
  placeSchema,
} from '@trayecto/domain/catalogue/schemas';
import { z } from '@trayecto/domain/common/zod';
import type { Area } from '../platform/area';
import { MUNICIPALITIES } from './municipalities';
import { indexPlaces } from './placeIndex';

export const placesArea: Area = {
  routes(app) {
    const search = indexPlaces(MUNICIPALITIES);

    app.get(
      '/places',
      {
        schema: {
          querystring: placeQuerySchema,
          response: { 200: z.object({ items: z.array(placeSchema) }) },
        },
      },
      ({ query }) => ({ items: search(query) })
    );
  },
};
