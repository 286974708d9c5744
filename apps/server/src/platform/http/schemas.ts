import { idSchema } from '@trayecto/domain/common/schemas';
import { z } from '@trayecto/domain/common/zod';

/** `params` of a route with `:id`. A malformed id is a 404, like an unknown one. */
export const idParams = z.object({ id: idSchema });

/** `response` of a route that ends with `reply.code(204).send()`. */
export const noContent = { 204: z.undefined().describe('Hecho') };
