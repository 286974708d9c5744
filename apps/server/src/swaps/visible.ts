import { kindsDiffer, POST_KINDS } from '@trayecto/domain/swaps/matching';
import type { PostKind } from '@trayecto/domain/swaps/offer';
import { sql, type SQL } from 'drizzle-orm';
import { blockedUids } from '../moderation/blocks';
import type { Context } from '../platform/context';
import { lapseLine } from './offer/ageing';
import { swapOffers, swapWishes, type OfferRow } from './tables';

export const given = sql.placeholder;

/** Not lapsed, not the viewer's own, and not across a block. */
const isShown = (table: typeof swapOffers | typeof swapWishes): SQL =>
  sql`${table.updatedAt} > ${given('lapseLine')}::timestamptz
    and ${table.uid} <> ${given('uid')}
    and ${table.uid} not in ${blockedUids(given('uid'))}`;

/** Takes the values of `viewerOf`. */
export const isOfferShown = sql`${swapOffers.status} = 'active' and ${isShown(swapOffers)}`;

/** Shown, and in the viewer's specialty. Takes the values of `seekerOf`. */
export const isWishShown = sql`${swapWishes.body} = ${given('body')}
  and ${swapWishes.specialty} = ${given('specialty')} and ${isShown(swapWishes)}`;

export const viewerOf = ({ clock }: Context, uid: string): object => ({
  uid,
  lapseLine: lapseLine(clock).toISOString(),
});

export type Seeker = Pick<
  OfferRow,
  'uid' | 'body' | 'specialty' | 'province' | 'postKind'
>;

export const kindKey = (kind: PostKind | null): string => kind ?? '';

/** All kinds of post but the one known to be the other. */
export const suitableKinds = ({ postKind }: Seeker): string[] =>
  POST_KINDS.filter(kind => !kindsDiffer(postKind, kind)).map(kindKey);

export const seekerOf = (ctx: Context, seeker: Seeker): object => ({
  ...viewerOf(ctx, seeker.uid),
  body: seeker.body,
  specialty: seeker.specialty,
  home: seeker.province,
  suitableKinds: suitableKinds(seeker),
});
