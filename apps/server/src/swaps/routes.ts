import { pageOf } from '@trayecto/domain/common/schemas';
import {
  chainQuerySchema,
  chainSchema,
  foundOfferSchema,
  offerDetailSchema,
  offerQuerySchema,
  outlookSchema,
} from '@trayecto/domain/swaps/finding';
import {
  offerInputSchema,
  offerPatchSchema,
  ownOfferSchema,
} from '@trayecto/domain/swaps/offer';
import type { App } from '../platform/area';
import type { Context } from '../platform/context';
import { idParams } from '../platform/http/schemas';
import { getOfferDetail } from './browse/detail';
import { listOffers } from './browse/list';
import { listChains } from './chains/list';
import { getOwnOffer, saveOffer, setOfferStatus } from './offer/change';
import { getOutlook } from './outlook';

export function swapRoutes(app: App, ctx: Context): void {
  const response = { 200: ownOfferSchema };

  app.get('/swap-offers/mine', { schema: { response } }, ({ teacher }) =>
    getOwnOffer(ctx, teacher.uid)
  );

  app.put(
    '/swap-offers/mine',
    { schema: { body: offerInputSchema, response } },
    ({ teacher, body }) => saveOffer(ctx, teacher.uid, body)
  );

  app.patch(
    '/swap-offers/mine',
    { schema: { body: offerPatchSchema, response } },
    ({ teacher, body }) => setOfferStatus(ctx, teacher.uid, body.status)
  );

  app.get(
    '/swap-offers',
    {
      schema: {
        querystring: offerQuerySchema,
        response: { 200: pageOf(foundOfferSchema) },
      },
    },
    ({ teacher, query }) => listOffers(ctx, teacher.uid, query)
  );

  app.get(
    '/swap-offers/outlook',
    { schema: { response: { 200: outlookSchema } } },
    ({ teacher }) => getOutlook(ctx, teacher.uid)
  );

  app.get(
    '/swap-offers/:id',
    { schema: { params: idParams, response: { 200: offerDetailSchema } } },
    ({ teacher, params }) => getOfferDetail(ctx, teacher.uid, params.id)
  );

  app.get(
    '/swap-chains',
    {
      schema: {
        querystring: chainQuerySchema,
        response: { 200: pageOf(chainSchema) },
      },
    },
    ({ teacher, query }) => listChains(ctx, teacher.uid, query)
  );
}
